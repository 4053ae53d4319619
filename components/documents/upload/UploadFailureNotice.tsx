import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import { formatCount } from '@/lib/domain/text';
import { removeUploads, type Upload, type UploadFailure } from '@/lib/queries/uploadStore';

import { useUploads } from './useUploads';

interface UploadFailureNoticeProps {
  failure: UploadFailure;
  uploads: Upload[];
}

export function UploadFailureNotice({ failure, uploads }: UploadFailureNoticeProps): ReactElement {
  const requireOnline = useRequireOnline();
  const { retryUploads } = useUploads();
  const [firstUpload] = uploads;
  const needsPassword = failure.remedy === 'password';
  const subject =
    uploads.length > 1 ? formatCount(uploads.length, 'archivo') : firstUpload?.file.name;
  const actions = {
    // The failure itself marks the app offline, so a retry is how it finds the server again.
    retry: { label: 'Reintentar', onPress: () => retryUploads(uploads) },
    password: {
      label: 'Escribir contraseña',
      onPress: requireOnline(() =>
        router.push(`/sheets/pdf-password?requirementId=${firstUpload?.requirementId}`),
      ),
    },
    none: undefined,
  };

  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice
          tone={needsPassword ? 'warning' : 'danger'}
          icon={needsPassword ? 'lock-closed-outline' : undefined}
          title={`Sin subir: ${subject}`}
          message={failure.message}
          action={actions[failure.remedy]}
        />
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={`Descartar ${subject}`}
        onPress={() => removeUploads(uploads)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the padding around the row.
  row: { flexDirection: 'row', marginRight: -SPACING.md },
  notice: { flex: 1 },
});
