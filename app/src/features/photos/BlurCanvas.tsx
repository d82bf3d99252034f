import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { createStyles, overlayColors } from '../../ui/theme';
import {
  computeLetterbox,
  createSpot,
  findSpotIndex,
  isInsidePhoto,
  moveSpot,
  type BlurSpot,
  type EditablePhoto,
  type Point,
} from './blurSpots';
import { PhotoFrame } from './PhotoFrame';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { useBlurPreview } from './useBlurPreview';

/** A touch that travels further than this many points is a drag. */
const tapTolerance = 10;

interface Gesture {
  /** Where the touch began, in photo pixels. */
  photoPoint: Point;
  pagePoint: Point;
  /** How far the touch has travelled, in points. */
  offset: Point;
  /** The spot under the touch, or -1. */
  spotIndex: number;
}

interface BlurCanvasProps {
  photo: EditablePhoto;
  /** "A" or "B". */
  badge?: string;
  selectedIndex?: number;
  /** Off inside a scroll view, where a drag scrolls. */
  allowsDragging?: boolean;
  onChange: (spots: BlurSpot[], changedIndex: number) => void;
  onSpotPress: (index: number) => void;
}

/** The photo with its blur applied. A tap adds a spot. */
export function BlurCanvas(props: BlurCanvasProps) {
  const { photo, badge, selectedIndex, allowsDragging, onChange, onSpotPress } = props;
  const styles = useStyles();
  const preview = useBlurPreview(photo);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [gesture, setGesture] = useState<Gesture | null>(null);
  const { scale, left, top } = computeLetterbox(photo, frame);

  const isDrag = gesture !== null && Math.hypot(gesture.offset.x, gesture.offset.y) > tapTolerance;
  const draggedIndex = isDrag && allowsDragging ? gesture.spotIndex : -1;
  const spots = photo.spots.map((spot, index) =>
    gesture && index === draggedIndex
      ? moveSpot(photo, spot, { x: gesture.offset.x / scale, y: gesture.offset.y / scale })
      : spot,
  );

  function startGesture({ nativeEvent: touch }: GestureResponderEvent): void {
    const photoPoint = { x: (touch.locationX - left) / scale, y: (touch.locationY - top) / scale };
    setGesture({
      photoPoint,
      pagePoint: { x: touch.pageX, y: touch.pageY },
      offset: { x: 0, y: 0 },
      spotIndex: findSpotIndex(spots, photoPoint),
    });
  }

  function updateGesture({ nativeEvent: touch }: GestureResponderEvent): void {
    if (!gesture) return;
    const { x, y } = gesture.pagePoint;
    setGesture({ ...gesture, offset: { x: touch.pageX - x, y: touch.pageY - y } });
  }

  function finishGesture(): void {
    setGesture(null);
    if (draggedIndex >= 0) onChange(spots, draggedIndex);
    if (!gesture || isDrag) return;
    if (gesture.spotIndex >= 0) onSpotPress(gesture.spotIndex);
    else if (isInsidePhoto(photo, gesture.photoPoint))
      onChange([...spots, createSpot(photo, gesture.photoPoint)], spots.length);
  }

  return (
    // A blurred backdrop would look like part of the blur.
    <PhotoFrame hidesBackdrop uri={preview.uri} badge={badge} style={layoutStyles.fill}>
      {preview.isError && <PhotoPlaceholder message="Couldn't blur this photo" />}
      {spots.map(({ x, y, radius }, index) => (
        <View
          key={index}
          testID="blur-outline"
          style={[
            styles.outline,
            index === selectedIndex && styles.selectedOutline,
            {
              left: left + (x - radius) * scale,
              top: top + (y - radius) * scale,
              width: 2 * radius * scale,
              height: 2 * radius * scale,
              borderRadius: radius * scale,
            },
          ]}
        />
      ))}
      {/* Has no children, so a touch's location is always relative to the frame. */}
      <View
        accessible
        role="img"
        aria-label={badge ? `Your photo ${badge}` : 'Your photo'}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => !allowsDragging}
        onResponderGrant={startGesture}
        onResponderMove={updateGesture}
        onResponderRelease={finishGesture}
        onResponderTerminate={() => setGesture(null)}
      />
    </PhotoFrame>
  );
}

const useStyles = createStyles((colors) => ({
  outline: { position: 'absolute', borderWidth: 2, borderColor: overlayColors.text },
  selectedOutline: { borderWidth: 3, borderColor: colors.accent },
}));
