import type { ReactElement } from 'react';

import { Select } from '@/components/ui/Select';

import type { ImportDraft } from './importDraft';
import type { SpreadsheetPicker } from './useSpreadsheetPicker';

interface SheetSelectProps {
  draft: ImportDraft;
  picker: SpreadsheetPicker;
}

export function SheetSelect({ draft, picker }: SheetSelectProps): ReactElement | null {
  const { sheetName, sheetNames } = draft.preview;
  if (sheetNames.length <= 1) return null;
  return (
    <Select
      label="Hoja del libro"
      hint={
        picker.isLoading
          ? 'Leyendo el archivo…'
          : `El libro tiene ${sheetNames.length} hojas. Se importa una a la vez.`
      }
      options={sheetNames.map((name) => ({ value: name, label: name }))}
      value={sheetName ?? ''}
      onChange={(name) => picker.loadPreview({ file: draft.request.file, sheetName: name })}
    />
  );
}
