import { z } from 'zod';

import { PRODUCTS } from '@/constants/labels';

import { amountField } from './fields';

export const MIN_TERM_YEARS = 5;
export const MAX_TERM_YEARS = 30;

const TERM_MESSAGE = `El plazo debe ser de ${MIN_TERM_YEARS} a ${MAX_TERM_YEARS} años.`;

export const termYearsField = z
  .string()
  .trim()
  .regex(/^\d+$/, TERM_MESSAGE)
  .transform(Number)
  .refine((years) => years >= MIN_TERM_YEARS && years <= MAX_TERM_YEARS, TERM_MESSAGE);

const amountsSchema = z.object({ propertyValueCents: z.number(), requestedCents: z.number() });

export const creditFormSchema = z
  .object({
    product: z.enum(PRODUCTS),
    bankId: z.string().min(1, 'Elige el banco.'),
    propertyValueCents: amountField,
    requestedCents: amountField,
    termYears: termYearsField,
    brokerUserId: z.string(),
    revokePortalLinks: z.boolean(),
  })
  .refine((credit) => credit.requestedCents <= credit.propertyValueCents, {
    path: ['requestedCents'],
    message: 'No puede ser mayor que el valor del inmueble.',
    // By default an error in any other field would hide this one.
    when: ({ value }) => amountsSchema.safeParse(value).success,
  });

export type CreditFormValues = z.input<typeof creditFormSchema>;
