import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { showToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { useDevice } from '@/lib/device/DeviceContext';
import type { PickResult } from '@/lib/device/types';
import { ACCEPTED_MIME_TYPES } from '@/lib/domain/documentFiles';
import { formatItemLabel, isApplicable } from '@/lib/domain/documents';

import type { RequirementScope } from '../requirementScope';
import { PermissionSheet } from './PermissionSheet';
import { useUploads } from './useUploads';

type Source = 'camera' | 'photos' | 'files';

interface UploadSheetProps extends RequirementScope {
  isVisible: boolean;
  onClose: () => void;
  /** Listed after the sources. */
  otherActions?: SheetAction[];
}

/** Offers the camera, the photos and the files, and uploads what is picked. Keep it mounted. */
export function UploadSheet({
  credit,
  requirement,
  otherActions = [],
  ...sheetProps
}: UploadSheetProps): ReactElement {
  const { filePicker } = useDevice();
  const requireOnline = useRequireOnline();
  const { uploadFiles } = useUploads();
  const [denial, setDenial] = useState({ isCamera: true, isVisible: false });
  const pickers: Record<Source, () => Promise<PickResult>> = {
    camera: () => filePicker.takePhoto(),
    photos: () => filePicker.pickPhotos(),
    files: () => filePicker.pickFiles({ mimeTypes: ACCEPTED_MIME_TYPES, allowsMultiple: true }),
  };

  const pickFrom: (source: Source) => void = requireOnline(async (source: Source) => {
    const result = await pickers[source]().catch((error: unknown) => {
      console.warn(`The ${source} picker failed`, error);
      showToast('No pudimos obtener el archivo. Prueba con otra opción.', { tone: 'danger' });
    });
    if (result?.status === 'picked') {
      uploadFiles({ creditId: credit.id, requirementId: requirement.id }, result.files);
      if (source === 'camera') {
        // Most documents have a second side or page.
        const action = { label: 'Tomar otra', onPress: () => pickFrom('camera') };
        showToast('Subiendo la foto', { tone: 'info', action });
      }
    } else if (result?.status === 'denied') {
      setDenial({ isCamera: source === 'camera', isVisible: true });
    }
  });

  const filesAction: SheetAction = {
    label: 'Elegir archivos',
    caption: 'PDF, JPG, PNG o HEIC de hasta 15\u00A0MB',
    icon: 'document-outline',
    onPress: () => pickFrom('files'),
  };
  const sourceActions: SheetAction[] = [
    { label: 'Tomar foto', icon: 'camera-outline', onPress: () => pickFrom('camera') },
    { label: 'Elegir fotos', icon: 'images-outline', onPress: () => pickFrom('photos') },
    filesAction,
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={formatItemLabel(requirement)}
        subtitle={requirement.hint ?? undefined}
        actions={[...(isApplicable(requirement) ? sourceActions : []), ...otherActions]}
      />
      <PermissionSheet
        {...denial}
        filesAction={filesAction}
        onClose={() => setDenial({ ...denial, isVisible: false })}
      />
    </>
  );
}
