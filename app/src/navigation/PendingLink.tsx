import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '../device/DeviceContext';
import { createRequiredContext } from '../state/createRequiredContext';
import { useSheet } from '../ui/Sheet';
import { useNavigation } from './navigation';
import { parseLink, type AppLink, type SignInLink } from './parseLink';
import type { Route } from './routes';

interface PendingLinks {
  route: Route | null;
  signInLink: SignInLink | null;
  clearLinks: () => void;
}

const [PendingLinkContext, usePendingLinks] =
  createRequiredContext<PendingLinks>('PendingLinkContext');

/** Keeps the links that opened the app until the user is signed in. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { links } = useDevice();
  const [route, setRoute] = useState<Route | null>(null);
  const [signInLink, setSignInLink] = useState<SignInLink | null>(null);

  useEffect(() => {
    function keepLink(link: AppLink | null): void {
      if (link?.name === 'signIn') setSignInLink(link);
      else if (link) setRoute(link);
    }
    void links.getInitialUrl().then((url) => keepLink(parseLink(url ?? '')));
    return links.addUrlListener((url) => keepLink(parseLink(url)));
  }, [links]);

  const value = useMemo(() => {
    function clearLinks(): void {
      setRoute(null);
      setSignInLink(null);
    }
    return { route, signInLink, clearLinks };
  }, [route, signInLink]);
  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}

export function useSignInLink(): SignInLink | null {
  return usePendingLinks().signInLink;
}

/** For a signed-in user: opens each link's screen, and drops sign-in links. */
export function useOpenPendingLink(): void {
  const { route, clearLinks } = usePendingLinks();
  const { openScreen } = useNavigation();
  const { closeSheet } = useSheet();
  useEffect(() => {
    if (route) {
      closeSheet();
      openScreen(route);
    }
    clearLinks();
  }, [route, closeSheet, openScreen, clearLinks]);
}
