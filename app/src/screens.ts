import { accountScreens } from './features/accounts/screens';
import { askScreens } from './features/asks/screens';
import { blockScreens } from './features/blocks/screens';
import { circleScreens } from './features/circles/screens';
import { FeedScreen } from './features/feed/FeedScreen';
import { friendScreens } from './features/friends/screens';
import { notificationScreens } from './features/notifications/screens';
import { outboxScreens } from './features/outbox/screens';
import { photoScreens } from './features/photos/screens';
import { pointScreens } from './features/points/screens';
import { privacyScreens } from './features/privacy/screens';
import { proScreens } from './features/pros/screens';
import type { Screens } from './navigation/routes';

export const screens = {
  feed: FeedScreen,
  ...accountScreens,
  ...askScreens,
  ...blockScreens,
  ...circleScreens,
  ...friendScreens,
  ...notificationScreens,
  ...outboxScreens,
  ...photoScreens,
  ...pointScreens,
  ...privacyScreens,
  ...proScreens,
} as unknown as Screens;
