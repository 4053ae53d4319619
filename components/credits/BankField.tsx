import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/form/SelectField';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Skeleton } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/spacing';
import { useBanks } from '@/lib/queries/banks';

/** Offers the active banks, and `currentBankId` even when it has been deactivated. */
export function BankField({ currentBankId }: { currentBankId: string }): ReactElement {
  return (
    <QueryBoundary query={useBanks()} skeleton={<Skeleton height={SIZES.amountInput} />}>
      {(banks) => {
        const options = banks
          .filter((bank) => bank.active || bank.id === currentBankId)
          .map((bank) => ({ value: bank.id, label: bank.name }));
        return (
          <SelectField
            name="bankId"
            label="Banco"
            placeholder="Elige el banco"
            hint={
              options.length === 0 ? 'Un administrador agrega los bancos en Ajustes.' : undefined
            }
            options={options}
          />
        );
      }}
    </QueryBoundary>
  );
}
