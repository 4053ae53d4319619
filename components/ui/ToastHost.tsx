import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADII, SIZES, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { type ToastContent, useToastStore } from './toast';
import { useTabBarOffset } from './useTabBarOffset';
import { WindowOverlay } from './WindowOverlay';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} as const;

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard toast={props} />,
};

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const prefersReducedMotion = useReducedMotion();
  // Clears the tab bar and a footer's button alike.
  const bottomOffset = useTabBarOffset() + SIZES.tabBar + SPACING.xl;

  useEffect(() => {
    if (!toast) return;
    const needsMoreTime = toast.action !== undefined || toast.tone === 'danger';
    Toast.show({
      type: 'notice',
      props: toast,
      position: Keyboard.isVisible() ? 'top' : 'bottom',
      visibilityTime: needsMoreTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  // The key remounts the overlay for each toast, which puts it above sheets opened since the last.
  return (
    <WindowOverlay key={toast.id}>
      <Toast
        config={TOAST_CONFIG}
        animationConfig={prefersReducedMotion ? NO_ANIMATION : undefined}
        topOffset={insets.top + SPACING.sm}
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </WindowOverlay>
  );
}

function ToastCard({ toast }: { toast: ToastContent }): ReactElement {
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;
  const outline = { borderColor: useTheme().colors[tone] };
  return (
    <View style={[styles.card, outline]}>
      <Icon name={TONE_ICONS[tone]} color={tone} size={22} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '92%',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    backgroundColor: colors.inset,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
}));
