import { creditFormSchema, type CreditFormValues } from '@/lib/domain/creditForm';

const VALID_VALUES: CreditFormValues = {
  product: 'adquisicion',
  bankId: 'bank',
  propertyValueCents: '$3,000,000',
  requestedCents: '$2,600,000',
  termYears: '20',
  brokerUserId: 'broker',
  revokePortalLinks: false,
};

function listInvalidFields(values: Partial<CreditFormValues>) {
  const { error } = creditFormSchema.safeParse({ ...VALID_VALUES, ...values });
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

it('accepts a request for the whole property value', () => {
  expect(listInvalidFields({ requestedCents: '$3,000,000' })).toEqual([]);
});

it('refuses one centavo more than the property value', () => {
  expect(listInvalidFields({ requestedCents: '$3,000,000.01' })).toEqual(['requestedCents']);
});

it('reports an excessive amount while another field is still invalid', () => {
  expect(listInvalidFields({ termYears: '', requestedCents: '$3,100,000' })).toContain(
    'requestedCents',
  );
});

it('does not blame the requested amount for a missing property value', () => {
  expect(listInvalidFields({ propertyValueCents: '' })).toEqual(['propertyValueCents']);
});

it.each(['5', '30'])('accepts a term of %s years', (termYears) => {
  expect(listInvalidFields({ termYears })).toEqual([]);
});

it.each(['4', '31', '7.5', '1e1', ''])('refuses a term of "%s" years', (termYears) => {
  expect(listInvalidFields({ termYears })).toEqual(['termYears']);
});
