import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { formatItemLabel, isApplicable } from '@/lib/domain/documents';

import { useEditActions } from '../checklist/useEditActions';
import type { RequirementScope } from '../requirementScope';
import { MoveFileSheet } from './MoveFileSheet';
import { RemoveFileDialog } from './RemoveFileDialog';
import { useRotationActions } from './useRotationActions';
import type { ViewerPage } from './useViewerPages';

type OverlayName = 'menu' | 'move' | 'remove';

interface ViewerMenuProps extends RequirementScope {
  currentPage: ViewerPage | undefined;
  onUpload: () => void;
}

export function ViewerMenu({ currentPage, onUpload, ...scope }: ViewerMenuProps): ReactElement {
  const requireOnline = useRequireOnline();
  const editActions = useEditActions(scope);
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  // Fixed when the menu opens, so that a file that arrives meanwhile is never the one removed.
  const [fileId, setFileId] = useState<string>();
  const rotationActions = useRotationActions(
    scope.credit.id,
    scope.requirement.files.find(({ id }) => id === fileId),
  );
  const getOverlayProps = (name: OverlayName): { isVisible: boolean; onClose: () => void } => ({
    isVisible: openOverlay === name,
    onClose: () => setOpenOverlay(null),
  });

  function openMenu(): void {
    setFileId(currentPage?.file.id);
    setOpenOverlay('menu');
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Opciones del documento" onPress={openMenu} />
      <ActionSheet
        {...getOverlayProps('menu')}
        title={formatItemLabel(scope.requirement)}
        actions={[
          isApplicable(scope.requirement) && {
            label: 'Agregar archivos',
            icon: 'cloud-upload-outline',
            onPress: onUpload,
          },
          fileId !== undefined && {
            label: 'Mover este archivo',
            caption: 'Si corresponde a otro documento',
            icon: 'swap-horizontal',
            tone: 'info',
            onPress: requireOnline(() => setOpenOverlay('move')),
          },
          ...rotationActions,
          ...editActions,
          fileId !== undefined && {
            label: 'Eliminar este archivo',
            icon: 'trash-outline',
            tone: 'danger',
            onPress: requireOnline(() => setOpenOverlay('remove')),
          },
        ]}
      />
      {fileId !== undefined && (
        <>
          <MoveFileSheet {...scope} {...getOverlayProps('move')} fileId={fileId} />
          <RemoveFileDialog
            {...getOverlayProps('remove')}
            creditId={scope.credit.id}
            fileId={fileId}
          />
        </>
      )}
    </>
  );
}
