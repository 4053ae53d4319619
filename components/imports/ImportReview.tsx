import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { getErrorMessage } from '@/lib/api/errors';
import type { ImportSummary } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';
import { formatCount, joinList } from '@/lib/domain/text';
import { useRunImport } from '@/lib/queries/imports';
import { useCurrentUser } from '@/lib/session/useSession';

import { ImportAssumptions } from './ImportAssumptions';
import { type ImportDraft, listUnmatchedRequiredLabels } from './importDraft';
import { type ImportAnswers, ImportQuestions, hasOpenQuestions } from './ImportQuestions';
import { ImportSource } from './ImportSource';
import { ImportTotals } from './ImportTotals';
import { RowCategories } from './RowCategories';
import { SheetSelect } from './SheetSelect';
import type { SpreadsheetPicker } from './useSpreadsheetPicker';

interface ImportReviewProps {
  draft: ImportDraft;
  picker: SpreadsheetPicker;
  onImported: (summary: ImportSummary) => void;
}

export function ImportReview({ draft, picker, onImported }: ImportReviewProps): ReactElement {
  const { request, preview } = draft;
  const { haptics } = useDevice();
  const requireOnline = useRequireOnline();
  const runImport = useRunImport();
  const user = useCurrentUser();
  const [answers, setAnswers] = useState<ImportAnswers>({ brokerAssignments: { '': user.id } });

  const unmatchedLabels = listUnmatchedRequiredLabels(preview);
  const rowCount = preview.summary.acceptedRows.totalCount;
  const isUnanswered = hasOpenQuestions(preview, answers);
  const errorMessage = runImport.isError ? getErrorMessage(runImport.error) : null;

  function confirmImport(): void {
    runImport.mutate(
      { ...request, ...answers },
      {
        onSuccess: onImported,
        onSettled: (summary) => haptics.play(summary ? 'success' : 'error'),
      },
    );
  }

  function getFooterCaption(): string {
    if (runImport.isPending) return 'Importando. No cierres la app.';
    return isUnanswered
      ? 'Responde las preguntas para continuar.'
      : 'Nada se guarda hasta que importes.';
  }

  function renderMainAction(): ReactElement {
    if (unmatchedLabels.length > 0) {
      return (
        <Button label="Elegir columnas" onPress={() => router.push('/sheets/import-columns')} />
      );
    }
    if (rowCount === 0) {
      return (
        <Button
          label="Elegir otro archivo"
          isLoading={picker.isLoading}
          onPress={picker.pickFile}
        />
      );
    }
    return (
      <>
        <Text variant="caption" color="secondaryText" align="center">
          {getFooterCaption()}
        </Text>
        <Button
          label={`Importar ${formatCount(rowCount, 'fila')}`}
          disabled={isUnanswered || picker.isLoading}
          isLoading={runImport.isPending}
          onPress={requireOnline(confirmImport)}
        />
      </>
    );
  }

  return (
    <StackScreen
      title="Revisa la importación"
      footer={
        <>
          {picker.errorMessage && <Notice tone="danger" message={picker.errorMessage} />}
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {renderMainAction()}
        </>
      }
    >
      {!runImport.isPending && <SheetSelect draft={draft} picker={picker} />}
      {unmatchedLabels.length > 0 ? (
        <Notice
          tone="warning"
          title={`Falta elegir la columna de ${joinList(unmatchedLabels)}`}
          message="Dinos en qué columna de tu archivo está cada dato."
        />
      ) : (
        <>
          {rowCount > 0 ? (
            <ImportTotals overline="Vas a agregar" summary={preview.summary} />
          ) : (
            <Notice
              title="Nada que importar"
              message="Todas las filas están repetidas o tienen errores. Tócalas para ver el motivo."
            />
          )}
          <ImportAssumptions preview={preview} />
          <ImportQuestions preview={preview} answers={answers} onChange={setAnswers} />
          <RowCategories summary={preview.summary} />
        </>
      )}
      <ImportSource draft={draft} picker={picker} disabled={runImport.isPending} />
    </StackScreen>
  );
}
