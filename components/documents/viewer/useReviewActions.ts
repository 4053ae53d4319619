import { router } from 'expo-router';

import { closeScreen } from '@/components/ui/closeScreen';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useDevice } from '@/lib/device/DeviceContext';
import { findNextToReview, formatItemLabel } from '@/lib/domain/documents';
import { useReviewRequirement } from '@/lib/queries/documents';

import { getRequirementPath, getViewerHref, type RequirementScope } from '../requirementScope';

interface ReviewActions {
  isApproving: boolean;
  approve: () => void;
  openRejection: (currentFileId: string | undefined) => void;
}

/** Replaces the viewer with the next item to review, or closes it when there is none. */
export function continueReview({ credit, requirement }: RequirementScope, outcome: string): void {
  const nextRequirement = findNextToReview(credit.documents, requirement.id);
  if (nextRequirement) router.replace(getViewerHref({ credit, requirement: nextRequirement }));
  else closeScreen();
  showToast(`${formatItemLabel(requirement)}: ${outcome}`);
}

export function useReviewActions(scope: RequirementScope): ReviewActions {
  const { credit, requirement } = scope;
  const { haptics } = useDevice();
  const requireOnline = useRequireOnline();
  const review = useReviewRequirement();
  const fileIds = requirement.files.map(({ id }) => id);

  function approve(): void {
    const overridesRejection = requirement.status === 'rejected';
    review.mutate(
      {
        path: getRequirementPath(scope),
        body: { status: 'approved', fileIds, overridesRejection },
      },
      {
        onSuccess: () => {
          haptics.play('success');
          continueReview(scope, 'documento aprobado');
        },
        onError: (error) => {
          haptics.play('error');
          showErrorToast(error);
        },
      },
    );
  }

  function openRejection(currentFileId: string | undefined): void {
    router.push({
      pathname: '/sheets/reject-document',
      params: {
        creditId: credit.id,
        requirementId: requirement.id,
        fileIds: fileIds.join(','),
        currentFileId,
      },
    });
  }

  return {
    isApproving: review.isPending,
    approve: requireOnline(approve),
    openRejection: requireOnline(openRejection),
  };
}
