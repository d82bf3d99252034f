import { BlurEditorScreen } from './BlurEditorScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoScreens = { photoViewer: PhotoViewerScreen, blurEditor: BlurEditorScreen };
