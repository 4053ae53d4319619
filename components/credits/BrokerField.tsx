import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/form/SelectField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/spacing';
import { useUsers } from '@/lib/queries/users';
import { useCurrentUser, useIsAdmin } from '@/lib/session/useSession';

export function BrokerField(): ReactElement {
  const currentUser = useCurrentUser();
  const isAdmin = useIsAdmin();
  return (
    <QueryBoundary query={useUsers()} skeleton={<Skeleton height={SIZES.amountInput} />}>
      {(users) => (
        <SelectField
          name="brokerUserId"
          label="Asesor"
          hint={isAdmin ? undefined : 'Solo un administrador puede asignar a otro asesor.'}
          options={users
            .filter((user) => (isAdmin ? user.active : user.id === currentUser.id))
            .map((user) => ({ value: user.id, label: user.name }))}
        />
      )}
    </QueryBoundary>
  );
}
