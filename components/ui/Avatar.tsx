import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII, SIZES } from '@/constants/spacing';
import { getInitials } from '@/lib/domain/text';
import { useTheme } from '@/lib/theme/useTheme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function Avatar({ name, tone = 'success', size = 'regular' }: AvatarProps): ReactElement {
  const tint = { backgroundColor: useTheme().colors.tints[tone] };
  return (
    <View aria-hidden style={[styles.avatar, styles[size], tint]}>
      <Text
        variant={size === 'large' ? 'subtitle' : 'bodyStrong'}
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  regular: { width: SIZES.tile, height: SIZES.tile },
  large: { width: 56, height: 56 },
});
