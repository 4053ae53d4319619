import type { DocumentGroup } from '@/lib/api/generated';

/** A co-borrower has no group here, because their checklist copies the client's. */
export const TEMPLATE_GROUPS: { value: DocumentGroup; label: string }[] = [
  { value: 'client', label: 'Del cliente' },
  { value: 'property', label: 'Del inmueble' },
];
