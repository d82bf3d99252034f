import { appLinkOrigin, limits, linkPaths } from '@pov/contract';
import { Handbag, Heart, Shirt } from 'lucide-react';

function getPageText(pathname: string): { title: string; detail: string } {
  switch (pathname) {
    case '/':
      return {
        title: 'Ask before you buy',
        detail: `Post a photo of an item or outfit, and get votes from friends or everyone. Free, with no ads, for ages ${limits.minimumAge} and over.`,
      };
    case linkPaths.signIn:
      return {
        title: 'Finish signing in',
        detail:
          'Open the app to sign in. If it is on another device, type the code from the email there.',
      };
    default:
      return {
        title: 'This opens in the app',
        detail:
          'Asks, profiles and circles are never shown on the web. Open this link on a phone that has the app.',
      };
  }
}

/** Makes no request about the link, so it reveals nothing and spends no sign-in code. */
export function AppLinkPage() {
  const { pathname, hash } = location;
  const { title, detail } = getPageText(pathname);
  return (
    <div className="stack centered app-link">
      {pathname !== '/' && <meta name="robots" content="noindex" />}
      <div className="welcome-art" aria-hidden>
        <span className="left-card">
          <Shirt size={56} />
        </span>
        <span className="right-card">
          <Handbag size={56} />
        </span>
        <span className="vote">
          <Heart size={24} />
        </span>
      </div>
      <h1>{title}</h1>
      <p className="muted">{detail}</p>
      <a className="button primary" href={appLinkOrigin + pathname + hash}>
        Open the app
      </a>
    </div>
  );
}
