import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/spacing';
import { useSignOut } from '@/lib/queries/session';

export function SignOutButton(): ReactElement {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmed = useRef(false);

  function closeDialog(didConfirm: boolean): void {
    isConfirmed.current = didConfirm;
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="log-out-outline"
        label="Cerrar sesión"
        isLoading={signOut.isPending}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="log-out-outline"
        title="¿Cerrar sesión?"
        message="Se borrarán de este teléfono las ligas guardadas y los recordatorios. Tus clientes y sus documentos siguen en tu cuenta."
        confirmLabel="Cerrar sesión"
        onCancel={() => closeDialog(false)}
        onConfirm={() => closeDialog(true)}
        onDismiss={() => isConfirmed.current && signOut.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
