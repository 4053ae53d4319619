import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/toast';
import type { ImportSummary } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';

export function ShareSkippedRowsButton({
  summary,
}: {
  summary: ImportSummary;
}): ReactElement | null {
  const { fileTransfer, sharing } = useDevice();
  const text = summary.skippedRowsCsv;
  if (text === null) return null;

  const shareFile = async (): Promise<void> =>
    sharing.shareFile(
      await fileTransfer.saveTextFile({
        text,
        fileName: 'Filas omitidas.csv',
        mimeType: 'text/csv',
      }),
    );

  return (
    <Button
      variant="secondary"
      size="small"
      icon="share-outline"
      label="Compartir filas omitidas"
      onPress={() => void shareFile().catch(showErrorToast)}
    />
  );
}
