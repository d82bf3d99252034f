import { memo, type ComponentType } from 'react';
import type { Route, Screens } from './routes';

/** Memoized, so that opening a screen or a tab does not re-render those that it covers. */
export const RouteScreen = memo(function RouteScreen({
  screens,
  ...route
}: Route & { screens: Screens }) {
  const Screen = screens[route.name] as ComponentType<Route>;
  return <Screen {...route} />;
});
