import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { getExpiryState } from '@/lib/domain/documents';
import { useRequirementUploads } from '@/lib/queries/uploadStore';

import type { RequirementScope } from '../requirementScope';
import { useReviewActions } from './useReviewActions';
import type { ViewerPages } from './useViewerPages';

interface ReviewFooterProps extends RequirementScope {
  viewerPages: ViewerPages;
  /** Until then, the second tap of a double tap would approve this item unseen. */
  hasShownPage: boolean;
  onUpload: () => void;
  onReopen: () => void;
}

/** The decisions that the item's status allows. */
export function ReviewFooter({
  viewerPages,
  hasShownPage,
  onUpload,
  onReopen,
  ...scope
}: ReviewFooterProps): ReactElement {
  const { status, files, id: requirementId } = scope.requirement;
  const { currentPage, unseenPageIndex, showPage } = viewerPages;
  const { isApproving, approve, openRejection } = useReviewActions(scope);
  const isUploading = useRequirementUploads(requirementId).some(({ failure }) => failure === null);
  const pendingCount = files.filter((file) => file.status === 'pending').length;

  if (unseenPageIndex !== -1) {
    return (
      <>
        <Notice message="Llegó otro archivo. Míralo antes de decidir." />
        <Button
          icon="eye-outline"
          label="Ver archivo nuevo"
          onPress={() => showPage(unseenPageIndex)}
        />
      </>
    );
  }

  const isDecidable = status === 'uploaded' || status === 'approved';
  return (
    <ButtonRow>
      {isDecidable && (
        <Button
          variant="destructive"
          icon="close"
          label="Rechazar"
          disabled={isApproving || isUploading}
          onPress={() => openRejection(currentPage?.file.id)}
        />
      )}
      {status === 'uploaded' && (
        <Button
          icon="checkmark"
          label={pendingCount > 1 ? `Aprobar los ${pendingCount}` : 'Aprobar'}
          isLoading={isApproving}
          disabled={isUploading || !hasShownPage}
          onPress={approve}
        />
      )}
      {status === 'approved' && (
        <Button
          variant={getExpiryState(scope.requirement) === 'valid' ? 'secondary' : 'primary'}
          label="Pedir de nuevo"
          onPress={onReopen}
        />
      )}
      {status === 'rejected' && (
        <Button variant="secondary" label="Aprobar así" isLoading={isApproving} onPress={approve} />
      )}
      {!isDecidable && (
        <Button icon="cloud-upload-outline" label="Subir archivo" onPress={onUpload} />
      )}
    </ButtonRow>
  );
}
