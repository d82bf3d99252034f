import { clamp } from 'es-toolkit';
import type { PreparedPhoto } from './preparePhoto';
import type { Size } from './skiaCanvas';

export interface Point {
  x: number;
  y: number;
}

/** A circle, in the pixels of the prepared photo. */
export interface BlurSpot extends Point {
  radius: number;
}

export interface EditablePhoto extends PreparedPhoto {
  /** Minted on the phone. It is not the id that the server gives the upload. */
  id: string;
  spots: BlurSpot[];
}

/** Radii as fractions of the photo's longer edge. */
const radiusFractions = { min: 0.03, initial: 0.1, max: 0.5 };

function getLongerEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

export function createSpot(photo: Size, center: Point): BlurSpot {
  return { ...center, radius: radiusFractions.initial * getLongerEdge(photo) };
}

export function resizeSpot(photo: Size, spot: BlurSpot, factor: number): BlurSpot {
  const edge = getLongerEdge(photo);
  const { min, max } = radiusFractions;
  return { ...spot, radius: clamp(spot.radius * factor, min * edge, max * edge) };
}

export function moveSpot(photo: Size, spot: BlurSpot, offset: Point): BlurSpot {
  return {
    ...spot,
    x: clamp(spot.x + offset.x, 0, photo.width),
    y: clamp(spot.y + offset.y, 0, photo.height),
  };
}

/** The index of the newest spot that covers `point`, or -1. */
export function findSpotIndex(spots: BlurSpot[], point: Point): number {
  return spots
    .map(({ x, y, radius }) => Math.hypot(x - point.x, y - point.y) <= radius)
    .lastIndexOf(true);
}

export function isInsidePhoto({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Where `resizeMode="contain"` draws `photo` in `frame`. `scale` is points per photo pixel. */
export function computeLetterbox(photo: Size, frame: Size) {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return {
    scale,
    left: (frame.width - photo.width * scale) / 2,
    top: (frame.height - photo.height * scale) / 2,
  };
}

/** "top centre, 27% of the photo's width". */
export function describeSpot(photo: Size, { x, y, radius }: BlurSpot): string {
  const row = ['top', 'middle'][Math.floor((3 * y) / photo.height)] ?? 'bottom';
  const column = ['left', 'centre'][Math.floor((3 * x) / photo.width)] ?? 'right';
  const percent = Math.min(100, Math.round((200 * radius) / photo.width));
  return `${row} ${column}, ${percent}% of the photo's width`;
}
