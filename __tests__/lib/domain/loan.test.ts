import { estimateLoan } from '@/lib/domain/loan';

describe('estimateLoan', () => {
  it.each([
    { principalCents: 477_000_000, annualRatePct: '10.10', expectedCents: 4_634_801 },
    { principalCents: 160_000_000, annualRatePct: '12', expectedCents: 1_761_738 },
  ])(
    'pays $expectedCents centavos a month for $principalCents at $annualRatePct over 20 years',
    ({ expectedCents, ...terms }) => {
      expect(estimateLoan({ ...terms, termYears: 20 }).monthlyPaymentCents).toBe(expectedCents);
    },
  );

  it('counts as interest what the payments add to the principal', () => {
    const terms = { principalCents: 160_000_000, annualRatePct: '12', termYears: 20 };

    expect(estimateLoan(terms).totalInterestCents).toBe(262_817_120);
  });

  it('divides the principal evenly at a rate of zero', () => {
    expect(estimateLoan({ principalCents: 100_000_000, annualRatePct: '0', termYears: 5 })).toEqual(
      { monthlyPaymentCents: 1_666_667, totalInterestCents: 0 },
    );
  });

  it('reports no negative interest when the payment rounds down to zero', () => {
    const terms = { principalCents: 1, annualRatePct: '10', termYears: 30 };

    expect(estimateLoan(terms).totalInterestCents).toBe(0);
  });
});
