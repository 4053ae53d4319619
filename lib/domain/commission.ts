// Previews amounts while a split or a rate is being typed. The server decides the saved amounts.
import { BigNumber } from 'bignumber.js';

export const SPLIT_TOTAL_PCT = 100;

function calculatePercentage(
  amountCents: number,
  pct: BigNumber.Value,
  roundingMode: BigNumber.RoundingMode,
): number {
  return new BigNumber(amountCents).times(pct).shiftedBy(-2).integerValue(roundingMode).toNumber();
}

export function calculateGrossCents(amountCents: number, ratePct: BigNumber.Value): number {
  return calculatePercentage(amountCents, ratePct, BigNumber.ROUND_HALF_UP);
}

export function sumSharePcts(sharePcts: BigNumber.Value[]): BigNumber {
  return BigNumber.sum(0, ...sharePcts);
}

export function isSplitComplete(sharePcts: BigNumber.Value[]): boolean {
  return sumSharePcts(sharePcts).isEqualTo(SPLIT_TOTAL_PCT);
}

/** Each share rounds down. Once `sharePcts` is complete, the first share takes the remainder. */
export function calculateShareCents(grossCents: number, sharePcts: BigNumber.Value[]): number[] {
  const shareCents = sharePcts.map((pct) =>
    calculatePercentage(grossCents, pct, BigNumber.ROUND_DOWN),
  );
  if (!isSplitComplete(sharePcts)) return shareCents;

  const remainderCents = shareCents.reduce((remainder, cents) => remainder - cents, grossCents);
  return shareCents.map((cents, index) => (index === 0 ? cents + remainderCents : cents));
}
