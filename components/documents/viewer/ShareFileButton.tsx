import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { buildFileName } from '@/lib/domain/documentFiles';
import { useShareDocument } from '@/lib/queries/documents';

import type { ViewerPage } from './useViewerPages';

interface ShareFileButtonProps {
  page: ViewerPage;
  baseName: string;
}

/** Shares the stored file that `page` belongs to. */
export function ShareFileButton({ page, baseName }: ShareFileButtonProps): ReactElement {
  const requireOnline = useRequireOnline();
  const shareDocument = useShareDocument();
  const { file, fileNumber } = page;
  const fileName = buildFileName(
    fileNumber > 1 ? `${baseName} ${fileNumber}` : baseName,
    file.mime,
  );
  return (
    <IconButton
      icon={shareDocument.isPending ? 'hourglass-outline' : 'share-outline'}
      label="Compartir archivo"
      disabled={shareDocument.isPending}
      onPress={requireOnline(() =>
        shareDocument.mutate(
          { path: `/files/${file.storageKey}`, fileName },
          { onError: showErrorToast },
        ),
      )}
    />
  );
}
