import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { type ReportFilters, useExportReport } from '@/lib/queries/reports';

export function ExportButton({ filters }: { filters: ReportFilters }): ReactElement {
  const exportReport = useExportReport();
  const requireOnline = useRequireOnline();
  return (
    <Button
      label="Exportar CSV"
      icon="share-outline"
      variant="secondary"
      size="small"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      isLoading={exportReport.isPending}
      onPress={requireOnline(() => exportReport.mutate(filters, { onError: showErrorToast }))}
    />
  );
}
