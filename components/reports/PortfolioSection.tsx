import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { PortfolioCell } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { formatCount } from '@/lib/domain/text';
import { usePortfolio } from '@/lib/queries/reports';

import { groupPortfolio, type PortfolioGrouping, sumCells } from './groupPortfolio';
import { PortfolioGroupRow } from './PortfolioGroupRow';

export function PortfolioSection({ brokerId }: { brokerId: string | undefined }): ReactElement {
  const query = usePortfolio(brokerId);
  const [grouping, setGrouping] = useState<PortfolioGrouping>('stage');
  const innerGrouping = grouping === 'stage' ? 'bank' : 'stage';
  const flipAction = {
    label: innerGrouping === 'bank' ? 'Ver por banco' : 'Ver por etapa',
    onPress: () => setGrouping(innerGrouping),
  };

  function renderTable(cells: PortfolioCell[]): ReactElement {
    const groups = groupPortfolio(cells, grouping);
    const largestCents = Math.max(...groups.map((group) => group.requestedCents));
    const { creditCount, requestedCents } = sumCells(cells);
    return (
      <>
        <RowGroup>
          {groups.map((group) => (
            <PortfolioGroupRow
              key={`${grouping}/${group.label}`}
              group={group}
              subgroups={groupPortfolio(group.cells, innerGrouping)}
              barPercent={(100 * group.requestedCents) / largestCents}
              onOpenClients={(filter) =>
                router.navigate({ pathname: '/clients', params: { ...filter, broker: brokerId } })
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="secondaryText" align="center">
          Hoy en proceso: {formatCount(creditCount, 'crédito')} por {formatCents(requestedCents)}
        </Text>
      </>
    );
  }

  return (
    <>
      <SectionHeader title="Cartera" action={query.data?.length ? flipAction : undefined} />
      <QueryBoundary query={query}>
        {(cells) => (cells.length > 0 ? renderTable(cells) : <EmptyPortfolio />)}
      </QueryBoundary>
    </>
  );
}

function EmptyPortfolio(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon="briefcase-outline"
        title="Sin créditos en proceso"
        hint="Aquí verás cuánto hay en cada etapa y en cada banco."
        action={{
          label: 'Nueva solicitud de crédito',
          icon: 'add',
          onPress: () => router.push('/sheets/credit-form'),
        }}
      />
    </Card>
  );
}
