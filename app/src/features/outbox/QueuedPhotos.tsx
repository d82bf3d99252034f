import { useQuery } from '@tanstack/react-query';
import { layoutStyles, Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { getPhotoBadge } from '../photos/getPhotoBadge';
import { PhotoFrame } from '../photos/PhotoFrame';
import { useOpenPhotos } from '../photos/ServerPhoto';
import { listItemFileNames, type QueuedAsk } from './outboxItems';
import { useOutbox } from './useOutbox';

export function QueuedPhotos({ ask, height }: { ask: QueuedAsk; height: number }) {
  const { directory } = useOutbox();
  const openPhotos = useOpenPhotos();
  const fileNames = listItemFileNames(ask);
  const { data: uris } = useQuery({
    queryKey: ['queuedPhotos', { fileNames }],
    queryFn: () => Promise.all(fileNames.map((name) => directory.getFileUri(name))),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <Row gap="sm">
      {fileNames.map((fileName, index) => {
        const badge = getPhotoBadge(index, fileNames.length);
        return (
          <Touchable
            key={fileName}
            label={badge ? `Open photo ${badge}` : 'Open photo'}
            onPress={() => uris && openPhotos(uris, index)}
            style={layoutStyles.fill}
          >
            <PhotoFrame uri={uris?.[index]} badge={badge} style={{ height }} />
          </Touchable>
        );
      })}
    </Row>
  );
}
