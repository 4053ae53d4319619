import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import type { ReportCreditTotal, ReportFigure } from '@/lib/api/generated';
import { getToday } from '@/lib/domain/dates';
import { formatPeriod, getPresetPeriod, type ReportPeriod } from '@/lib/domain/reportPeriod';
import { formatCount, pluralize } from '@/lib/domain/text';
import { useReportCredits } from '@/lib/queries/reports';
import { useIsAdmin } from '@/lib/session/useSession';

import { FigureCreditRow } from './FigureCreditRow';
import { describePendingRates, type FigureParams, getFigureLabel } from './figures';

const EMPTY_TITLES: Record<ReportFigure, string> = {
  signed: 'Sin firmas en este periodo',
  gross: 'Sin comisiones en este periodo',
  share: 'Sin comisiones en este periodo',
  receivable: 'Nada por cobrar en este periodo',
  pending_rate: 'Todos los créditos tienen tasa',
};

/** The credits behind one figure of Números. Their amounts add up to the total on top. */
export function FigureCreditsScreen(): ReactElement {
  const params = useLocalSearchParams() as Partial<FigureParams>;
  const { figure = 'signed', broker, partyLabel, ownerName } = params;
  const { startDate, endDate } = { ...getPresetPeriod('thisMonth', getToday()), ...params };
  const query = useReportCredits({ figure, startDate, endDate, broker, partyLabel });
  const total = query.data?.pages[0]?.total;

  return (
    <StackScreen
      title={getFigureLabel(figure, ownerName)}
      subtitle={figure === 'share' ? undefined : ownerName}
      isScrollable={false}
    >
      <PagedList
        query={query}
        layout="rows"
        getItemKey={(credit, index) => credit.creditId ?? String(index)}
        renderItem={(credit) => <FigureCreditRow credit={credit} figure={figure} />}
        header={
          total &&
          total.creditCount > 0 && (
            <TotalHeader figure={figure} total={total} period={{ startDate, endDate }} />
          )
        }
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={EMPTY_TITLES[figure]}
            hint="Regresa a Números para ver otro periodo."
          />
        }
      />
    </StackScreen>
  );
}

interface TotalHeaderProps {
  figure: ReportFigure;
  total: ReportCreditTotal;
  period: ReportPeriod;
}

function TotalHeader({ figure, total, period }: TotalHeaderProps): ReactElement {
  const isAdmin = useIsAdmin();
  const { amountCents, creditCount, pendingRateCount } = total;
  const caption = `${formatCount(creditCount, 'crédito')} ${pluralize(creditCount, 'firmado')} ${formatPeriod(period)}`;
  if (figure === 'pending_rate') {
    const message = isAdmin
      ? 'Abre cada crédito y fija su tasa para que su comisión cuente.'
      : 'Su comisión contará cuando un administrador fije la tasa.';
    return <Notice tone="warning" title={caption} message={message} />;
  }
  return (
    <HeroCard>
      <Text variant="caption" color="heroSecondaryText">
        {caption}
      </Text>
      <AmountText cents={amountCents} variant="display" color="heroText" />
      {pendingRateCount > 0 && (
        <Text variant="caption" color="heroSecondaryText">
          No incluye {describePendingRates(pendingRateCount)}.
        </Text>
      )}
    </HeroCard>
  );
}
