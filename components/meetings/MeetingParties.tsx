import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { MeetingResponse } from '@/lib/api/generated';
import { formatCreditName } from '@/lib/domain/creditText';
import { formatPhone } from '@/lib/domain/phone';
import { useCurrentUser } from '@/lib/session/useSession';

/** The meeting's client, its credit, and its host when that is someone else. */
export function MeetingParties({ meeting }: { meeting: MeetingResponse }): ReactElement {
  const user = useCurrentUser();
  const { creditId, creditBankName: bankName, creditProduct: product } = meeting;
  return (
    <RowGroup>
      <ListRow
        title={meeting.clientName}
        caption={formatPhone(meeting.clientPhone)}
        leading={<Avatar name={meeting.clientName} />}
        onPress={() => router.push(`/clients/${meeting.clientId}`)}
      />
      {bankName !== null && product !== null && (
        <ListRow
          title={formatCreditName({ bankName, product })}
          caption="Crédito"
          leading={<IconTile icon="home-outline" />}
          onPress={() => router.push(`/credits/${creditId}`)}
        />
      )}
      {meeting.hostUserId !== user.id && (
        <ListRow
          title={meeting.hostName}
          caption="Asesor"
          leading={<Avatar name={meeting.hostName} />}
        />
      )}
    </RowGroup>
  );
}
