import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

/**
 * Resolves with false when the camera is blocked. The image picker does not check this on iOS, and
 * would show a black viewfinder. Android's system camera app needs no permission.
 */
export async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.BLOCKED;
}
