import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Portfolio } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { formatCount } from '@/lib/domain/text';

import { groupPortfolio, type PortfolioGrouping, sumCells } from './groupPortfolio';
import { PortfolioGroupRow } from './PortfolioGroupRow';

interface PortfolioSectionProps {
  query: QueryState<Portfolio>;
  brokerId: string | undefined;
}

export function PortfolioSection({ query, brokerId }: PortfolioSectionProps): ReactElement {
  const cells =
    query.data?.cells.filter((cell) => !brokerId || cell.brokerUserId === brokerId) ?? [];
  const [grouping, setGrouping] = useState<PortfolioGrouping>('stage');
  const innerGrouping = grouping === 'stage' ? 'bank' : 'stage';
  const flipAction = {
    label: innerGrouping === 'bank' ? 'Ver por banco' : 'Ver por etapa',
    onPress: () => setGrouping(innerGrouping),
  };

  function renderTable(): ReactElement {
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
      <SectionHeader title="Cartera" action={cells.length > 0 ? flipAction : undefined} />
      <QueryBoundary query={query}>
        {() => (cells.length > 0 ? renderTable() : <EmptyPortfolio />)}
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
          label: 'Nueva solicitud',
          icon: 'add',
          onPress: () => router.push('/sheets/credit-form'),
        }}
      />
    </Card>
  );
}
