import { showToast } from '@/components/ui/toast';
import { type UploadQueue, useUploadQueue } from '@/lib/queries/useUploadQueue';

/** The upload queue, with a toast for a failure whose row may no longer be on screen. */
export function useUploads(): UploadQueue {
  return useUploadQueue(({ file }) =>
    showToast(`No se subió ${file.name}. Revísalo en Documentos.`, { tone: 'danger' }),
  );
}
