import type { CreditDetail } from '@/lib/api/generated';
import type { MissingDocument } from '@/lib/domain/portalMessages';

/** In the portal's order: rejected documents first. */
export function listMissingDocuments({ documents }: CreditDetail): MissingDocument[] {
  return [
    ...documents.filter(({ status }) => status === 'rejected'),
    ...documents.filter(({ status }) => status === 'missing'),
  ].map(({ label, group, rejectReason }) => ({
    label: group === 'co_borrower' ? `${label} (coacreditado)` : label,
    rejectReason,
  }));
}
