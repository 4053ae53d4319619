import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ImportPreview } from '@/lib/api/generated';
import { joinList } from '@/lib/domain/text';

import type { ImportDraft } from './importDraft';
import type { SpreadsheetPicker } from './useSpreadsheetPicker';

const MAX_LISTED_HEADER_COUNT = 3;

interface ImportSourceProps {
  draft: ImportDraft;
  picker: SpreadsheetPicker;
  disabled: boolean;
}

function describeUnusedColumns({ columns, fieldMatches }: ImportPreview): string {
  const usedIndexes = new Set(fieldMatches.map(({ columnIndex }) => columnIndex));
  const headers = columns
    .filter(({ index }) => !usedIndexes.has(index))
    .map(({ header }) => header);
  if (headers.length === 0) return 'Se usan todas';
  const listedHeaders = headers.slice(0, MAX_LISTED_HEADER_COUNT);
  const otherCount = headers.length - listedHeaders.length;
  return `Sin usar: ${joinList(otherCount > 0 ? [...listedHeaders, `${otherCount} más`] : listedHeaders)}`;
}

/** The file and the columns that the preview read, each of which can be changed. */
export function ImportSource({ draft, picker, disabled }: ImportSourceProps): ReactElement {
  const { file } = draft.request;
  return (
    <>
      <SectionHeader title="Archivo" />
      <RowGroup>
        <ListRow
          title={file.name}
          leading={<IconTile icon="document-text-outline" tone="neutral" />}
          trailingControl={
            <Button
              variant="text"
              label="Cambiar"
              aria-label="Cambiar archivo"
              disabled={disabled}
              isLoading={picker.isLoading}
              onPress={picker.pickFile}
            />
          }
        />
        <ListRow
          title="Columnas"
          caption={describeUnusedColumns(draft.preview)}
          leading={<IconTile icon="grid-outline" tone="neutral" />}
          disabled={disabled || picker.isLoading}
          onPress={() => router.push('/sheets/import-columns')}
        />
      </RowGroup>
    </>
  );
}
