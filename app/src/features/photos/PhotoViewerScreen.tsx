import { Image } from 'react-native';
import type { RouteParams } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { layoutStyles } from '../../ui/layout';

export function PhotoViewerScreen({ uris, initialIndex }: RouteParams['photoViewer']) {
  return (
    <Screen kind="modal" title="Photo">
      <Image
        alt="Photo"
        source={{ uri: uris[initialIndex] }}
        resizeMode="contain"
        style={layoutStyles.fill}
      />
    </Screen>
  );
}
