import { resolvePhotoUrl } from '@pov/contract';
import { useServerConnection } from '../../api/ApiContext';
import { useNavigation } from '../../navigation/navigation';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';

/** A photo at a card's size, from an address that the API gave. */
export function ServerPhoto({
  photoUrl,
  ...props
}: Omit<PhotoFrameProps, 'uri'> & { photoUrl: string }) {
  const { serverUrl } = useServerConnection();
  return <PhotoFrame uri={resolvePhotoUrl(serverUrl, photoUrl, 'card')} {...props} />;
}

/** Returns the function that opens one photo, or A and B, full screen. */
export function useOpenPhotos(): (photoUrls: string[], initialIndex: number) => void {
  const { serverUrl } = useServerConnection();
  const { openScreen } = useNavigation();
  return (photoUrls, initialIndex) =>
    openScreen({
      name: 'photoViewer',
      uris: photoUrls.map((url) => resolvePhotoUrl(serverUrl, url, 'full')),
      initialIndex,
    });
}
