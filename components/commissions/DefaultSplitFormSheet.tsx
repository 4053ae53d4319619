import type { ReactElement } from 'react';

import { QuerySheet } from '@/components/ui/QuerySheet';
import {
  useDefaultSplit,
  useParticipants,
  useReplaceDefaultSplit,
} from '@/lib/queries/commissions';

import { SplitFormSheet } from './SplitFormSheet';

const TITLE = 'Reparto de comisiones';

export function DefaultSplitFormSheet(): ReactElement {
  const splitQuery = useDefaultSplit();
  const usersQuery = useParticipants();
  const replaceSplit = useReplaceDefaultSplit();
  return (
    <QuerySheet title={TITLE} query={splitQuery}>
      {({ shares }) => (
        <QuerySheet title={TITLE} query={usersQuery}>
          {(users) => (
            <SplitFormSheet
              title={TITLE}
              subtitle="Para las solicitudes nuevas"
              shares={shares}
              users={users}
              grossCents={null}
              onSubmit={(body) => replaceSplit.mutateAsync({ body })}
            />
          )}
        </QuerySheet>
      )}
    </QuerySheet>
  );
}
