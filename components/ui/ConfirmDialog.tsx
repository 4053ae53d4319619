import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { getErrorMessage } from '@/lib/api/errors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The state of the mutation that `onConfirm` starts. */
  isPending?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called once the dialog has left the screen. Open a sheet or the share sheet from here. */
  onDismiss?: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancelar',
  isDestructive = false,
  isPending = false,
  error,
  onConfirm,
  onCancel,
  onDismiss,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay
      label={title}
      placement="center"
      isVisible={isVisible}
      onClose={() => !isPending && onCancel()}
      onDismiss={onDismiss}
    >
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconTile icon={icon} size="large" tone={isDestructive ? 'danger' : 'success'} />
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        </View>
        {children}
        {Boolean(error) && <Notice tone="danger" message={getErrorMessage(error)} />}
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} disabled={isPending} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  header: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.xs },
}));
