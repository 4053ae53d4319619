import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import type { DocumentFileResponse, RotateFileRequest } from '@/lib/api/generated';
import { useRotateFile } from '@/lib/queries/documents';

interface RotateFileButtonProps {
  creditId: string;
  file: DocumentFileResponse;
}

/** Floats over the pager, and turns `file` 90 degrees clockwise here and in the package. */
export function RotateFileButton({ creditId, file }: RotateFileButtonProps): ReactElement {
  const requireOnline = useRequireOnline();
  const rotateFile = useRotateFile();
  const body = { rotationDegrees: (file.rotationDegrees + 90) % 360 } as RotateFileRequest;
  return (
    <View style={styles.corner}>
      <IconButton
        icon="reload"
        label="Girar archivo"
        disabled={rotateFile.isPending}
        onPress={requireOnline(() =>
          rotateFile.mutate(
            { path: { credit_id: creditId, file_id: file.id }, body },
            { onError: showErrorToast },
          ),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
