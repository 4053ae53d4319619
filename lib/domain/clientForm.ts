import { z } from 'zod';

import { createNameField, curpField, emailField, makeOptional, phoneField } from './fields';

export const clientFormSchema = z.object({
  fullName: createNameField('Escribe el nombre del cliente.'),
  phone: phoneField,
  email: makeOptional(emailField),
  curp: makeOptional(curpField),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;
