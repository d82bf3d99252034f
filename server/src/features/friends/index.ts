import type { Feature } from '../../feature';

export const friendsFeature: Feature = {};
