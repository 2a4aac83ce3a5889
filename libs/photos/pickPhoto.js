import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTO_BYTES } from '../../constants/limits.js';

const SERVER_TAKES = /^image\/(jpe?g|png|webp|gif|tiff|heic|heif|avif)$/;
const OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  // iOS then hands over JPEG in place of HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible
};

/**
 * Lets the user pick a photo from 'camera' or 'library'. Resolves to `{ outcome, asset? }`, where
 * outcome is 'picked', 'cancelled', 'denied', 'tooLarge' or 'notAnImage'.
 */
export async function pickPhoto(source) {
  // The system's photo picker shares only what the user picks, so it needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { outcome: 'denied' };
  }
  const result = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync(OPTIONS));
  if (result.canceled) return { outcome: 'cancelled' };
  const [asset] = result.assets;
  if (asset.fileSize > MAX_PHOTO_BYTES) return { outcome: 'tooLarge' };
  if (asset.width === 0 || !SERVER_TAKES.test(asset.mimeType ?? 'image/jpeg'))
    return { outcome: 'notAnImage' };
  return { outcome: 'picked', asset };
}

/** Whether the camera was refused for good. Asks the user nothing. */
export async function isCameraDenied() {
  const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}
