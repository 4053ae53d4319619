import { z } from 'zod';

import { STAGES } from '@/constants/labels';

import { getToday } from './dates';
import { amountField, createNoteField, optionalNoteField } from './fields';

const signingFields = {
  signedCents: amountField,
  signedAt: z
    .string()
    .min(1, 'Elige la fecha de firma.')
    .refine((date) => date <= getToday(), 'La fecha de firma no puede ser futura.'),
};
const ignoredField = z.string().transform(() => undefined);
const reasonField = createNoteField('Escribe el motivo.');

export const stageChangeSchema = z.discriminatedUnion('toStage', [
  z.object({ toStage: z.literal('firmado'), note: optionalNoteField, ...signingFields }),
  z.object({
    toStage: z.enum(STAGES).exclude(['firmado']),
    note: optionalNoteField,
    signedCents: ignoredField,
    signedAt: ignoredField,
  }),
]);

export const stageRevertSchema = z.object({ note: reasonField });

export const signingCorrectionSchema = z.object({ ...signingFields, note: reasonField });

export const noteSchema = z.object({ note: createNoteField() });
