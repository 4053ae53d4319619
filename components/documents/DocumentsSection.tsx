import type { CreditDetail } from '@/lib/api/generated';

export function DocumentsSection(_props: { credit: CreditDetail }): null {
  return null;
}
