import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { AlertSectionName, CreditAlert } from '@/lib/api/generated';

import { ALERT_PRESENTATIONS, SECTION_HEADINGS } from './sections';

interface AlertRowProps {
  section: AlertSectionName;
  alert: CreditAlert;
}

export function AlertRow({ section, alert }: AlertRowProps): ReactElement {
  const { icon, formatCaption } = ALERT_PRESENTATIONS[section];
  return (
    <ListRow
      title={alert.clientName}
      caption={formatCaption(alert)}
      leading={<IconTile icon={icon} tone={SECTION_HEADINGS[section].tone} />}
      onPress={() => router.push(`/credits/${alert.creditId}?section=documents`)}
    />
  );
}
