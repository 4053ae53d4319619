import type { CreditDetail } from '@/lib/api/generated';

export function CommissionSection(_props: { credit: CreditDetail }): null {
  return null;
}
