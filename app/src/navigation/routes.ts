import type { ComponentType } from 'react';

/** Each screen's name and its props. */
export interface RouteParams {
  feed: object;
  circles: object;
  notifications: object;
  profile: object;

  newAsk: { circleId?: string };
  ask: { askId: string };
  /** One address, or those of A and B. */
  photoViewer: { uris: string[]; initialIndex: number };
  blurEditor: { photoIndex: number };
  outbox: object;
  ownAsks: object;
  votedAsks: object;
  pointHistory: object;
  proPicker: { askId: string };
  proRequests: object;
  proAnswer: { askId: string };

  friends: object;
  contactMatching: object;
  user: { username: string };
  newCircle: object;
  circle: { circleId: string };
  circleSettings: { circleId: string };
  circleInvite: { circleId: string };
  circlePolls: { circleId: string };
  circleCart: { circleId: string };
  newPoll: { circleId: string };
  newCartItem: { circleId: string };
  cartComparison: { circleId: string; itemIds: string[] };

  settings: object;
  editProfile: object;
  quietHours: object;
  blockedUsers: object;
  privacy: object;
  deleteAccount: object;
}

type RouteName = keyof RouteParams;
export type Route = { [Name in RouteName]: { name: Name } & RouteParams[Name] }[RouteName];
export type Screens = { [Name in RouteName]: ComponentType<RouteParams[Name]> };

/** The screens of the tab bar. All others open on top of them. */
export const tabNames = ['feed', 'circles', 'notifications', 'profile'] as const;
export type TabName = (typeof tabNames)[number];
