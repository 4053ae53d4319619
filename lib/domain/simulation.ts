import { BigNumber } from 'bignumber.js';
import { z } from 'zod';

import { termYearsField } from './creditForm';
import { amountField, createPercentField } from './fields';
import { ESTIMATE_DISCLAIMER, estimateLoan } from './loan';
import { formatCents, formatPercent, parseAmount } from './money';

const downPaymentField = z
  .string()
  .transform((text) => (text.trim() === '' || parseAmount(text) === 0 ? null : text))
  .pipe(amountField.nullable())
  .transform((cents) => cents ?? 0);

const principalSchema = z
  .object({ propertyValueCents: amountField, downPaymentCents: downPaymentField })
  .refine(({ propertyValueCents, downPaymentCents }) => downPaymentCents < propertyValueCents, {
    path: ['downPaymentCents'],
    message: 'Debe ser menor que el valor del inmueble.',
  });

/** An intersection, so that the down payment is checked while the rate is still blank. */
export const simulationSchema = z
  .intersection(
    principalSchema,
    z.object({ annualRatePct: createPercentField(), termYears: termYearsField }),
  )
  .transform((terms) => {
    const principalCents = terms.propertyValueCents - terms.downPaymentCents;
    return { ...terms, principalCents, ...estimateLoan({ ...terms, principalCents }) };
  });

export type Simulation = z.output<typeof simulationSchema>;

export function calculateDownPaymentCents(propertyValueCents: number, pct: number): number {
  return new BigNumber(propertyValueCents).times(pct).shiftedBy(-2).integerValue().toNumber();
}

export function buildSimulationMessage(simulation: Simulation): string {
  return [
    'Simulación de tu crédito hipotecario',
    '',
    `Valor del inmueble: ${formatCents(simulation.propertyValueCents)}`,
    `Enganche: ${formatCents(simulation.downPaymentCents)}`,
    `Crédito: ${formatCents(simulation.principalCents)}`,
    `Tasa anual: ${formatPercent(simulation.annualRatePct)}`,
    `Plazo: ${simulation.termYears} años`,
    '',
    `Mensualidad estimada: ${formatCents(simulation.monthlyPaymentCents)}`,
    `Intereses totales: ${formatCents(simulation.totalInterestCents)}`,
    '',
    `${ESTIMATE_DISCLAIMER} Cada banco fija sus condiciones.`,
  ].join('\n');
}
