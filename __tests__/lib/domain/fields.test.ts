import type { z } from 'zod';

import {
  amountField,
  createNameField,
  createPercentField,
  curpField,
  emailField,
  makeOptional,
  newPasswordField,
  optionalNoteField,
  phoneField,
} from '@/lib/domain/fields';

function getErrorMessage(field: z.ZodType, text: string) {
  return field.safeParse(text).error?.issues[0]?.message;
}

describe('phoneField', () => {
  it.each([
    '55 5550 0142',
    '(55) 5550-0142',
    '+52 55 5550 0142',
    '+52 1 55 5550 0142',
    '044 55 5550 0142',
    '\u202a+52\u00a055\u00a05550\u20110142\u202c',
  ])('stores %s as 10 digits', (text) => {
    expect(phoneField.parse(text)).toBe('5555500142');
  });

  it.each(['555550014', '55555001423', '+1 555 550 0142', '55 5550 014A'])('refuses %s', (text) => {
    expect(getErrorMessage(phoneField, text)).toBe('El teléfono debe tener 10 dígitos.');
  });
});

describe('curpField', () => {
  it('stores a lower-case CURP with X as second letter and as sex in upper case', () => {
    expect(curpField.parse('oxca020709xynyhna9')).toBe('OXCA020709XYNYHNA9');
  });

  it('accepts a wrong check digit', () => {
    expect(curpField.parse('OXCA020709XYNYHNA3')).toBe('OXCA020709XYNYHNA3');
  });

  it.each(['OXCA020709XYNYHNA', 'OXCA021309XYNYHNA9'])('refuses %s', (text) => {
    expect(getErrorMessage(curpField, text)).toContain('18 caracteres');
  });
});

describe('amountField', () => {
  it('outputs centavos', () => {
    expect(amountField.parse('$2,600,000.5')).toBe(260_000_050);
  });

  it.each([
    ['', 'Escribe el monto.'],
    ['2.600.000,50', 'Escribe el monto completo, como 2,600,000 o 2,600,000.50.'],
    ['2.6M', 'Escribe el monto completo, como 2,600,000 o 2,600,000.50.'],
    ['0', 'El monto debe ser mayor que $0.'],
    ['10,000,000,000', 'El monto máximo es $9,999,999,999.99.'],
  ])('refuses "%s" with "%s"', (text, expected) => {
    expect(getErrorMessage(amountField, text)).toBe(expected);
  });
});

describe('createPercentField', () => {
  const rateField = createPercentField({ max: 5 });

  it('outputs a normalized decimal string', () => {
    expect(rateField.parse(' 1.150 % ')).toBe('1.15');
  });

  it.each([
    ['1,15', 'Escribe el porcentaje con punto decimal, como 1.15.'],
    ['5.01', 'Debe estar entre 0% y 5%.'],
    ['1.155', 'Usa máximo 2 decimales.'],
  ])('refuses "%s" with "%s"', (text, expected) => {
    expect(getErrorMessage(rateField, text)).toBe(expected);
  });
});

describe('text fields', () => {
  it('trims and lower-cases an e-mail address', () => {
    expect(emailField.parse(' Ana@Example.com ')).toBe('ana@example.com');
  });

  it('keeps markup in a name as typed', () => {
    expect(createNameField().parse('<b>Ana</b> & "Luis"')).toBe('<b>Ana</b> & "Luis"');
  });

  it('states the limit of a note', () => {
    expect(getErrorMessage(optionalNoteField, 'a'.repeat(2001))).toBe(
      'Usa máximo 2,000 caracteres.',
    );
  });

  it('outputs null for a blank optional field', () => {
    expect(makeOptional(emailField).parse('  ')).toBeNull();
  });

  it('keeps the spaces of a password', () => {
    expect(newPasswordField.parse(' casa en venta ')).toBe(' casa en venta ');
  });

  it('refuses a password of 9 characters', () => {
    expect(getErrorMessage(newPasswordField, '123456789')).toBe('Usa al menos 10 caracteres.');
  });
});
