import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { DiscardPrompt } from '@/components/ui/form/DiscardPrompt';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { PRODUCT_LABELS } from '@/constants/labels';
import type { Product, TemplateItemResponse } from '@/lib/api/generated';
import { getItemKey, sortItemsByKeys, swapItems } from '@/lib/domain/templateItems';
import { useEditTemplate, useTemplateItems } from '@/lib/queries/documentTemplates';

import { TemplateItemList } from './TemplateItemList';

export function TemplateScreen(): ReactElement {
  const { product } = useLocalSearchParams<{ product: Product }>();
  const query = useTemplateItems(product);
  const requireOnline = useRequireOnline();
  const editTemplate = useEditTemplate(product);
  // The order being arranged. It is null outside the reordering mode.
  const [draftItems, setDraftItems] = useState<TemplateItemResponse[] | null>(null);
  const savedItems = query.data ?? [];

  function openItemSheet(item?: TemplateItemResponse): void {
    const params = item ? { product, itemKey: getItemKey(item) } : { product };
    router.push({ pathname: '/sheets/template-item-form', params });
  }

  function saveOrder(orderedItems: TemplateItemResponse[]): void {
    editTemplate.mutate((items) => sortItemsByKeys(items, orderedItems.map(getItemKey)), {
      onSuccess: () => {
        setDraftItems(null);
        showToast('Orden guardado');
      },
      onError: showErrorToast,
    });
  }

  const footer = draftItems ? (
    <ButtonRow>
      <Button variant="secondary" label="Cancelar" onPress={() => setDraftItems(null)} />
      <Button
        label="Guardar orden"
        isLoading={editTemplate.isPending}
        onPress={requireOnline(() => saveOrder(draftItems))}
      />
    </ButtonRow>
  ) : (
    <Button icon="add" label="Agregar documento" onPress={openItemSheet} />
  );

  return (
    <StackScreen
      title={PRODUCT_LABELS[product]}
      subtitle="Lista de documentos"
      onRefresh={query.refetch}
      footer={query.data && footer}
      actions={
        !draftItems &&
        savedItems.length > 1 && (
          <Button variant="text" label="Ordenar" onPress={() => setDraftItems(savedItems)} />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={6} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="documents-outline"
              title="Esta lista está vacía"
              hint="Agrega los documentos que pides para este producto."
            />
          ) : (
            <TemplateItemList
              items={draftItems ?? items}
              isReordering={draftItems !== null}
              onOpen={openItemSheet}
              onSwap={(first, second) =>
                setDraftItems(swapItems(draftItems ?? items, first, second))
              }
            />
          )
        }
      </QueryBoundary>
      <DiscardPrompt hasEdits={draftItems !== null && draftItems !== savedItems} />
    </StackScreen>
  );
}
