import type { CreditDetail } from '@/lib/api/generated';

export function OffersSummaryRow(_props: { credit: CreditDetail }): null {
  return null;
}
