import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePickerAdapter, LocalFile, PickResult } from '../types';

const CAMERA_JPEG_QUALITY = 0.8;

export const filePicker: FilePickerAdapter = {
  async takePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    try {
      return toPickResult(
        await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: CAMERA_JPEG_QUALITY }),
      );
    } catch (error) {
      // Android 9 and older ask for a storage permission when the camera opens.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
        return { status: 'denied' };
      }
      throw error;
    }
  },

  // The system's photo picker needs no permission on either platform.
  async pickPhotos() {
    return toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
  },

  async pickFiles({ mimeTypes, allowsMultiple }) {
    const result = await getDocumentAsync({ type: [...mimeTypes], multiple: allowsMultiple });
    if (result.canceled) {
      return { status: 'canceled' };
    }
    const files = result.assets.map((asset) => toLocalFile(asset.uri, asset.name, asset.mimeType));
    return { status: 'picked', files };
  },
};

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  if (result.canceled) {
    return { status: 'canceled' };
  }
  const files = result.assets.map((asset) =>
    toLocalFile(asset.uri, asset.fileName, asset.mimeType),
  );
  return { status: 'picked', files };
}

/** Measures the copy on disk, because the size that a picker reports is optional. */
function toLocalFile(uri: string, name?: string | null, mimeType?: string): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mimeType: mimeType ?? null, sizeBytes: file.size };
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
