export const appName = 'Should I?';

/** `shouldi://open/asks/<id>` opens the same screen as `<public address>/asks/<id>`. */
export const appLinkOrigin = 'shouldi://open';

/** Paths that open a screen of the app. Shared links, mail and notifications all use them. */
export const linkPaths = {
  /** The credentials follow in the fragment (`#contact=…&code=…`), which no server receives. */
  signIn: '/sign-in',
  ask: '/asks/:askId',
  user: '/users/:username',
  friends: '/friends',
  circles: '/circles',
  circle: '/circles/:circleId',
  circlePolls: '/circle-polls/:circleId',
  circleCart: '/circle-cart/:circleId',
  proRequests: '/pro-requests',
  notifications: '/notifications',
} as const;

export type LinkName = keyof typeof linkPaths;

export function buildLinkPath(name: LinkName, parameter = ''): string {
  return linkPaths[name].replace(/:\w+/, encodeURIComponent(parameter));
}
