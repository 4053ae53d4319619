import type { SheetAction } from '@/components/ui/ActionSheet';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { DocumentFileResponse, RotateFileRequest } from '@/lib/api/generated';
import { useRotateFile } from '@/lib/queries/documents';

/** The actions that turn `file` by 90 degrees, in the viewer and in the package. */
export function useRotationActions(creditId: string, file?: DocumentFileResponse): SheetAction[] {
  const requireOnline = useRequireOnline();
  const { mutateAsync: rotateFile } = useRotateFile();
  if (!file) return [];

  const rotateBy = requireOnline((clockwiseDegrees: number) => {
    const rotationDegrees = (file.rotationDegrees + clockwiseDegrees) % 360;
    rotateFile({
      path: { credit_id: creditId, file_id: file.id },
      body: { rotationDegrees } as RotateFileRequest,
    }).catch(showErrorToast);
  });

  return [
    {
      label: 'Girar a la derecha',
      icon: 'arrow-redo-outline',
      tone: 'neutral',
      onPress: () => rotateBy(90),
    },
    {
      label: 'Girar a la izquierda',
      icon: 'arrow-undo-outline',
      tone: 'neutral',
      onPress: () => rotateBy(270),
    },
  ];
}
