import type { Ask } from '@pov/contract';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, layoutStyles } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getPhotoBadge } from '../photos/getPhotoBadge';
import { ServerPhoto, useOpenPhotos } from '../photos/ServerPhoto';
import { computePhotoLayout } from './computePhotoLayout';

const sides = ['a', 'b'] as const;
/** What a feed's bars, a card's header and its split need, so that they fit with the photo. */
function getReservedHeight(fontScale: number): number {
  const fixedHeight = 225;
  const textHeight = 160;
  return fixedHeight + textHeight * fontScale;
}

const minAvailableHeight = 200;

interface AskPhotosProps {
  ask: Ask;
  /** The width of the parent. Defaults to that of a card's content. */
  width?: number;
  /** Defaults to what lets a feed's card fit on the screen. */
  maxHeight?: number;
}

export function AskPhotos({ ask, width, maxHeight }: AskPhotosProps) {
  const openPhotos = useOpenPhotos();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const photoUrls = ask.photoBUrl ? [ask.photoAUrl, ask.photoBUrl] : [ask.photoAUrl];
  const availableHeight =
    window.height - insets.top - insets.bottom - getReservedHeight(window.fontScale);
  const { isStacked, photoHeight } = computePhotoLayout({
    photoCount: photoUrls.length,
    aspectRatio: ask.photoAspectRatio,
    width: width ?? window.width - 4 * spacing.md,
    maxHeight: maxHeight ?? Math.max(minAvailableHeight, availableHeight),
    gap: spacing.sm,
  });

  return (
    <Column gap="sm" style={!isStacked && layoutStyles.row}>
      {photoUrls.map((photoUrl, index) => {
        const badge = getPhotoBadge(index, photoUrls.length);
        return (
          <Touchable
            key={index}
            label={badge ? `Open photo ${badge}` : 'Open photo'}
            onPress={() => openPhotos(photoUrls, index)}
            style={!isStacked && layoutStyles.fill}
          >
            <ServerPhoto
              photoUrl={photoUrl}
              badge={badge}
              isHighlighted={(ask.decision ?? ask.myVote?.choice) === sides[index]}
              style={{ height: photoHeight }}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}
