import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { CameraFailure, PickedFile } from '../capture';
import { requestCameraAccess } from './cameraPermission';

function toPickedFiles({ errorCode, assets = [] }: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    throw new Error(`Image picker failed: errorCode=${errorCode}`);
  }
  // iOS reports no size for a cloud photo that it could not download.
  return assets.flatMap(({ uri, fileSize = 0 }) =>
    uri ? [{ uri, name: null, sizeBytes: fileSize }] : [],
  );
}

export async function takePhoto(): Promise<PickedFile[] | CameraFailure> {
  if (!(await requestCameraAccess())) {
    return 'denied';
  }
  const response = await launchCamera({ mediaType: 'photo', saveToPhotos: false });
  return response.errorCode === 'camera_unavailable' ? 'unavailable' : toPickedFiles(response);
}

export async function pickPhotos(selectionLimit: number): Promise<PickedFile[]> {
  return toPickedFiles(await launchImageLibrary({ mediaType: 'photo', selectionLimit }));
}
