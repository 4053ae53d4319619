const COUNTRY_CODE = '52';
// The country code, with or without the former mobile "1", or a former domestic dialing prefix.
const PHONE_PATTERN = /^(?:(?:\+|00)?521?|04[45]|01)?(\d{10})$/;
// Contact lists wrap a copied number in invisible direction marks, which \p{Cf} covers.
const SEPARATOR_PATTERN = /[\s().\p{Pd}\p{Cf}]/gu;
const TWO_DIGIT_AREA_CODE_PATTERN = /^(33|55|56|81)/;

/** Returns the 10 national digits, or null when `text` is not a Mexican phone number. */
export function normalizePhone(text: string): string | null {
  return PHONE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''))?.[1] ?? null;
}

/** "55 5550 0142" or "222 555 0142", depending on the length of the area code. */
export function formatPhone(phone: string): string {
  const groups = TWO_DIGIT_AREA_CODE_PATTERN.test(phone)
    ? /^(\d{2})(\d{4})(\d{4})$/
    : /^(\d{3})(\d{3})(\d{4})$/;
  return phone.replace(groups, '$1 $2 $3');
}

export function buildTelUrl(phone: string): string {
  return `tel:+${COUNTRY_CODE}${phone}`;
}

export function buildWhatsAppUrl(phone: string, message?: string): string {
  const query = message ? `?text=${encodeURIComponent(message)}` : '';
  return `https://wa.me/${COUNTRY_CODE}${phone}${query}`;
}
