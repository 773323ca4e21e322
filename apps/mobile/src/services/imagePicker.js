import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestCameraPermission } from './cameraPermission';

/**
 * Opens the camera or the system photo picker. `uri` is a temporary copy with its EXIF data.
 * @param {'camera' | 'library'} source
 * @returns {Promise<{ status: 'picked', uri: string } | { status: 'cancelled' | 'denied' }>}
 */
export async function pickImage(source) {
  // Without permission, iOS shows a black viewfinder and the picker reports no error.
  if (source === 'camera' && !(await requestCameraPermission())) return { status: 'denied' };

  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {
    assets,
    didCancel,
    errorCode,
    errorMessage = '',
  } = await launchPicker({ mediaType: 'photo' });
  if (didCancel) return { status: 'cancelled' };
  // `denied` makes the caller offer the library, which also suits a device without a camera.
  if (errorCode === 'permission' || errorCode === 'camera_unavailable') return { status: 'denied' };
  if (errorCode) {
    throw new Error(
      `source=${source} failed with errorCode=${errorCode} errorMessage=${errorMessage}`,
    );
  }
  return { status: 'picked', uri: assets[0].uri };
}
