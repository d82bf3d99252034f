import { useNavigation } from '../../navigation/navigation';
import { PhotoFrame, type PhotoFrameProps } from './PhotoFrame';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { useCachedPhoto } from './useCachedPhoto';

/** A photo at a card's size, from an address that the API gave. */
export function ServerPhoto({
  photoUrl,
  ...props
}: Omit<PhotoFrameProps, 'uri' | 'children'> & { photoUrl: string }) {
  const { uri, isError } = useCachedPhoto(photoUrl, 'card');
  return (
    // In a recycled list cell, iOS would show the previous image until the next one is decoded.
    <PhotoFrame key={photoUrl} uri={uri} {...props}>
      {isError && <PhotoPlaceholder />}
    </PhotoFrame>
  );
}

/** Returns the function that opens one photo, or A and B, full screen. */
export function useOpenPhotos(): (photoUrls: string[], initialIndex: number) => void {
  const { openScreen } = useNavigation();
  return (uris, initialIndex) => openScreen({ name: 'photoViewer', uris, initialIndex });
}
