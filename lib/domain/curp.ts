// Initials, birth date, sex, state of birth, consonants, differentiator and check digit.
const CURP_PATTERN =
  /^[A-Z][AEIOUX][A-Z]{2}\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])[HMX][A-Z]{5}[A-Z\d]\d$/;
const CHECK_DIGIT_ALPHABET = '0123456789ABCDEFGHIJKLMNÑOPQRSTUVWXYZ';
const CURP_LENGTH = 18;

export function normalizeCurp(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function matchesCurpPattern(curp: string): boolean {
  return CURP_PATTERN.test(curp);
}

/** A wrong check digit is only a warning, so it is separate from the pattern. */
export function hasValidCurpCheckDigit(curp: string): boolean {
  const weightedSum = [...curp.slice(0, CURP_LENGTH - 1)].reduce(
    (sum, character, index) =>
      sum + CHECK_DIGIT_ALPHABET.indexOf(character) * (CURP_LENGTH - index),
    0,
  );
  return curp.at(CURP_LENGTH - 1) === String((10 - (weightedSum % 10)) % 10);
}
