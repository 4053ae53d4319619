import { z } from 'zod';

import {
  createNameField,
  currentPasswordField,
  emailField,
  makeOptional,
  newPasswordField,
  phoneField,
} from './fields';

export const CODE_LENGTH = 8;

/** A code from an e-mail, which may be pasted with the spaces or hyphens that group its digits. */
const codeField = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Escribe los ${CODE_LENGTH} dígitos del código.`),
  );

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export const resetRequestSchema = z.object({ email: emailField });

export const resetCodeSchema = z.object({ code: codeField });

export const invitationCodeSchema = z.object({ email: emailField, code: codeField });

export const newPasswordSchema = z.object({ password: newPasswordField });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const profileSchema = z.object({
  name: createNameField('Escribe tu nombre.'),
  phone: makeOptional(phoneField),
});
