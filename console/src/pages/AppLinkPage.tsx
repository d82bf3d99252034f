import { appLinkOrigin, linkPaths } from '@pov/contract';
import { WelcomeArt } from './WelcomeArt';

const signInText = {
  title: 'Finish signing in',
  detail:
    'Open the app to sign in. If it is on another device, type the code from the email there.',
};
const sharedLinkText = {
  title: 'This opens in the app',
  detail:
    'Asks, profiles and circles are never shown on the web. Open this link on a phone that has the app.',
};

export function isAppLinkPath(pathname: string): boolean {
  return Object.values(linkPaths).some((path) =>
    new RegExp(`^${path.replace(/:\w+/, '[^/]+')}$`).test(pathname),
  );
}

/** Makes no request about the link, so it reveals nothing and spends no sign-in code. */
export function AppLinkPage() {
  const { pathname, hash } = location;
  const { title, detail } = pathname === linkPaths.signIn ? signInText : sharedLinkText;
  return (
    <div className="stack centered message-page">
      <meta name="robots" content="noindex" />
      <WelcomeArt />
      <h1>{title}</h1>
      <p className="muted">{detail}</p>
      <a className="button primary" href={appLinkOrigin + pathname + hash}>
        Open the app
      </a>
    </div>
  );
}
