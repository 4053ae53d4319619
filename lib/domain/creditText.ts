/** Display text that describes a credit. */
import { PRODUCT_LABELS, type STAGE_LABELS } from '@/constants/labels';

import { countDaysBetween, formatDate, getToday, toCalendarDate } from './dates';
import { formatCount, getFirstName, joinCaption, pluralize } from './text';

interface StageDates {
  stage: keyof typeof STAGE_LABELS;
  stageChangedAt: string;
  signedAt: string | null;
  createdAt: string;
}

interface DocumentCounts {
  documentCount: number;
  missingDocumentCount: number;
  unreviewedDocumentCount: number;
}

/** "Banorte · Adquisición" */
export function formatCreditName(credit: {
  bankName: string;
  product: keyof typeof PRODUCT_LABELS;
}): string {
  return joinCaption(credit.bankName, PRODUCT_LABELS[credit.product]);
}

/** The date of a closed credit, or how long an open one has been in its stage. */
export function describeStageAge({
  stage,
  stageChangedAt,
  signedAt,
  createdAt,
}: StageDates): string {
  if (signedAt !== null) return formatDate(signedAt);
  if (stage === 'rechazado' || stage === 'cancelado') return formatDate(stageChangedAt);
  if (stage === 'prospecto' && toCalendarDate(createdAt) === getToday()) return 'Nuevo hoy';
  const dayCount = countDaysBetween(stageChangedAt, getToday());
  return dayCount <= 0 ? 'Desde hoy' : `${formatCount(dayCount, 'día')} en la etapa`;
}

/** The state of the checklist while documents are being gathered, and otherwise the stage's age. */
export function describeCreditProgress(credit: StageDates & DocumentCounts): string {
  const { missingDocumentCount: missingCount, unreviewedDocumentCount: unreviewedCount } = credit;
  if (credit.stage !== 'integracion' || credit.documentCount === 0) return describeStageAge(credit);
  if (missingCount > 0) {
    return `${pluralize(missingCount, 'Falta', 'Faltan')} ${formatCount(missingCount, 'documento')}`;
  }
  return unreviewedCount > 0 ? `${unreviewedCount} por revisar` : 'Expediente completo';
}

export function buildCongratulationMessage(credit: {
  clientName: string;
  bankName: string;
}): string {
  return (
    `¡Felicidades, ${getFirstName(credit.clientName)}! Tu crédito con ${credit.bankName} quedó firmado. ` +
    'Gracias por tu confianza; aquí sigo para lo que necesites.'
  );
}
