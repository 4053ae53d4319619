import { hasValidCurpCheckDigit } from '@/lib/domain/curp';

it('accepts the right check digit', () => {
  expect(hasValidCurpCheckDigit('OXCA020709XYNYHNA9')).toBe(true);
});

it('detects a wrong check digit', () => {
  expect(hasValidCurpCheckDigit('OXCA020709XYNYHNA3')).toBe(false);
});
