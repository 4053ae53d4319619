import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';
import { usePortfolio, useReportSummary } from '@/lib/queries/reports';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';

import { BrokerFilter } from './BrokerFilter';
import { ExportButton } from './ExportButton';
import { PeriodFilter } from './PeriodFilter';
import { PortfolioSection } from './PortfolioSection';
import { SummarySection } from './SummarySection';
import { TeamSection } from './TeamSection';
import { usePeriodForm } from './usePeriodForm';

export function ReportsScreen(): ReactElement {
  const refreshScreen = useRefreshScreen();
  const { form, period } = usePeriodForm();
  const portfolioQuery = usePortfolio();
  const [brokerId, setBrokerId] = useState<string>();
  const brokers = portfolioQuery.data?.brokers ?? [];
  const broker = brokers.find(({ id }) => id === brokerId);
  const filters = period && { ...period, broker: broker?.id };
  const summaryQuery = useReportSummary(filters);
  const team = summaryQuery.data?.team;

  return (
    <TabScreen
      title="Números"
      actions={filters && <ExportButton filters={filters} />}
      onRefresh={refreshScreen}
    >
      <FormikProvider value={form}>
        <PeriodFilter />
      </FormikProvider>
      <BrokerFilter brokers={brokers} brokerId={broker?.id} onChange={setBrokerId} />
      {filters && (
        <SummarySection query={summaryQuery} filters={filters} brokerName={broker?.name} />
      )}
      <PortfolioSection query={portfolioQuery} brokerId={broker?.id} />
      {period && team && <TeamSection team={team} period={period} />}
    </TabScreen>
  );
}
