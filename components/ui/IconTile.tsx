import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII, SIZES } from '@/constants/spacing';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `large` is the circle of dialogs and empty states. */
  size?: 'regular' | 'large';
}

export function IconTile({
  icon,
  tone = 'success',
  size = 'regular',
}: IconTileProps): ReactElement {
  const tint = { backgroundColor: useTheme().colors.tints[tone] };
  return (
    <View style={[styles.tile, styles[size], tint]}>
      <Icon name={icon} color={tone} size={size === 'large' ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADII.input },
  large: { width: 64, height: 64, borderRadius: RADII.pill },
});
