import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { formatCents } from '@/lib/domain/money';
import { useParticipants, useReplaceShares } from '@/lib/queries/commissions';

import { getGrossLabel } from './GrossCard';
import { SplitFormSheet } from './SplitFormSheet';

const TITLE = 'Reparto de la comisión';

export function CreditSplitFormSheet(): ReactElement {
  const usersQuery = useParticipants();
  const replaceShares = useReplaceShares();
  return (
    <CreditQuerySheet title={TITLE}>
      {({ id, commission }) => (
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
              onSubmit={(body) => replaceShares.mutateAsync({ path: { credit_id: id }, body })}
            />
          )}
        </QuerySheet>
      )}
    </CreditQuerySheet>
  );
}
