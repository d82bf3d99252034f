import type { Feature } from '../../feature';
import { createPhotoJobs } from './jobs';
import { createPhotoRoutes } from './routes';

export const photosFeature: Feature = {
  createRoutes: createPhotoRoutes,
  createJobs: createPhotoJobs,
};
