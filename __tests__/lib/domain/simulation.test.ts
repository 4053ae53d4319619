import { simulationSchema } from '@/lib/domain/simulation';

const VALUES = {
  propertyValueCents: '$1,600,000',
  downPaymentCents: '',
  annualRatePct: '12',
  termYears: '20',
};

it.each(['', '$0'])('lends the whole value when the down payment is %j', (downPaymentCents) => {
  const simulation = simulationSchema.parse({ ...VALUES, downPaymentCents });

  expect(simulation.monthlyPaymentCents).toBe(1_761_738);
});

it.each(['$1,600,000', '2.6M'])(
  'refuses a down payment of %s even while the rate is blank',
  (downPaymentCents) => {
    const result = simulationSchema.safeParse({ ...VALUES, downPaymentCents, annualRatePct: '' });

    expect(result.error?.issues.map((issue) => issue.path[0])).toContain('downPaymentCents');
  },
);

it.each(['0', '31', ''])('calculates nothing for a term of %j', (termYears) => {
  expect(simulationSchema.safeParse({ ...VALUES, termYears }).success).toBe(false);
});
