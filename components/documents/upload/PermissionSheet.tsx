import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/toast';
import { useDevice } from '@/lib/device/DeviceContext';

interface PermissionSheetProps {
  isVisible: boolean;
  /** False when it is the photo library that was denied. */
  isCamera: boolean;
  filesAction: SheetAction;
  onClose: () => void;
}

/** Explains a denied permission, and offers the file picker and the phone's settings. */
export function PermissionSheet({
  isCamera,
  filesAction,
  ...sheetProps
}: PermissionSheetProps): ReactElement {
  const { linking } = useDevice();
  const resource = isCamera ? 'la cámara' : 'tus fotos';
  return (
    <ActionSheet
      {...sheetProps}
      title={`Sin permiso para usar ${resource}`}
      actions={[
        filesAction,
        {
          label: 'Abrir ajustes del teléfono',
          icon: 'settings-outline',
          tone: 'neutral',
          onPress: () => void linking.openSettings().catch(showErrorToast),
        },
      ]}
    >
      <Text color="secondaryText">
        Zaguán usa {resource} solo para subir los documentos que tú elijas. Puedes dar el permiso en
        los ajustes del teléfono, o subir un archivo que ya tengas.
      </Text>
    </ActionSheet>
  );
}
