import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { BankResponse } from '@/lib/api/generated';
import { formatPercent } from '@/lib/domain/money';
import { formatCount } from '@/lib/domain/text';
import { useBanks } from '@/lib/queries/banks';

import { isMissingRate } from './isMissingRate';

function openNewBankSheet(): void {
  router.push('/sheets/bank-form');
}

export function BanksScreen(): ReactElement {
  const query = useBanks();
  return (
    <StackScreen
      title="Bancos"
      subtitle="Tasas de comisión, antes de IVA"
      actions={<IconButton icon="add" label="Agregar banco" onPress={openNewBankSheet} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{(banks) => <BankList banks={banks} />}</QueryBoundary>
    </StackScreen>
  );
}

function BankList({ banks }: { banks: BankResponse[] }): ReactElement {
  const activeBanks = banks.filter((bank) => bank.active);
  const inactiveBanks = banks.filter((bank) => !bank.active);
  const missingRateCount = banks.filter(isMissingRate).length;
  return (
    <>
      {missingRateCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingRateCount, 'banco')} sin tasa`}
          message="Sin tasa no se calcula la comisión. Toca un banco para ponerla, o desactívalo si no trabajas con él."
        />
      )}
      {activeBanks.length > 0 ? (
        <BankRows banks={activeBanks} />
      ) : (
        <EmptyState
          icon="business-outline"
          title="No tienes bancos activos"
          hint="Necesitas al menos uno para registrar una solicitud."
          action={{ label: 'Agregar banco', onPress: openNewBankSheet }}
        />
      )}
      {inactiveBanks.length > 0 && (
        <>
          <SectionHeader title="Desactivados" count={inactiveBanks.length} />
          <BankRows banks={inactiveBanks} />
        </>
      )}
    </>
  );
}

function BankRows({ banks }: { banks: BankResponse[] }): ReactElement {
  return (
    <RowGroup>
      {banks.map((bank) => (
        <ListRow
          key={bank.id}
          leading={<IconTile icon="business-outline" tone={bank.active ? 'success' : 'neutral'} />}
          title={bank.name}
          trailing={
            bank.commissionRatePct === null ? (
              <Badge label="Sin tasa" tone={bank.active ? 'warning' : 'neutral'} />
            ) : (
              <Text variant="bodyStrong">{formatPercent(bank.commissionRatePct)}</Text>
            )
          }
          onPress={() =>
            router.push({ pathname: '/sheets/bank-form', params: { bankId: bank.id } })
          }
        />
      ))}
    </RowGroup>
  );
}
