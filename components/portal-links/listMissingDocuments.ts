import type { CreditDetail } from '@/lib/api/generated';
import { formatItemLabel } from '@/lib/domain/documents';
import type { MissingDocument } from '@/lib/domain/portalMessages';

/** In the portal's order: rejected documents first. */
export function listMissingDocuments({ documents }: CreditDetail): MissingDocument[] {
  return [
    ...documents.filter(({ status }) => status === 'rejected'),
    ...documents.filter(({ status }) => status === 'missing'),
  ].map((item) => ({ label: formatItemLabel(item), rejectReason: item.rejectReason }));
}
