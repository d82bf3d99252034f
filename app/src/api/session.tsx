import { atom, useAtom } from 'jotai';
import { useEffect, useMemo, type ReactNode } from 'react';
import type { Device } from '../device/Device';
import { useDevice } from '../device/DeviceContext';
import { createRequiredContext } from '../state/createRequiredContext';

export interface Session {
  token: string;
  accountId: string;
}

interface SessionState {
  session: Session | null;
  /** Why the last session ended, for the sign-in screen. */
  notice?: string;
}

interface SessionControls extends SessionState {
  startSession: (session: Session) => Promise<void>;
  /** Forgets the token and leaves the account's stored data in place. */
  endSession: (notice?: string) => Promise<void>;
}

/** Undefined until the keychain has been read. */
const sessionStateAtom = atom<SessionState | undefined>(undefined);

const [SessionContext, useSession] = createRequiredContext<SessionControls>('SessionContext');
export { useSession };

// The keychain outlives an uninstall on iOS. The account id does not, so a new install starts signed out.
const accountIdKey = 'accountId';

async function readSession({ secretStore, storage }: Device): Promise<Session | null> {
  const [token, accountId] = await Promise.all([
    secretStore.readSecret(),
    storage.getItem(accountIdKey),
  ]);
  return token && accountId ? { token, accountId } : null;
}

export async function writeSession(
  { secretStore, storage }: Pick<Device, 'secretStore' | 'storage'>,
  session: Session,
): Promise<void> {
  await storage.setItem(accountIdKey, session.accountId);
  await secretStore.writeSecret(session.token);
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [state, setState] = useAtom(sessionStateAtom);

  useEffect(() => {
    readSession(device).then(
      (session) => setState({ session }),
      () => setState({ session: null, notice: 'Please sign in again.' }),
    );
  }, [device, setState]);

  const controls = useMemo<SessionControls | undefined>(
    () =>
      state && {
        ...state,
        async startSession(session) {
          await writeSession(device, session);
          setState({ session });
        },
        async endSession(notice) {
          // A late response to an earlier session must not end the current one.
          if ((await device.secretStore.readSecret()) !== state.session?.token) return;
          await device.secretStore.deleteSecret();
          setState({ session: null, notice });
        },
      },
    [device, state, setState],
  );

  return controls && <SessionContext value={controls}>{children}</SessionContext>;
}
