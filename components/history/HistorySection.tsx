import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';
import { useCreditHistory } from '@/lib/queries/history';
import { flattenPages } from '@/lib/queries/pagination';

import { HistoryEventRow } from './HistoryEventRow';

export function HistorySection({ credit }: { credit: CreditDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  const historyQuery = useCreditHistory(credit.id);
  const events = flattenPages(historyQuery.data);
  const openNoteForm = requireOnline(() => router.push(`/sheets/note-form?creditId=${credit.id}`));

  return (
    <>
      <SectionHeader
        title="Movimientos"
        action={{ label: 'Agregar nota', onPress: openNoteForm }}
      />
      <QueryBoundary query={historyQuery}>
        {() =>
          events.length === 0 ? (
            <EmptyState
              icon="time-outline"
              title="Sin movimientos"
              hint="Aquí verás etapas, documentos y notas."
            />
          ) : (
            <Card>
              {events.map((event, index) => (
                <HistoryEventRow
                  key={event.id}
                  event={event}
                  isLast={index === events.length - 1}
                />
              ))}
            </Card>
          )
        }
      </QueryBoundary>
      <NextPageButton query={historyQuery} label="Ver anteriores" />
    </>
  );
}
