import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';

export interface OverlayProps {
  children: ReactNode;
  isVisible: boolean;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  /** Called once the modal has left the screen. Until then iOS can present nothing else. */
  onDismiss?: () => void;
}

interface PlacementProps {
  /** The accessible name. */
  label: string;
  placement: 'center' | 'bottom';
}

/** The modal and backdrop under ConfirmDialog and BottomSheet. */
export function Overlay({
  children,
  isVisible,
  onClose,
  onDismiss,
  label,
  placement,
}: OverlayProps & PlacementProps): ReactElement {
  const styles = useStyles();
  const wasVisible = useRef(isVisible);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  // Modal never calls onDismiss on Android, where it closes synchronously.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) notifyDismissal();
    wasVisible.current = isVisible;
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={[styles.backdrop, styles[placement]]} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
