import { STAGE_LABELS, STAGES } from '@/constants/labels';
import type { PortfolioCell, Stage } from '@/lib/api/generated';

export type PortfolioGrouping = 'stage' | 'bank';

export interface PortfolioTotal {
  label: string;
  creditCount: number;
  requestedCents: number;
  /** The parameters of the client list that shows these credits. */
  filter: { stage?: Stage; bank?: string };
  cells: PortfolioCell[];
}

/** Stages come in pipeline order, and banks from the largest amount to the smallest. */
export function groupPortfolio(
  cells: PortfolioCell[],
  grouping: PortfolioGrouping,
): PortfolioTotal[] {
  if (grouping === 'stage') {
    return STAGES.map((stage) => ({
      label: STAGE_LABELS[stage],
      filter: { stage },
      ...sumCells(cells.filter((cell) => cell.stage === stage)),
    })).filter((total) => total.creditCount > 0);
  }
  const bankNames = new Map(cells.map((cell) => [cell.bankId, cell.bankName]));
  return Array.from(bankNames, ([bank, label]) => ({
    label,
    filter: { bank },
    ...sumCells(cells.filter((cell) => cell.bankId === bank)),
  })).sort((first, second) => second.requestedCents - first.requestedCents);
}

export function sumCells(cells: PortfolioCell[]): Omit<PortfolioTotal, 'label' | 'filter'> {
  return {
    cells,
    creditCount: cells.reduce((sum, cell) => sum + cell.creditCount, 0),
    requestedCents: cells.reduce((sum, cell) => sum + cell.requestedCents, 0),
  };
}
