import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ImportSummary } from '@/lib/api/generated';
import { formatCount, joinList } from '@/lib/domain/text';

import { ImportTotals } from './ImportTotals';
import { ROW_CATEGORIES } from './RowCategories';
import { ShareSkippedRowsButton } from './ShareSkippedRowsButton';

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const skippedCounts = ROW_CATEGORIES.filter(
    ({ name }) => name !== 'acceptedRows' && summary[name].totalCount > 0,
  ).map(({ name, singular, plural }) => formatCount(summary[name].totalCount, singular, plural));

  return (
    <StackScreen
      title="Importación lista"
      footer={<Button label="Ver clientes" onPress={() => router.dismissTo('/clients')} />}
    >
      <ImportTotals overline="Agregaste" summary={summary} />
      {skippedCounts.length > 0 && (
        <Notice
          title={`Omitimos ${joinList(skippedCounts)}`}
          message="El CSV de filas omitidas dice el motivo de cada una. Puedes corregirlo e importarlo."
        />
      )}
      <ShareSkippedRowsButton summary={summary} />
    </StackScreen>
  );
}
