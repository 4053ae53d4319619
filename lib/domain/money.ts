import { BigNumber } from 'bignumber.js';

export const MAX_AMOUNT_CENTS = 999_999_999_999;

const AMOUNT_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/;
const PERCENT_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const PESO_FORMAT = { decimalSeparator: '.', groupSeparator: ',', groupSize: 3 };

/** Formats centavos in full: "$2,600,000" or "$2,600,000.50". */
export function formatCents(cents: number): string {
  const pesos = new BigNumber(cents).shiftedBy(-2).abs();
  const sign = cents < 0 ? '-' : '';
  return `${sign}$${pesos.toFormat(pesos.isInteger() ? 0 : 2, PESO_FORMAT)}`;
}

function stripCurrency(text: string): string {
  return text.trim().replace(/^\$\s*|\s*MXN$/gi, '');
}

/** Returns centavos, or null when `text` is not in Mexican notation ("2.600.000,50", "2.6M"). */
export function parseAmount(text: string): number | null {
  const amount = stripCurrency(text);
  if (!AMOUNT_PATTERN.test(amount)) return null;
  return new BigNumber(amount.replaceAll(',', '')).shiftedBy(2).toNumber();
}

/** Returns the characters of `text` that an edit of `previousText` inserted. */
function getInsertedText(text: string, previousText: string): string {
  const sharedLength = Math.min(text.length, previousText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && text[prefixLength] === previousText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    text.at(-1 - suffixLength) === previousText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return text.slice(prefixLength, text.length - suffixLength);
}

/**
 * Adds "$" and thousands separators after an edit of an amount input. Only separators that this
 * function wrote are moved: text with a misplaced comma of the user's is returned unchanged, so
 * that validation refuses "2600,50" instead of reading it as 260,050.
 */
export function formatAmountInput(text: string, previousText = ''): string {
  const ownsSeparators =
    parseAmount(previousText) !== null && !getInsertedText(text, previousText).includes(',');
  const amount = stripCurrency(ownsSeparators ? text.replaceAll(',', '') : text);
  if (amount === '') return '';
  if (!AMOUNT_PATTERN.test(amount)) return text;

  const [pesos = '', centavos] = amount.replaceAll(',', '').split('.');
  // Leading zeros stay, so that replacing the first digit of "$3,000,000" keeps the rest.
  const groupedPesos = pesos.replace(/\B(?=(\d{3})+$)/g, ',');
  return centavos === undefined ? `$${groupedPesos}` : `$${groupedPesos}.${centavos}`;
}

/** Returns the normalized decimal string that the API takes ("1.150 %" gives "1.15"), or null. */
export function parsePercent(text: string): string | null {
  const percent = text.trim().replace(/\s*%$/, '');
  return PERCENT_PATTERN.test(percent) ? new BigNumber(percent).toFixed() : null;
}

/** Formats a percentage without trailing zeros or sign, as the initial text of an input. */
export function formatPercentInput(percent: string | number): string {
  return new BigNumber(percent).toFixed();
}

/** Formats a percentage without trailing zeros: "1.1500" gives "1.15%". */
export function formatPercent(percent: string | number): string {
  return `${formatPercentInput(percent)}%`;
}
