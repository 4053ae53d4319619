import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { STAGE_TONES } from '@/constants/labels';
import type { ClientListItem } from '@/lib/api/generated';
import { formatCreditName } from '@/lib/domain/creditText';
import { formatPhone } from '@/lib/domain/phone';
import { formatCount, joinCaption } from '@/lib/domain/text';

import { CreditSummaryCard } from './CreditSummaryCard';

export function ClientCard({ client }: { client: ClientListItem }): ReactElement {
  const { credit, creditCount } = client;
  const caption = credit
    ? joinCaption(
        formatCreditName(credit),
        creditCount > 1 && formatCount(creditCount, 'solicitud', 'solicitudes'),
      )
    : formatPhone(client.phone);

  return (
    <CreditSummaryCard
      leading={
        <Avatar name={client.fullName} tone={credit ? STAGE_TONES[credit.stage] : 'neutral'} />
      }
      title={client.fullName}
      caption={caption}
      credit={credit}
      onPress={() => router.push(`/clients/${client.id}`)}
    />
  );
}
