import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { getErrorMessage } from '@/lib/api/errors';
import type { CreditDetail } from '@/lib/api/generated';
import { useShareDocument } from '@/lib/queries/documents';

type PackageFormat = 'pdf' | 'zip';

export function PackageFooter({ credit }: { credit: CreditDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  const shareDocument = useShareDocument();
  const isBuilding = (format: PackageFormat): boolean =>
    shareDocument.isPending && shareDocument.variables.path.endsWith(format);

  const sharePackage = requireOnline((format: PackageFormat) =>
    shareDocument.mutate({
      path: `/credits/${credit.id}/package.${format}`,
      fileName: `Expediente ${credit.clientName}.${format}`,
    }),
  );

  return (
    <>
      {shareDocument.isError && (
        <Notice tone="danger" message={getErrorMessage(shareDocument.error)} />
      )}
      <Button
        icon="share-outline"
        label={isBuilding('pdf') ? 'Armando el PDF…' : 'Compartir PDF'}
        isLoading={isBuilding('pdf')}
        disabled={shareDocument.isPending}
        onPress={() => sharePackage('pdf')}
      />
      <Button
        variant="text"
        label={isBuilding('zip') ? 'Armando el ZIP…' : 'Compartir originales en ZIP'}
        isLoading={isBuilding('zip')}
        disabled={shareDocument.isPending}
        onPress={() => sharePackage('zip')}
      />
    </>
  );
}
