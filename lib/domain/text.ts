const NAME_PARTICLES = new Set(['de', 'del', 'la', 'las', 'los', 'y']);

export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 archivo", "1,200 archivos" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('es-MX')} ${pluralize(count, singular, plural)}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Splits a name into words, and keeps particles with the word that follows ("de la Cruz"). */
function splitName(fullName: string): string[] {
  const parts: string[] = [];
  let pendingWords: string[] = [];
  for (const word of fullName.trim().split(/\s+/)) {
    pendingWords.push(word);
    if (!NAME_PARTICLES.has(word.toLowerCase())) {
      parts.push(pendingWords.join(' '));
      pendingWords = [];
    }
  }
  return pendingWords.length > 0 ? [...parts, pendingWords.join(' ')] : parts;
}

/** Returns the first given name and the paternal surname, which precedes the maternal one. */
function getShortNameParts(fullName: string): string[] {
  const parts = splitName(fullName);
  const surnameIndex = Math.max(1, parts.length - 2);
  return parts.filter((_, index) => index === 0 || index === surnameIndex);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? '';
}

/** "Ángela Núñez" for "Ángela María Núñez Ríos" */
export function getShortName(fullName: string): string {
  return getShortNameParts(fullName).join(' ');
}

/** "ÁN" for "Ángela María Núñez Ríos" */
export function getInitials(fullName: string): string {
  return getShortNameParts(fullName.normalize())
    .map(
      (part) =>
        part
          .split(' ')
          .at(-1)
          ?.match(/[\p{L}\p{N}]/u)?.[0] ?? '',
    )
    .join('')
    .toUpperCase();
}

/** "INE, CURP y predial"; the conjunction is "e" before an i sound, as in "CURP e INE". */
export function joinList(items: readonly string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2) return lastItem;
  const conjunction = /^h?[ií](?![aeo])/i.test(lastItem) ? 'e' : 'y';
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${lastItem}`;
}

/** Joins the parts of a caption with " · " and skips the absent ones. */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
