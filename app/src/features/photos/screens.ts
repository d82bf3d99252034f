import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoScreens = { photoViewer: PhotoViewerScreen };
