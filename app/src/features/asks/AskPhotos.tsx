import type { Ask } from '@pov/contract';
import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles, Row } from '../../ui/layout';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getPhotoBadge } from '../photos/getPhotoBadge';
import { ServerPhoto, useOpenPhotos } from '../photos/ServerPhoto';

const sides = ['a', 'b'] as const;
/** What a feed's bars, a card's header and its vote buttons need, so that they fit with the photo. */
const reservedHeight = 350;
const minHeight = 200;

/** `height` defaults to what fills a card's width. */
export function AskPhotos({ ask, height }: { ask: Ask; height?: number }) {
  const openPhotos = useOpenPhotos();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const photoUrls = ask.photoBUrl ? [ask.photoAUrl, ask.photoBUrl] : [ask.photoAUrl];
  const photoWidth = (window.width - 4 * spacing.md + spacing.sm) / photoUrls.length - spacing.sm;
  const fittedHeight = clamp(
    photoWidth / ask.photoAspectRatio,
    minHeight,
    Math.max(minHeight, window.height - insets.top - insets.bottom - reservedHeight),
  );

  return (
    <Row gap="sm">
      {photoUrls.map((photoUrl, index) => {
        const badge = getPhotoBadge(index, photoUrls.length);
        return (
          <Touchable
            key={index}
            label={badge ? `Open photo ${badge}` : 'Open photo'}
            onPress={() => openPhotos(photoUrls, index)}
            style={layoutStyles.fill}
          >
            <ServerPhoto
              photoUrl={photoUrl}
              badge={badge}
              isHighlighted={(ask.decision ?? ask.myVote?.choice) === sides[index]}
              style={{ height: height ?? fittedHeight }}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}
