import type { Feature } from '../feature';
import { accountsFeature } from './accounts';
import { asksFeature } from './asks';
import { blocksFeature } from './blocks';
import { chatFeature } from './chat';
import { circlesFeature } from './circles';
import { feedFeature } from './feed';
import { friendsFeature } from './friends';
import { moderationFeature } from './moderation';
import { monitoringFeature } from './monitoring';
import { notificationsFeature } from './notifications';
import { photosFeature } from './photos';
import { pointsFeature } from './points';
import { privacyFeature } from './privacy';
import { prosFeature } from './pros';
import { systemFeature } from './system';
import { votesFeature } from './votes';

export const features: Feature[] = [
  systemFeature,
  accountsFeature,
  photosFeature,
  asksFeature,
  feedFeature,
  votesFeature,
  pointsFeature,
  prosFeature,
  friendsFeature,
  blocksFeature,
  circlesFeature,
  chatFeature,
  notificationsFeature,
  moderationFeature,
  privacyFeature,
  monitoringFeature,
];
