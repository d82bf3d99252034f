import { appName } from '@pov/contract';
import { SearchX } from 'lucide-react';
import { WelcomeArt } from './WelcomeArt';

export function NotFoundPage() {
  return (
    <div className="stack centered message-page">
      <title>{`Page not found · ${appName}`}</title>
      <WelcomeArt badgeIcon={SearchX} />
      <h1>Page not found</h1>
      <p className="muted">There's nothing at this address. Check that the link is complete.</p>
      <a className="button primary" href="/">
        Go to the home page
      </a>
    </div>
  );
}
