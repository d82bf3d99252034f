import { clamp } from 'es-toolkit';
import type { Point } from './blurSpots';
import type { Size } from './skiaCanvas';

/** `x` and `y` are the translation. All points are relative to the frame's centre. */
interface Zoom extends Point {
  scale: number;
}

export const noZoom: Zoom = { x: 0, y: 0, scale: 1 };
const maxScale = 5;

interface ZoomStep {
  factor: number;
  from: Point;
  to: Point;
}

/** Scales by `factor` and moves what was under `from` to `to`, with the frame always covered. */
export function applyZoomStep(zoom: Zoom, { factor, from, to }: ZoomStep, frame: Size): Zoom {
  const scale = clamp(zoom.scale * factor, 1, maxScale);
  const ratio = scale / zoom.scale;
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(to.x - (from.x - zoom.x) * ratio, -maxX, maxX),
    y: clamp(to.y - (from.y - zoom.y) * ratio, -maxY, maxY),
  };
}
