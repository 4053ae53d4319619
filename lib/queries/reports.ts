import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type {
  ListReportCreditsData,
  Portfolio,
  ReportCreditPage,
  ReportSummary,
} from '@/lib/api/generated';
import {
  getPortfolioOptions,
  getReportSummaryOptions,
  listReportCreditsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import type { ReportPeriod } from '@/lib/domain/reportPeriod';

import { PERSISTED, READ_ONLY } from './meta';
import type { PagedListResult, QueryResult } from './results';
import { useFileTransfer } from './useFileTransfer';
import { usePagedQuery } from './usePagedQuery';

export interface ReportFilters extends ReportPeriod {
  /** A user's identifier. Only an admin may name a colleague. */
  broker?: string;
}

export function useReportSummary(filters: ReportFilters | undefined): QueryResult<ReportSummary> {
  return useQuery({
    ...getReportSummaryOptions({ query: filters }),
    enabled: filters !== undefined,
    meta: PERSISTED,
  });
}

export function usePortfolio(): QueryResult<Portfolio> {
  return useQuery({ ...getPortfolioOptions(), meta: PERSISTED });
}

export function useReportCredits(
  query: ListReportCreditsData['query'],
): PagedListResult<ReportCreditPage> {
  return usePagedQuery({
    ...listReportCreditsInfiniteOptions({ query }),
    meta: PERSISTED,
  });
}

export function useExportReport(): UseMutationResult<void, unknown, ReportFilters> {
  const { shareDownload } = useFileTransfer();
  return useMutation({
    mutationFn: (filters: ReportFilters) =>
      shareDownload({
        path: '/reports/export.csv',
        query: { ...filters },
        fileName: `zaguan-firmados-${filters.startDate}-a-${filters.endDate}.csv`,
      }),
    meta: READ_ONLY,
  });
}
