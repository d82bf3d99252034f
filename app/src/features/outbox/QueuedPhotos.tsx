import { useQuery } from '@tanstack/react-query';
import { layoutStyles, Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { getPhotoBadge } from '../photos/getPhotoBadge';
import { PhotoFrame } from '../photos/PhotoFrame';
import { ServerPhoto, useOpenPhotos } from '../photos/ServerPhoto';
import { listItemFileNames, type QueuedAsk } from './outboxItems';
import { useOutbox } from './useOutbox';

export function QueuedPhotos({ ask, height }: { ask: QueuedAsk; height: number }) {
  const { directory } = useOutbox();
  const openPhotos = useOpenPhotos();
  const fileNames = listItemFileNames(ask);
  const { data: fileUris } = useQuery({
    queryKey: ['queuedPhotos', { fileNames }],
    queryFn: () => Promise.all(fileNames.map((name) => directory.getFileUri(name))),
    staleTime: 'static',
    gcTime: 0,
  });
  const uris = ask.cartPhotos?.map(({ photoUrl }) => photoUrl) ?? fileUris;
  const photos = ask.cartPhotos ?? ask.photos;

  return (
    <Row gap="sm">
      {photos.map((photo, index) => {
        const badge = getPhotoBadge(index, photos.length);
        return (
          <Touchable
            key={index}
            label={badge ? `Open photo ${badge}` : 'Open photo'}
            onPress={() => uris && openPhotos(uris, index)}
            style={layoutStyles.fill}
          >
            {'photoUrl' in photo ? (
              <ServerPhoto photoUrl={photo.photoUrl} badge={badge} style={{ height }} />
            ) : (
              <PhotoFrame uri={uris?.[index]} badge={badge} style={{ height }} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}
