import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pickers } from '../../src/adapters/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test('returns a picked file whose provider reports no size or type', async () => {
  const asset = { uri: 'file:///cache/a', name: 'deed', size: null, mimeType: null };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.pickFile()).toEqual({ uri: 'file:///cache/a', name: 'deed' });
});

test('returns null when the camera is dismissed', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.takePhoto()).toBeNull();
});

test('asks the photo library for a widely decodable format', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickers.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickers.requestCameraPermission()).toBe(false);
});
