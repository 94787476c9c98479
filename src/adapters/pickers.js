import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

function toPickedFile(result) {
  if (result.canceled) return null;
  const [asset] = result.assets;
  return { uri: asset.uri, name: asset.name ?? asset.fileName ?? '' };
}

/**
 * Each picker resolves with `{ uri, name }`, or with null when it is dismissed. `uri` is a
 * temporary copy that the caller deletes.
 */
export const pickers = {
  // No type filter: providers report a file without an extension as application/octet-stream,
  // and the caller detects the type from the content.
  async pickFile() {
    return toPickedFile(await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }));
  },

  // The system photo picker needs no permission. Compatible mode converts HEIC to JPEG on iOS,
  // which every grantee's device can decode.
  async pickPhoto() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return toPickedFile(result);
  },

  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },

  async takePhoto() {
    return toPickedFile(await launchCameraAsync({ mediaTypes: ['images'] }));
  },
};
