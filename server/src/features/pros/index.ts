import type { Feature } from '../../feature';

export const prosFeature: Feature = {};
