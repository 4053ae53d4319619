import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { PALETTES } from '@/constants/palette';

const PIECE_COUNT = 18;
// The light theme's tones are darkened for text, and look dull as decoration.
const COLORS = [PALETTES.dark.primary, PALETTES.dark.warning, PALETTES.dark.info];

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
  return { transform, animation, backgroundColor: COLORS[index % COLORS.length] };
});

/** A ring of confetti that flies out from an icon, or stands still under reduced motion. */
export function ConfettiBurst({ icon }: { icon: IconName }): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  return (
    <View aria-hidden style={styles.container}>
      {PIECES.map(({ animation, ...appearance }, index) => (
        <Animated.View
          key={index}
          style={[styles.piece, appearance, !prefersReducedMotion && animation]}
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
