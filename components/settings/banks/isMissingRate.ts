import type { BankResponse } from '@/lib/api/generated';

export function isMissingRate(bank: BankResponse): boolean {
  return bank.active && bank.commissionRatePct === null;
}
