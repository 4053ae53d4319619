/** Field schemas. Each takes the text of an input and outputs the value that the API takes. */
import { BigNumber } from 'bignumber.js';
import { z } from 'zod';

import { matchesCurpPattern, normalizeCurp } from './curp';
import { formatCents, MAX_AMOUNT_CENTS, parseAmount, parsePercent } from './money';
import { normalizePhone } from './phone';
import { formatCount } from './text';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;
export const MAX_SEARCH_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

function formatMaxLengthMessage(maxLength: number): string {
  return `Usa máximo ${formatCount(maxLength, 'carácter', 'caracteres')}.`;
}

function createTextField(requiredMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, formatMaxLengthMessage(maxLength));
}

/** A field whose value is the result of `parse`, which returns null for invalid text. */
function createParsedField<Value>(
  parse: (text: string) => Value | null,
  messages: { required: string; invalid: string },
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue(text.trim() === '' ? messages.required : messages.invalid);
    return z.NEVER;
  });
}

/** Makes `field` optional: blank text outputs null. */
export function makeOptional<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}

/** A required name, label or title. */
export function createNameField(requiredMessage = 'Escribe el nombre.'): z.ZodString {
  return createTextField(requiredMessage, MAX_NAME_LENGTH);
}

/** A required note or reason. */
export function createNoteField(requiredMessage = 'Escribe una nota.'): z.ZodString {
  return createTextField(requiredMessage, MAX_NOTE_LENGTH);
}

export const optionalNoteField = makeOptional(createNoteField());

export const emailField = createTextField('Escribe el correo.', MAX_EMAIL_LENGTH)
  .toLowerCase()
  .pipe(z.email('Escribe un correo válido, como ana@ejemplo.com.'));

export const phoneField = createParsedField(normalizePhone, {
  required: 'Escribe el teléfono.',
  invalid: 'El teléfono debe tener 10 dígitos.',
});

export const curpField = z
  .string()
  .transform(normalizeCurp)
  .refine(matchesCurpPattern, 'Revisa la CURP: son 18 caracteres, como aparece en la INE.');

/** A positive amount; outputs centavos. */
export const amountField = createParsedField(parseAmount, {
  required: 'Escribe el monto.',
  invalid: 'Escribe el monto completo, como 2,600,000 o 2,600,000.50.',
})
  .refine((cents) => cents > 0, 'El monto debe ser mayor que $0.')
  .refine(
    (cents) => cents <= MAX_AMOUNT_CENTS,
    `El monto máximo es ${formatCents(MAX_AMOUNT_CENTS)}.`,
  );

/** A percentage from 0 to `max`; outputs a decimal string. */
export function createPercentField({ max = 100, decimalPlaces = 2 } = {}): z.ZodType<
  string,
  string
> {
  return createParsedField(parsePercent, {
    required: 'Escribe el porcentaje.',
    invalid: 'Escribe el porcentaje con punto decimal, como 1.15.',
  })
    .refine((percent) => new BigNumber(percent).lte(max), `Debe estar entre 0% y ${max}%.`)
    .refine(
      (percent) => new BigNumber(percent).shiftedBy(decimalPlaces).isInteger(),
      `Usa máximo ${formatCount(decimalPlaces, 'decimal', 'decimales')}.`,
    );
}

/** A password being chosen. It is never trimmed. */
export const newPasswordField = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Usa al menos ${MIN_PASSWORD_LENGTH} caracteres.`)
  .max(MAX_PASSWORD_LENGTH, formatMaxLengthMessage(MAX_PASSWORD_LENGTH));

/** An existing password, which only the server can judge. */
export const currentPasswordField = z.string().min(1, 'Escribe tu contraseña.');
