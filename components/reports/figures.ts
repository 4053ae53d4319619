import { router } from 'expo-router';

import type { ReportFigure } from '@/lib/api/generated';
import { formatCount, pluralize } from '@/lib/domain/text';
import type { ReportFilters } from '@/lib/queries/reports';

export const FIGURE_LABELS: Record<ReportFigure, string> = {
  signed: 'Firmado',
  gross: 'Comisión bruta',
  share: 'Tu parte',
  receivable: 'Por cobrar',
  pending_rate: 'Tasa pendiente',
};

export interface FigureParams extends ReportFilters {
  figure: ReportFigure;
  /** Selects the shares of a participant who is not a user. */
  partyLabel?: string;
  /** Whose figure it is, when it is not the user's or the agency's. */
  ownerName?: string;
}

export function getFigureLabel(figure: ReportFigure, ownerName: string | undefined): string {
  return figure === 'share' && ownerName ? `Parte de ${ownerName}` : FIGURE_LABELS[figure];
}

/** "2 créditos que aún no tienen tasa" */
export function describePendingRates(creditCount: number): string {
  const verb = pluralize(creditCount, 'tiene', 'tienen');
  return `${formatCount(creditCount, 'crédito')} que aún no ${verb} tasa`;
}

export function openFigureCredits(params: FigureParams): void {
  router.push({ pathname: '/reports/credits', params: { ...params } });
}
