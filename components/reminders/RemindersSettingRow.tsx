import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDevice } from '@/lib/device/DeviceContext';

import { useReminderStore } from './reminderStore';
import { useReminderPermission, useRequestReminderPermission } from './useReminderPermission';

const TITLE = 'Recordatorios';

export function RemindersSettingRow(): ReactElement {
  const { linking } = useDevice();
  const isEnabled = useReminderStore((state) => state.isEnabled);
  const permission = useReminderPermission();
  const requestPermission = useRequestReminderPermission();

  function setEnabled(value: boolean): void {
    useReminderStore.setState({ isEnabled: value });
    if (value && permission !== 'granted') void requestPermission();
  }

  if (permission === 'denied') {
    return (
      <ListRow
        title={TITLE}
        caption="Permite las notificaciones en los ajustes del teléfono"
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        onPress={linking.openSettings}
      />
    );
  }
  return (
    <SwitchRow
      title={TITLE}
      caption="De tus tareas y sesiones"
      leading={<IconTile icon="notifications-outline" />}
      value={isEnabled && permission === 'granted'}
      onValueChange={setEnabled}
    />
  );
}
