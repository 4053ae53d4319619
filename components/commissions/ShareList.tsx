import type { ReactElement } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { ShareResponse } from '@/lib/api/generated';
import { formatPercent } from '@/lib/domain/money';
import { joinCaption } from '@/lib/domain/text';

import { ParticipantAvatar } from './ParticipantAvatar';

type ListedShare = ShareResponse & { amountCents?: number | null };

/** A share with no amount shows its percentage where the amount would be. */
export function ShareList({ shares }: { shares: ListedShare[] }): ReactElement {
  return (
    <RowGroup>
      {shares.map(({ participantName, pct, userId, isCreditBroker, amountCents = null }, index) => (
        <ListRow
          key={index}
          title={participantName}
          caption={joinCaption(
            amountCents !== null && formatPercent(pct),
            isCreditBroker && 'Lleva el crédito',
          )}
          leading={
            <ParticipantAvatar name={participantName} isUser={isCreditBroker || userId !== null} />
          }
          trailing={
            amountCents === null ? (
              <Text variant="bodyStrong">{formatPercent(pct)}</Text>
            ) : (
              <AmountText cents={amountCents} />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
