import { appName, publicPages, type PublicPageName } from '@pov/contract';
import type { ComponentType } from 'react';
import { AppLinkPage, isAppLinkPath } from './AppLinkPage';
import { ChildSafetyPage } from './ChildSafetyPage';
import { DeleteAccountPage } from './DeleteAccountPage';
import { HomePage } from './HomePage';
import logoUrl from './logo.svg';
import { NotFoundPage } from './NotFoundPage';
import { OperatorName } from './operator';
import { PrivacyPage } from './PrivacyPage';
import { ReportPage } from './ReportPage';
import { SupportPage } from './SupportPage';
import { TermsPage } from './TermsPage';

const pageBodies: Record<PublicPageName, ComponentType> = {
  support: SupportPage,
  report: ReportPage,
  childSafety: ChildSafetyPage,
  privacy: PrivacyPage,
  terms: TermsPage,
  deleteAccount: DeleteAccountPage,
};
const pageNames = Object.keys(pageBodies) as PublicPageName[];

function PublicPage({ name }: { name: PublicPageName }) {
  const Body = pageBodies[name];
  const { title } = publicPages[name];
  return (
    <>
      <title>{`${title} · ${appName}`}</title>
      <h1>{title}</h1>
      <Body />
    </>
  );
}

function CurrentPage({ name }: { name: PublicPageName | undefined }) {
  if (name) return <PublicPage name={name} />;
  if (location.pathname === '/') return <HomePage />;
  return isAppLinkPath(location.pathname) ? <AppLinkPage /> : <NotFoundPage />;
}

export function Site() {
  const currentName = pageNames.find((name) => publicPages[name].path === location.pathname);
  return (
    <div className="site">
      <header>
        <a className="brand" href="/">
          <img src={logoUrl} alt="" width={32} height={32} />
          {appName}
        </a>
      </header>
      <main className="stack">
        <CurrentPage name={currentName} />
      </main>
      <footer>
        <nav aria-label="Help and policies">
          {pageNames.map((name) => (
            <a
              key={name}
              href={publicPages[name].path}
              aria-current={name === currentName ? 'page' : undefined}
            >
              {publicPages[name].title}
            </a>
          ))}
        </nav>
        <p className="caption muted">
          Run by <OperatorName />
        </p>
        <p className="caption muted">
          The city list is adapted from <a href="https://www.geonames.org">GeoNames</a>, under{' '}
          <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>.
        </p>
      </footer>
    </div>
  );
}
