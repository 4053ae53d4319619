import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import type { ImportSummary } from '@/lib/api/generated';
import { formatCount, joinList } from '@/lib/domain/text';

import type { ImportDraft } from './importDraft';
import { ImportTotals } from './ImportTotals';
import { ROW_CATEGORIES } from './RowCategories';
import { ShareSkippedRowsButton } from './ShareSkippedRowsButton';
import type { SpreadsheetPicker } from './useSpreadsheetPicker';

interface ImportResultProps {
  summary: ImportSummary;
  draft: ImportDraft;
  picker: SpreadsheetPicker;
}

export function ImportResult({ summary, draft, picker }: ImportResultProps): ReactElement {
  const skippedCounts = ROW_CATEGORIES.filter(
    ({ name }) => name !== 'acceptedRows' && summary[name].totalCount > 0,
  ).map(({ name, singular, plural }) => formatCount(summary[name].totalCount, singular, plural));

  return (
    <StackScreen
      title="Importación lista"
      footer={<Button label="Ver clientes" onPress={() => router.dismissTo('/clients')} />}
    >
      {summary.acceptedRows.totalCount > 0 ? (
        <ImportTotals overline="Agregaste" summary={summary} />
      ) : (
        // A retry after a lost response finds the rows that the first attempt saved.
        <Notice tone="success" message="Estas filas ya estaban guardadas. No se duplicó ninguna." />
      )}
      {skippedCounts.length > 0 && (
        <Notice
          title={`Omitimos ${joinList(skippedCounts)}`}
          message="El CSV de filas omitidas dice el motivo de cada una. Puedes corregirlo e importarlo."
        />
      )}
      <ShareSkippedRowsButton summary={summary} />
      {draft.preview.sheetNames.length > 1 && (
        <Button
          variant="secondary"
          size="small"
          icon="albums-outline"
          label="Importar otra hoja del libro"
          isLoading={picker.isLoading}
          onPress={() => picker.loadPreview(draft.request)}
        />
      )}
      {picker.errorMessage && <Notice tone="danger" message={picker.errorMessage} />}
    </StackScreen>
  );
}
