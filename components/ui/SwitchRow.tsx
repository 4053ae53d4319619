import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native';

import { BRAND_COLORS } from '@/constants/palette';
import { useTheme } from '@/lib/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  caption,
  leading,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      caption={caption}
      leading={leading}
      trailingControl={
        <Switch
          accessibilityLabel={title}
          trackColor={{ false: colors.switchTrack, true: colors.primary }}
          thumbColor={BRAND_COLORS.foreground}
          hitSlop={12}
          {...switchProps}
        />
      }
    />
  );
}
