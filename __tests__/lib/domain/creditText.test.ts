import { buildCreditSummary } from '@/__tests__/support/fixtures/credits';
import type { CreditSummary } from '@/lib/api/generated';
import { describeCreditProgress } from '@/lib/domain/creditText';

// 19:00 on 21 January in Mexico City.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-22T01:00:00Z') }));

it.each<[string, Partial<CreditSummary>]>([
  ['Faltan 2 documentos', { missingDocumentCount: 2 }],
  ['Falta 1 documento', { missingDocumentCount: 1 }],
  ['3 por revisar', { missingDocumentCount: 0, unreviewedDocumentCount: 3 }],
  ['Expediente completo', { missingDocumentCount: 0 }],
  ['9 días en la etapa', { documentCount: 0, missingDocumentCount: 0 }],
  ['1 día en la etapa', { stage: 'avaluo', stageChangedAt: '2027-01-21T05:00:00Z' }],
  ['Desde hoy', { stage: 'avaluo', stageChangedAt: '2027-01-21T16:00:00Z' }],
  ['Nuevo hoy', { stage: 'prospecto', createdAt: '2027-01-21T16:00:00Z' }],
  ['8 de enero', { stage: 'firmado', signedAt: '2027-01-08' }],
  ['12 de enero', { stage: 'cancelado' }],
])('describes progress as "%s"', (expectedText, fields) => {
  expect(describeCreditProgress(buildCreditSummary(fields))).toBe(expectedText);
});
