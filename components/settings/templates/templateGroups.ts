import { GROUP_TITLES } from '@/components/documents/presentation';
import { createOptions } from '@/components/ui/option';

/** A co-borrower has no group here, because their checklist copies the client's. */
export const TEMPLATE_GROUPS = createOptions(['client', 'property'], GROUP_TITLES);
