import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { showErrorToast, showToast } from '@/components/ui/toast';
import type { DocumentRequirementResponse } from '@/lib/api/generated';
import { formatItemLabel, isApplicable, sortByUrgency } from '@/lib/domain/documents';
import { useMoveFile } from '@/lib/queries/documents';

import { getRequirementPresentation } from '../presentation';
import type { RequirementScope } from '../requirementScope';

interface MoveFileSheetProps extends RequirementScope {
  fileId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function MoveFileSheet({
  credit,
  requirement,
  fileId,
  ...sheetProps
}: MoveFileSheetProps): ReactElement {
  const moveFile = useMoveFile();
  const targets = credit.documents.filter(
    (item) => item.id !== requirement.id && isApplicable(item),
  );

  function moveTo(target: DocumentRequirementResponse): void {
    moveFile
      .mutateAsync({
        path: { credit_id: credit.id, file_id: fileId },
        body: { requirementId: target.id },
      })
      .then(() => showToast(`Archivo movido a ${formatItemLabel(target)}`), showErrorToast);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title="Mover a"
      subtitle={
        targets.length > 0 ? 'Ahí quedará por revisar' : 'Primero agrega otro documento a la lista'
      }
      actions={sortByUrgency(targets).map((target) => {
        const { icon, label: statusLabel } = getRequirementPresentation(credit, target);
        return {
          label: formatItemLabel(target),
          caption: statusLabel,
          icon,
          tone: 'neutral',
          onPress: () => moveTo(target),
        };
      })}
    />
  );
}
