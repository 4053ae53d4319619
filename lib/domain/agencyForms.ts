import { z } from 'zod';

import { ROLES } from '@/constants/labels';

import {
  amountField,
  createNameField,
  createPercentField,
  emailField,
  makeOptional,
  optionalNoteField,
} from './fields';

const MAX_VALIDITY_DAYS = 3650;
const VALIDITY_MESSAGE = 'Escribe un número entero de días, de 1 a 3,650.';

const optionalNameField = makeOptional(createNameField());

const validityDaysField = z
  .string()
  .trim()
  .regex(/^\d+$/, VALIDITY_MESSAGE)
  .transform(Number)
  .refine((dayCount) => dayCount >= 1 && dayCount <= MAX_VALIDITY_DAYS, VALIDITY_MESSAGE);

export const agencySchema = z.object({
  name: createNameField('Escribe el nombre de la agencia.'),
  address: optionalNoteField,
  privacyContact: optionalNameField,
});

export const bankSchema = z.object({
  name: createNameField('Escribe el nombre del banco.'),
  commissionRatePct: makeOptional(createPercentField({ max: 5, decimalPlaces: 3 })),
  active: z.boolean(),
});

/** A blank amount outputs null, which removes the goal. */
export const goalSchema = z.object({ goalCents: makeOptional(amountField) });

export const invitationSchema = z.object({
  name: createNameField(),
  email: emailField,
  role: z.enum(ROLES),
});

export function createDeactivationSchema(
  needsSuccessor: boolean,
): z.ZodType<{ successorUserId: string | null }, { successorUserId: string }> {
  return z.object({
    successorUserId: makeOptional(z.string()).refine(
      (userId) => userId !== null || !needsSuccessor,
      'Elige quién se queda con sus clientes.',
    ),
  });
}

export const reassignmentSchema = z.object({
  newOwnerUserId: z.string().min(1, 'Elige al nuevo asesor.'),
  revokePortalLinks: z.boolean(),
});

export const templateItemSchema = z.object({
  label: createNameField('Escribe el nombre del documento.'),
  hint: optionalNameField,
  validityDays: makeOptional(validityDaysField),
  group: z.enum(['client', 'co_borrower', 'property']),
});
