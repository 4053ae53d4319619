import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';
import type { ParticipantResponse } from '@/lib/api/generated';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';
import { useIsAdmin } from '@/lib/session/useSession';

import { BrokerFilter } from './BrokerFilter';
import { ExportButton } from './ExportButton';
import { PeriodFilter } from './PeriodFilter';
import { PortfolioSection } from './PortfolioSection';
import { SummarySection } from './SummarySection';
import { TeamSection } from './TeamSection';
import { usePeriodForm } from './usePeriodForm';

export function ReportsScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const refreshScreen = useRefreshScreen();
  const { form, period } = usePeriodForm();
  const [broker, setBroker] = useState<ParticipantResponse>();
  const filters = period && { ...period, broker: broker?.id };

  return (
    <TabScreen
      title="Números"
      actions={filters && <ExportButton filters={filters} />}
      onRefresh={refreshScreen}
    >
      <FormikProvider value={form}>
        <PeriodFilter />
      </FormikProvider>
      {isAdmin && <BrokerFilter broker={broker} onChange={setBroker} />}
      {filters && <SummarySection filters={filters} brokerName={broker?.name} />}
      <PortfolioSection brokerId={broker?.id} />
      {isAdmin && period && !broker && <TeamSection period={period} />}
    </TabScreen>
  );
}
