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
  /** The token of an ended session. It stays in the keychain until the server has revoked it. */
  endedToken?: string;
}

interface SessionControls extends SessionState {
  startSession: (session: Session) => Promise<void>;
  /** Ends the session on this phone, and leaves the account's stored data in place. */
  endSession: (notice?: string) => Promise<void>;
  /** `endSession` for a token that the server refused. It does nothing if that session has ended. */
  expireSession: () => Promise<void>;
}

/** Undefined until the keychain has been read. */
const sessionStateAtom = atom<SessionState | undefined>(undefined);

const [SessionContext, useSession] = createRequiredContext<SessionControls>('SessionContext');
export { useSession };

// The keychain outlives an uninstall on iOS. The account id does not, so a new install starts signed out.
const accountIdKey = 'accountId';
const expiryNotice = 'Please sign in again.';

async function readSessionState({ secretStore, storage }: Device): Promise<SessionState> {
  const [token, accountId] = await Promise.all([
    secretStore.readSecret(),
    storage.getItem(accountIdKey),
  ]);
  if (token && accountId) return { session: { token, accountId } };
  return { session: null, endedToken: token ?? undefined };
}

export async function writeSession(
  { secretStore, storage }: Pick<Device, 'secretStore' | 'storage'>,
  session: Session,
): Promise<void> {
  // The token comes first, so that a crash cannot pair this account with an ended token.
  await secretStore.writeSecret(session.token);
  await storage.setItem(accountIdKey, session.accountId);
}

function createSessionControls(
  device: Device,
  state: SessionState,
  setState: (state: SessionState) => void,
): SessionControls {
  let hasEnded = state.session === null;

  async function endSession(notice?: string): Promise<void> {
    hasEnded = true;
    await device.storage.removeItem(accountIdKey);
    setState({ session: null, notice, endedToken: state.session?.token });
  }

  return {
    ...state,
    endSession,
    async startSession(session) {
      await writeSession(device, session);
      setState({ session });
    },
    async expireSession() {
      if (!hasEnded) await endSession(expiryNotice);
    },
  };
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [state, setState] = useAtom(sessionStateAtom);

  useEffect(() => {
    readSessionState(device).then(setState, () =>
      setState({ session: null, notice: expiryNotice }),
    );
  }, [device, setState]);

  const controls = useMemo(
    () => state && createSessionControls(device, state, setState),
    [device, state, setState],
  );
  return controls && <SessionContext value={controls}>{children}</SessionContext>;
}
