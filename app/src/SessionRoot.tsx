import { Provider as AtomProvider } from 'jotai';
import { AccountDataProvider } from './AccountDataProvider';
import { AccountRoot } from './AccountRoot';
import { ApiProvider } from './api/ApiProvider';
import { LiveProvider } from './api/live';
import { useSession } from './api/session';
import { SignInFlow } from './features/accounts/SignInFlow';
import { CrashBoundary } from './features/monitoring/CrashBoundary';
import { ToastEffects } from './ui/Toast';

/** Each session gets atoms and a cache of its own, so nothing carries over to the next account. */
export function SessionRoot({ serverUrl }: { serverUrl: string }) {
  const { session } = useSession();
  return (
    <AtomProvider key={session?.token}>
      <ApiProvider serverUrl={serverUrl}>
        <CrashBoundary>
          {session ? (
            <AccountDataProvider accountId={session.accountId}>
              <LiveProvider session={session}>
                <AccountRoot />
              </LiveProvider>
            </AccountDataProvider>
          ) : (
            <SignInFlow />
          )}
        </CrashBoundary>
        <ToastEffects />
      </ApiProvider>
    </AtomProvider>
  );
}
