import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from '@/lib/device/native/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    name = 'name-on-disk.jpg';
    size = 2048;
  },
}));

const requestCameraPermission = ImagePicker.requestCameraPermissionsAsync as jest.Mock;
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const launchImageLibrary = ImagePicker.launchImageLibraryAsync as jest.Mock;
const getDocument = getDocumentAsync as jest.Mock;

const CANCELED_RESULT = { canceled: true, assets: null };
const PDF_OPTIONS = { mimeTypes: ['application/pdf'], allowsMultiple: true };

beforeEach(() => {
  jest.resetAllMocks();
  requestCameraPermission.mockResolvedValue({ granted: true });
});

describe('takePhoto', () => {
  it('reports a denied permission without opening the camera', async () => {
    requestCameraPermission.mockResolvedValue({ granted: false });

    expect(await filePicker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('reports a permission that is rejected as the camera opens', async () => {
    launchCamera.mockRejectedValue(
      Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );

    expect(await filePicker.takePhoto()).toEqual({ status: 'denied' });
  });

  it('rejects on any other camera failure', async () => {
    launchCamera.mockRejectedValue(new Error('Camera unavailable'));

    await expect(filePicker.takePhoto()).rejects.toThrow('Camera unavailable');
  });

  it('reports a cancellation', async () => {
    launchCamera.mockResolvedValue(CANCELED_RESULT);

    expect(await filePicker.takePhoto()).toEqual({ status: 'canceled' });
  });

  it('takes the name and size from disk when the camera gives none', async () => {
    launchCamera.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///1', fileName: null }],
    });

    expect(await filePicker.takePhoto()).toEqual({
      status: 'picked',
      files: [{ uri: 'file:///1', name: 'name-on-disk.jpg', mimeType: null, sizeBytes: 2048 }],
    });
  });
});

describe('pickPhotos', () => {
  it('returns every selected photo in order', async () => {
    const assets = [{ uri: 'file:///front' }, { uri: 'file:///back' }];
    launchImageLibrary.mockResolvedValue({ canceled: false, assets });

    expect(await filePicker.pickPhotos()).toMatchObject({ status: 'picked', files: assets });
  });

  it('reports a cancellation', async () => {
    launchImageLibrary.mockResolvedValue(CANCELED_RESULT);

    expect(await filePicker.pickPhotos()).toEqual({ status: 'canceled' });
  });
});

describe('pickFiles', () => {
  it('keeps the original name and type', async () => {
    const asset = { uri: 'file:///1', name: 'ine.pdf', mimeType: 'application/pdf' };
    getDocument.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await filePicker.pickFiles(PDF_OPTIONS)).toMatchObject({ files: [asset] });
  });

  it('reports a cancellation', async () => {
    getDocument.mockResolvedValue(CANCELED_RESULT);

    expect(await filePicker.pickFiles(PDF_OPTIONS)).toEqual({ status: 'canceled' });
  });
});
