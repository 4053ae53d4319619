import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { useTheme } from '@/lib/theme/useTheme';

const PIECE_COUNT = 18;
const TONES = ['success', 'warning', 'info'] as const;

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const rotate = `${(index * 360) / PIECE_COUNT}deg`;
  const transform = [{ rotate }, { translateY: index % 2 === 0 ? -66 : -50 }];
  const animation = {
    animationName: {
      from: { opacity: 0, transform: [{ rotate }, { translateY: -24 }] },
      to: { opacity: 1, transform },
    },
    animationDuration: 700,
    animationTimingFunction: 'ease-out',
  } satisfies CSSAnimationProperties;
  return { transform, animation, tone: TONES[index % TONES.length] ?? 'success' };
});

/** A ring of confetti that flies out from an icon, or stands still under reduced motion. */
export function ConfettiBurst({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  return (
    <View aria-hidden style={styles.container}>
      {PIECES.map(({ transform, animation, tone }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            { transform, backgroundColor: colors[tone] },
            !prefersReducedMotion && animation,
          ]}
        />
      ))}
      <IconTile icon={icon} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 148, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 5, height: 12, borderRadius: 3 },
});
