import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuerySheet } from '@/components/ui/QuerySheet';
import { formatCents } from '@/lib/domain/money';
import { useParticipants, useReplaceShares } from '@/lib/queries/commissions';
import { useCredit } from '@/lib/queries/credits';

import { getGrossLabel } from './GrossCard';
import { SplitFormSheet } from './SplitFormSheet';

const TITLE = 'Reparto de la comisión';

export function CreditSplitFormScreen(): ReactElement {
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  const creditQuery = useCredit(creditId);
  const usersQuery = useParticipants();
  const replaceShares = useReplaceShares();
  return (
    <QuerySheet title={TITLE} query={creditQuery}>
      {({ commission }) => (
        <QuerySheet title={TITLE} query={usersQuery}>
          {(users) => (
            <SplitFormSheet
              title={TITLE}
              subtitle={
                commission.grossCents === null
                  ? 'Tasa pendiente'
                  : `${getGrossLabel(commission)}: ${formatCents(commission.grossCents)}`
              }
              shares={commission.shares}
              users={users}
              grossCents={commission.grossCents}
              onSubmit={(body) => replaceShares.mutateAsync({ path: { credit_id: creditId }, body })}
            />
          )}
        </QuerySheet>
      )}
    </QuerySheet>
  );
}
