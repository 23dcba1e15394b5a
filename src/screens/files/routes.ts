import type { FileSource } from '../../hooks/useLocalFile';
import type { ScreenLoaders } from '../../navigation/types';
import { FileViewerScreen } from './FileViewerScreen';

export type FilesRoutes = {
  FileViewer: { title: string; files: FileSource[]; initialIndex?: number };
};

export const filesScreens: ScreenLoaders<FilesRoutes> = { FileViewer: () => FileViewerScreen };
