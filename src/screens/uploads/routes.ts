import type { ScreenLoaders } from '../../navigation/types';
import type { QueuedUpload } from '../../services/uploads/queuedUpload';
import { EditUploadScreen } from './EditUploadScreen';
import { NewUploadScreen } from './NewUploadScreen';
import { UploadsScreen } from './UploadsScreen';

export type UploadsRoutes = {
  Uploads: undefined;
  NewUpload: undefined;
  EditUpload: { upload: QueuedUpload };
};

export const uploadsScreens: ScreenLoaders<UploadsRoutes> = {
  Uploads: () => UploadsScreen,
  NewUpload: () => NewUploadScreen,
  EditUpload: () => EditUploadScreen,
};
