import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. Screen readers announce the `danger` tone as an alert. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const tint = { backgroundColor: useTheme().colors.tints[tone] };
  return (
    <View style={[styles.notice, tint]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text
          variant="caption"
          role={tone === 'danger' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  texts: { flex: 1 },
  action: { paddingVertical: SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
