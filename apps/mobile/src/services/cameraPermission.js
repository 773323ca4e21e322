import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/**
 * Resolves to whether the camera may open, asking the user the first time. Android needs no
 * permission, because the system's camera app takes the photo.
 */
export async function requestCameraPermission() {
  if (Platform.OS === 'android') return true;
  return (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}
