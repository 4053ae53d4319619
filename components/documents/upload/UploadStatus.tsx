import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { joinCaption } from '@/lib/domain/text';
import {
  removeUploads,
  type Upload,
  type UploadFailure,
  useRequirementUploads,
} from '@/lib/queries/uploadStore';

import { UploadFailureNotice } from './UploadFailureNotice';

interface UploadStatusProps {
  requirementId: string;
  style?: StyleProp<ViewStyle>;
}

/** The progress of an item's uploads, and those that failed. Empty when there are none. */
export function UploadStatus({ requirementId, style }: UploadStatusProps): ReactElement | null {
  const uploads = useRequirementUploads(requirementId);
  if (uploads.length === 0) return null;
  const activeUploads = uploads.filter(({ failure }) => failure === null);
  const [currentUpload] = activeUploads;

  return (
    <View style={[styles.container, style]}>
      {currentUpload && (
        <View>
          <Row>
            <Text variant="caption" color="secondaryText">
              {formatProgress(currentUpload)}
            </Text>
            <Button
              variant="text"
              label="Cancelar"
              aria-label="Cancelar subida"
              onPress={() => removeUploads(activeUploads)}
            />
          </Row>
          <ProgressBar label="Avance de la subida" percent={currentUpload.percent ?? 0} />
        </View>
      )}
      {groupByFailure(uploads).map(({ failure, failedUploads }) => (
        <UploadFailureNotice key={failure.message} failure={failure} uploads={failedUploads} />
      ))}
    </View>
  );
}

/** "Subiendo 2 de 3 · 64%" */
function formatProgress({ percent, batchNumber, batchSize }: Upload): string {
  if (percent === null) return 'En espera';
  return joinCaption(
    batchSize > 1 ? `Subiendo ${batchNumber} de ${batchSize}` : 'Subiendo',
    `${percent}%`,
  );
}

/** Files that failed for one reason share a notice, so that one tap retries them all. */
function groupByFailure(uploads: Upload[]): { failure: UploadFailure; failedUploads: Upload[] }[] {
  const failures = uploads.flatMap(({ failure }) => failure ?? []);
  const distinctFailures = new Map(failures.map((failure) => [failure.message, failure]));
  return [...distinctFailures.values()].map((failure) => ({
    failure,
    failedUploads: uploads.filter((upload) => upload.failure?.message === failure.message),
  }));
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
