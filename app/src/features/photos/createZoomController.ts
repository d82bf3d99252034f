import { meanBy } from 'es-toolkit';
import { Animated, PanResponder, type NativeTouchEvent } from 'react-native';
import { animateValue } from '../../ui/motion';
import type { Point } from './blurSpots';
import type { Size } from './skiaCanvas';
import { applyZoomStep, noZoom } from './zoom';

const doubleTapScale = 2.5;
const doubleTapIntervalMs = 300;
const tapTolerance = 10;
const minSwipeDistance = 60;

interface TouchGeometry {
  count: number;
  center: Point;
  /** The touches' mean distance from `center`. */
  spread: number;
}

interface ZoomCallbacks {
  onZoomChange: (isZoomed: boolean) => void;
  /** A horizontal swipe on a photo that is not zoomed. */
  onSwipe: () => void;
}

function measureTouches(touches: NativeTouchEvent[], frame: Size): TouchGeometry {
  const points = touches.map(({ pageX, pageY }) => ({
    x: pageX - frame.width / 2,
    y: pageY - frame.height / 2,
  }));
  const center = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  const spread = meanBy(points, ({ x, y }) => Math.hypot(x - center.x, y - center.y));
  return { count: points.length, center, spread };
}

/** Pinch, pan, double tap and swipe for a view that fills the window, whose size is `frame`. */
export function createZoomController(frame: Size, { onZoomChange, onSwipe }: ZoomCallbacks) {
  const values = {
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    scale: new Animated.Value(1),
  };
  const valueNames = ['x', 'y', 'scale'] as const;
  let zoom = noZoom;
  let geometry: TouchGeometry = { count: 0, center: noZoom, spread: 0 };
  let hasPinched = false;
  let lastTapTimeMs = 0;

  function toggleZoom(center: Point = noZoom): void {
    const step = { factor: doubleTapScale, from: center, to: center };
    zoom = zoom.scale > 1 ? noZoom : applyZoomStep(noZoom, step, frame);
    for (const name of valueNames) void animateValue(values[name], zoom[name]);
    onZoomChange(zoom.scale > 1);
  }

  function handleTouchMove(touches: NativeTouchEvent[]): void {
    const previous = geometry;
    geometry = measureTouches(touches, frame);
    hasPinched ||= geometry.count > 1;
    // The centre jumps when a touch starts or ends.
    if (geometry.count !== previous.count) return;
    const factor = previous.spread > 0 ? geometry.spread / previous.spread : 1;
    zoom = applyZoomStep(zoom, { factor, from: previous.center, to: geometry.center }, frame);
    for (const name of valueNames) values[name].setValue(zoom[name]);
  }

  function handleTap(): void {
    const isDoubleTap = Date.now() - lastTapTimeMs < doubleTapIntervalMs;
    lastTapTimeMs = isDoubleTap ? 0 : Date.now();
    if (isDoubleTap) toggleZoom(geometry.center);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => zoom.scale === 1,
    onPanResponderGrant({ nativeEvent }) {
      geometry = measureTouches(nativeEvent.touches, frame);
      hasPinched = false;
    },
    onPanResponderMove: ({ nativeEvent }) => handleTouchMove(nativeEvent.touches),
    onPanResponderRelease(_, { dx, dy }) {
      if (hasPinched) onZoomChange(zoom.scale > 1);
      else if (Math.hypot(dx, dy) < tapTolerance) handleTap();
      else if (zoom.scale === 1 && Math.abs(dx) > minSwipeDistance) onSwipe();
    },
  });

  const transform = [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }];
  return { panHandlers, transform, toggleZoom };
}
