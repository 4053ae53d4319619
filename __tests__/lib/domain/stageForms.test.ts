import { stageChangeSchema } from '@/lib/domain/stageForms';

// 19:30 on 31 March in Mexico City, when it is already April in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-04-01T01:30:00Z') }));

it.each([
  ['signedAt', '2027-04-01', 'La fecha de firma no puede ser futura.'],
  ['signedAt', '', 'Elige la fecha de firma.'],
  ['signedCents', '$0', 'El monto debe ser mayor que $0.'],
])('refuses a signing with %s "%s"', (field, text, expectedMessage) => {
  const signing = { toStage: 'firmado', note: '', signedCents: '$1', signedAt: '2027-03-31' };

  const { error } = stageChangeSchema.safeParse({ ...signing, [field]: text });

  expect(error?.issues).toMatchObject([{ path: [field], message: expectedMessage }]);
});
