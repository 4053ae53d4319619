import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { closeScreen } from '@/components/ui/closeScreen';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { useForm } from '@/components/ui/form/useForm';
import type { FieldMatch } from '@/lib/api/generated';
import { type ColumnMapping, usePreviewImport } from '@/lib/queries/imports';

import { type ImportDraft, setImportDraft, useImportDraft } from './importDraft';

const NO_COLUMN = 'none';

/** The column index of each field as text, or `NO_COLUMN`. */
type ColumnChoices = Record<string, string>;

function createMappingSchema(fieldMatches: FieldMatch[]): z.ZodType<ColumnMapping, ColumnChoices> {
  return z
    .record(z.string(), z.string())
    .superRefine((choices, context) => {
      for (const { field, isRequired } of fieldMatches) {
        if (isRequired && choices[field] === NO_COLUMN) {
          context.addIssue({ code: 'custom', path: [field], message: 'Elige su columna.' });
        }
      }
    })
    .transform((choices) =>
      Object.fromEntries(
        Object.entries(choices)
          .filter(([, choice]) => choice !== NO_COLUMN)
          .map(([field, choice]) => [field, Number(choice)]),
      ),
    );
}

export function ImportColumnsSheet(): ReactElement {
  const { draft } = useImportDraft();
  return draft ? <ColumnsForm draft={draft} /> : <Redirect href="/import" />;
}

function ColumnsForm({ draft }: { draft: ImportDraft }): ReactElement {
  const { columns, fieldMatches } = draft.preview;
  const previewImport = usePreviewImport();
  const form = useForm({
    schema: createMappingSchema(fieldMatches),
    initialValues: Object.fromEntries(
      fieldMatches.map(({ field, columnIndex }) => [field, String(columnIndex ?? NO_COLUMN)]),
    ),
    onSubmit: (columnMapping) => previewImport.mutateAsync({ ...draft.request, columnMapping }),
    onSuccess: (preview, columnMapping) => {
      setImportDraft({ request: { ...draft.request, columnMapping }, preview });
      closeScreen();
    },
  });

  const options = [
    { value: NO_COLUMN, label: 'Sin columna' },
    ...columns.map(({ index, header }) => ({ value: String(index), label: header })),
  ];

  return (
    <FormSheet
      form={form}
      title="Columnas"
      subtitle="De dónde sale cada dato"
      submitLabel="Usar estas columnas"
    >
      {fieldMatches.map(({ field, label }) => {
        const column = columns.find(({ index }) => String(index) === form.values[field]);
        const hint = column?.sampleValue ? `Ejemplo: ${column.sampleValue}` : undefined;
        return <SelectField key={field} name={field} label={label} options={options} hint={hint} />;
      })}
    </FormSheet>
  );
}
