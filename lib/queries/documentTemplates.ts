import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type DocumentTemplateListResponse,
  type DocumentTemplateResponse,
  listDocumentTemplates,
  type Product,
  saveDocumentTemplate,
  type TemplateItemResponse,
} from '@/lib/api/generated';
import { listDocumentTemplatesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import type { QueryResult } from './results';

export function useDocumentTemplates(): QueryResult<DocumentTemplateResponse[]> {
  return useQuery({
    ...listDocumentTemplatesOptions(),
    select: (reply) => reply.items,
    meta: PERSISTED,
  });
}

export function useTemplateItems(product: Product): QueryResult<TemplateItemResponse[]> {
  return useQuery({
    ...listDocumentTemplatesOptions(),
    select: (reply) => findTemplateItems(reply, product),
    meta: PERSISTED,
  });
}

type TemplateEdit = (items: TemplateItemResponse[]) => TemplateItemResponse[];

/**
 * The server replaces a template as a whole, so the edit is applied to a fresh copy: the cached
 * one may lack another admin's changes.
 */
export function useEditTemplate(product: Product): UseMutationResult<void, Error, TemplateEdit> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (editItems: TemplateEdit) => {
      const { data: templates } = await listDocumentTemplates({ throwOnError: true });
      const { data: savedTemplate } = await saveDocumentTemplate({
        path: { product },
        body: { items: editItems(findTemplateItems(templates, product)) },
        throwOnError: true,
      });
      queryClient.setQueryData(listDocumentTemplatesOptions().queryKey, {
        items: templates.items.map((template) =>
          template.product === product ? savedTemplate : template,
        ),
      });
    },
  });
}

function findTemplateItems(
  templates: DocumentTemplateListResponse,
  product: Product,
): TemplateItemResponse[] {
  return templates.items.find((template) => template.product === product)?.items ?? [];
}
