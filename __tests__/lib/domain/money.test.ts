import fc from 'fast-check';

import {
  formatAmountInput,
  formatCents,
  formatPercent,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from '@/lib/domain/money';

function typeAmount(keystrokes: string) {
  return [...keystrokes].reduce((text, key) => formatAmountInput(text + key, text), '');
}

describe('formatCents', () => {
  it.each([
    [0, '$0'],
    [5, '$0.05'],
    [260_000_000, '$2,600,000'],
    [260_000_050, '$2,600,000.50'],
    [3_000_000_000, '$30,000,000'],
    [MAX_AMOUNT_CENTS, '$9,999,999,999.99'],
    [-150_000, '-$1,500'],
  ])('shows %d centavos as %s', (cents, expected) => {
    expect(formatCents(cents)).toBe(expected);
  });
});

describe('parseAmount', () => {
  it.each([
    ['2600000', 260_000_000],
    ['2,600,000', 260_000_000],
    ['$2,600,000.5', 260_000_050],
    [' $ 2,600,000.00 MXN ', 260_000_000],
    ['1234567.89', 123_456_789],
    ['$30,000,000', 3_000_000_000],
  ])('reads %s as %d centavos', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['2.600.000,50', '2.6M', '2.600', '2600,50', '26,00,000', '1e6', '-5', '', '$'])(
    'refuses "%s"',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it('reads back every formatted amount exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
        expect(parseAmount(formatCents(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('formatAmountInput', () => {
  it.each([
    ['2600000', '$2,600,000'],
    ['2600000.', '$2,600,000.'],
    ['2600000.5', '$2,600,000.5'],
    ['2,600,000', '$2,600,000'],
  ])('shows the keystrokes %s as %s', (keystrokes, expected) => {
    expect(typeAmount(keystrokes)).toBe(expected);
  });

  it('regroups after the last digit is deleted', () => {
    expect(formatAmountInput('$2,600,00', '$2,600,000')).toBe('$260,000');
  });

  it('keeps the zeros while the first digit is replaced', () => {
    const withoutFirstDigit = formatAmountInput('$,000,000', '$3,000,000');

    expect(formatAmountInput(withoutFirstDigit.replace('$', '$4'), withoutFirstDigit)).toBe(
      '$4,000,000',
    );
  });

  it('becomes empty when the only digit is deleted', () => {
    expect(formatAmountInput('$', '$2')).toBe('');
  });

  it.each(['2.600.000,50', '2.6M', '2600,50'])('leaves pasted "%s" for validation', (text) => {
    expect(formatAmountInput(text, '$1,000,000')).toBe(text);
  });

  it('does not read a typed decimal comma as a thousands separator', () => {
    expect(parseAmount(typeAmount('2600,50'))).toBeNull();
  });
});

describe('percentages', () => {
  it('drops the trailing zeros that the API sends', () => {
    expect(formatPercent('1.1500')).toBe('1.15%');
  });
});
