import type { Feature } from '../../feature';

export const circlesFeature: Feature = {};
