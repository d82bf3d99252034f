import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { Animated, Image, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigation } from '../../navigation/navigation';
import type { RouteParams } from '../../navigation/routes';
import { ScreenToast } from '../../navigation/Screen';
import { layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { overlayColors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useScreenReaderFocus } from '../../ui/useScreenReaderFocus';
import { getPhotoBadge } from './getPhotoBadge';
import { OverlayButton } from './OverlayLabel';
import { useCachedPhoto } from './useCachedPhoto';
import { createZoomController } from './createZoomController';

interface FullPhotoProps {
  photoUrl: string;
  badge: string | undefined;
  isShown: boolean;
  /** Takes the screen reader's focus when the viewer opens, since the viewer has no title. */
  isInitial: boolean;
}

/** The card's copy shows at once, and offline. The full size is drawn over it when it arrives. */
function FullPhoto({ photoUrl, badge, isShown, isInitial }: FullPhotoProps) {
  const photoRef = useScreenReaderFocus<View>(isInitial);
  const copies = [useCachedPhoto(photoUrl, 'card'), useCachedPhoto(photoUrl, 'full')];
  const hasFailed = copies.every(({ isError }) => isError);
  return (
    <View
      ref={photoRef}
      accessible
      role="img"
      aria-label={badge ? `Photo ${badge}` : 'Photo'}
      aria-hidden={!isShown}
      style={[styles.photo, !isShown && styles.hidden]}
    >
      {copies.map(
        ({ uri }, index) =>
          uri !== undefined && (
            <Image
              key={index}
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
      {hasFailed && <Text style={styles.text}>Photo not loaded</Text>}
    </View>
  );
}

/** A and B share one zoom, so that the same detail can be compared. */
export function PhotoViewerScreen({ uris, initialIndex }: RouteParams['photoViewer']) {
  const { goBack } = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [shownIndex, setShownIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photoCount = uris.length;
  const { panHandlers, transform, toggleZoom } = useMemo(
    () =>
      createZoomController(
        { width, height },
        {
          onZoomChange: setIsZoomed,
          onSwipe: () => setShownIndex((index) => (index + 1) % photoCount),
        },
      ),
    [width, height, photoCount],
  );
  const badges = uris.map((_, index) => getPhotoBadge(index, photoCount));

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={layoutStyles.fill} {...panHandlers}>
        <Animated.View style={[layoutStyles.fill, { transform }]}>
          {uris.map((uri, index) => (
            <FullPhoto
              key={index}
              photoUrl={uri}
              badge={badges[index]}
              isShown={index === shownIndex}
              isInitial={index === initialIndex}
            />
          ))}
        </Animated.View>
      </View>
      <View style={[styles.topBar, { top: insets.top + spacing.xs }]}>
        <Row style={styles.topButtons}>
          <OverlayButton icon={X} label="Close" onPress={goBack} />
          <OverlayButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => toggleZoom()}
          />
        </Row>
        <ScreenToast />
      </View>
      {photoCount > 1 && (
        <Row role="tablist" style={[styles.switcher, { bottom: insets.bottom + spacing.xl }]}>
          {badges.map((badge, index) => (
            <Touchable
              key={badge}
              role="tab"
              label={`Show photo ${badge}`}
              aria-selected={index === shownIndex}
              onPress={() => setShownIndex(index)}
              style={[styles.tab, index === shownIndex && styles.selectedTab]}
            >
              <Text
                variant="strong"
                style={index === shownIndex ? styles.selectedText : styles.text}
              >
                {badge}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: overlayColors.viewer },
  photo: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
  topBar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  topButtons: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  switcher: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.label,
  },
  tab: { width: 72, alignItems: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: overlayColors.text },
  text: { color: overlayColors.text },
  selectedText: { color: overlayColors.viewer },
});
