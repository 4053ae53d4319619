import { calculateGrossCents, calculateShareCents, isSplitComplete } from '@/lib/domain/commission';
import cases from '@/server/tests/features/commissions/commission_cases.json';

describe('calculateGrossCents', () => {
  it.each(cases)('matches the server for $name', ({ amountCents, ratePct, grossCents }) => {
    expect(calculateGrossCents(amountCents, ratePct)).toBe(grossCents);
  });
});

describe('calculateShareCents', () => {
  it.each(cases)('matches the server for $name', ({ grossCents, sharePcts, shareCents }) => {
    expect(calculateShareCents(grossCents, sharePcts)).toEqual(shareCents);
  });

  it('gives the first share no remainder while the split is incomplete', () => {
    expect(calculateShareCents(2_000_000, ['60', '30'])).toEqual([1_200_000, 600_000]);
  });
});

describe('isSplitComplete', () => {
  it('accepts percentages whose floating-point sum misses 100', () => {
    expect(isSplitComplete(['0.01', '66.65', '33.34'])).toBe(true);
  });

  it.each([[['60', '30']], [['60', '40.01']], [[]]])('rejects %j', (sharePcts) => {
    expect(isSplitComplete(sharePcts)).toBe(false);
  });
});
