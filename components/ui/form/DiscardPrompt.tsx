import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before the screen closes with edits: by its button, by a swipe or by Android's back button. */
export function DiscardPrompt({ hasEdits }: { hasEdits: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction>(null);

  usePreventRemove(hasEdits, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="trash-outline"
      title="¿Descartar los cambios?"
      message="Si sales ahora, se perderá lo que no has guardado."
      confirmLabel="Descartar"
      cancelLabel="Seguir editando"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        confirmedAction.current ??= blockedAction;
        setBlockedAction(null);
      }}
      onDismiss={() => {
        if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
      }}
    />
  );
}
