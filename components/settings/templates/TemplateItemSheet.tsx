import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { RequirementTermsFields } from '@/components/documents/RequirementTermsFields';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { useForm } from '@/components/ui/form/useForm';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { PRODUCT_LABELS } from '@/constants/labels';
import type { Product, TemplateItemResponse } from '@/lib/api/generated';
import { templateItemSchema } from '@/lib/domain/agencyForms';
import { getItemKey, removeItem, upsertItem } from '@/lib/domain/templateItems';
import { useEditTemplate, useTemplateItems } from '@/lib/queries/documentTemplates';

import { TEMPLATE_GROUPS } from './templateGroups';

export function TemplateItemSheet(): ReactElement {
  const { product, itemKey } = useLocalSearchParams<{ product: Product; itemKey?: string }>();
  return (
    <QuerySheet title="Documento" query={useTemplateItems(product)}>
      {(items) => (
        <TemplateItemForm
          product={product}
          initialItem={items.find((item) => getItemKey(item) === itemKey)}
        />
      )}
    </QuerySheet>
  );
}

interface TemplateItemFormProps {
  product: Product;
  initialItem: TemplateItemResponse | undefined;
}

function TemplateItemForm({ product, initialItem }: TemplateItemFormProps): ReactElement {
  // Renaming or removing the item changes the list before this sheet has closed.
  const [item] = useState(initialItem);
  const saveItem = useEditTemplate(product);
  const deleteItem = useEditTemplate(product);
  const form = useForm({
    schema: templateItemSchema,
    initialValues: {
      label: item?.label ?? '',
      hint: item?.hint ?? '',
      validityDays: item?.validityDays?.toString() ?? '',
      group: item?.group ?? 'client',
    },
    onSubmit: (newItem) =>
      saveItem.mutateAsync((items) => upsertItem(items, item && getItemKey(item), newItem)),
    onSuccess: () => closeWithToast('Lista guardada'),
  });

  return (
    <FormSheet
      form={form}
      title={item ? 'Editar documento' : 'Nuevo documento'}
      subtitle={PRODUCT_LABELS[product]}
      submitLabel="Guardar documento"
    >
      <TextField name="label" label="Nombre del documento" autoFocus={!item} />
      <ChipsField name="group" label="Grupo" options={TEMPLATE_GROUPS} />
      <RequirementTermsFields />
      {item && (
        <DeleteButton
          label="Quitar de la lista"
          confirmTitle={`¿Quitar «${item.label}»?`}
          confirmMessage="Ya no se pedirá en solicitudes nuevas. Los créditos que ya existen lo conservan."
          confirmLabel="Quitar"
          successMessage="Documento quitado"
          mutation={deleteItem}
          onDelete={() => deleteItem.mutate((items) => removeItem(items, getItemKey(item)))}
        />
      )}
    </FormSheet>
  );
}
