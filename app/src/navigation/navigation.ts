import { isEqual } from 'es-toolkit';
import { atom, useSetAtom } from 'jotai';
import { createContext, useContext, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { tabNames, type Route, type TabName } from './routes';

export const activeTabAtom = atom<TabName>('feed');
/** The screens above the tabs, topmost last. */
export const stackAtom = atom<Route[]>([]);
/** Counts taps on the tab that is already open, which ask it to refresh. */
export const tabReselectionCountAtom = atom(0);

const openScreenAtom = atom(null, (get, set, route: Route) => {
  Keyboard.dismiss();
  const tabName = tabNames.find((name) => name === route.name);
  const stack = get(stackAtom);
  if (tabName) {
    set(activeTabAtom, tabName);
    set(stackAtom, []);
  } else if (!isEqual(stack.at(-1), route)) {
    set(stackAtom, [...stack, route]);
  }
});

const goBackAtom = atom(null, (get, set) => {
  Keyboard.dismiss();
  set(stackAtom, get(stackAtom).slice(0, -1));
});

export function useNavigation() {
  const openScreen = useSetAtom(openScreenAtom);
  const goBack = useSetAtom(goBackAtom);
  return useMemo(
    () => ({
      openScreen,
      goBack,
      replaceScreen: (route: Route) => {
        goBack();
        openScreen(route);
      },
    }),
    [openScreen, goBack],
  );
}

export const FocusContext = createContext(true);

/** False while another screen or tab covers this one. */
export function useIsFocused(): boolean {
  return useContext(FocusContext);
}
