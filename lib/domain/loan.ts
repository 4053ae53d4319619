import { BigNumber } from 'bignumber.js';

export const ESTIMATE_DISCLAIMER = 'Estimado antes de seguros y comisiones.';

const MONTHS_PER_YEAR = 12;

// An exact power has thousands of digits, too slow to recalculate on each keystroke.
const LoanNumber = BigNumber.clone({ DECIMAL_PLACES: 30, POW_PRECISION: 40 });

export interface LoanTerms {
  principalCents: number;
  annualRatePct: BigNumber.Value;
  termYears: number;
}

export interface LoanEstimate {
  monthlyPaymentCents: number;
  totalInterestCents: number;
}

/**
 * Estimates a fixed-payment loan before insurance and fees, as P·i / (1 − (1 + i)^−n) with
 * i = `annualRatePct` / 12. The interest is what the rounded payments add to the principal.
 */
export function estimateLoan({
  principalCents,
  annualRatePct,
  termYears,
}: LoanTerms): LoanEstimate {
  const paymentCount = termYears * MONTHS_PER_YEAR;
  const monthlyRate = new LoanNumber(annualRatePct).shiftedBy(-2).dividedBy(MONTHS_PER_YEAR);
  if (monthlyRate.isZero()) {
    const payment = new LoanNumber(principalCents).dividedBy(paymentCount);
    return { monthlyPaymentCents: roundToCents(payment), totalInterestCents: 0 };
  }

  const discountFactor = monthlyRate.plus(1).pow(-paymentCount);
  const monthlyPaymentCents = roundToCents(
    monthlyRate.times(principalCents).dividedBy(new LoanNumber(1).minus(discountFactor)),
  );
  return {
    monthlyPaymentCents,
    totalInterestCents: Math.max(0, monthlyPaymentCents * paymentCount - principalCents),
  };
}

function roundToCents(cents: BigNumber): number {
  return cents.integerValue(BigNumber.ROUND_HALF_UP).toNumber();
}
