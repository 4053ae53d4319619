import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary, type QueryState } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SPACING } from '@/constants/spacing';
import type { ReportFigure, ReportSummary } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import type { ReportPeriod } from '@/lib/domain/reportPeriod';
import { getFirstName } from '@/lib/domain/text';
import type { ReportFilters } from '@/lib/queries/reports';
import { useIsAdmin } from '@/lib/session/useSession';

import { FigureTile } from './FigureTile';
import { describePendingRates, FIGURE_LABELS, getFigureLabel, openFigureCredits } from './figures';
import { SignedCard } from './SignedCard';

interface SummarySectionProps {
  query: QueryState<ReportSummary>;
  filters: ReportFilters;
  brokerName: string | undefined;
}

export function SummarySection({ query, filters, brokerName }: SummarySectionProps): ReactElement {
  const isAdmin = useIsAdmin();

  function openFigure(figure: ReportFigure, period?: ReportPeriod): void {
    openFigureCredits({ ...filters, ...period, figure, ownerName: brokerName });
  }

  return (
    <QueryBoundary query={query} skeleton={<SummarySkeleton />}>
      {(summary) => (
        <>
          <SignedCard
            key={`${summary.startDate}/${summary.endDate}`}
            summary={summary}
            onOpenCredits={(period) => openFigure('signed', period)}
          />
          <View style={styles.tiles}>
            <FigureTile
              label={FIGURE_LABELS.gross}
              cents={summary.grossCents}
              onPress={() => openFigure('gross')}
            />
            <FigureTile
              label={getFigureLabel('share', brokerName && getFirstName(brokerName))}
              cents={summary.userShareCents}
              color="success"
              onPress={() => openFigure('share')}
            />
          </View>
          <RowGroup>
            <ListRow
              title={FIGURE_LABELS.receivable}
              caption="De lo firmado en el periodo"
              aria-label={`${FIGURE_LABELS.receivable}: ${formatCents(summary.receivableCents)}`}
              leading={<IconTile icon="hourglass-outline" tone="warning" />}
              trailing={<AmountText cents={summary.receivableCents} variant="heading" />}
              onPress={() => openFigure('receivable')}
            />
          </RowGroup>
          {summary.pendingRateCount > 0 && (
            <Notice
              tone="warning"
              title={FIGURE_LABELS.pending_rate}
              message={`Las comisiones no incluyen ${describePendingRates(summary.pendingRateCount)}.`}
              action={{
                label: isAdmin ? 'Revisar y fijar la tasa' : 'Ver cuáles',
                onPress: () => openFigure('pending_rate'),
              }}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={216} radius={RADII.card} />
      <View style={styles.tiles}>
        <Skeleton height={76} width="48%" radius={RADII.card} />
        <Skeleton height={76} width="48%" radius={RADII.card} />
      </View>
      <Skeleton height={62} radius={RADII.card} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
