import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createWebClient } from '../shared/api';
import { SignInForm, type WebSession } from '../shared/SignInForm';
import { Shell } from './Shell';
import { Brand } from './ui/Brand';

/** In session storage, so that closing the tab on a shared computer leaves no token behind. */
const tokenKey = 'moderatorToken';

export function ConsoleApp() {
  const queryClient = useQueryClient();
  const [token, setToken] = useState(() => sessionStorage.getItem(tokenKey));
  const [signOutMessage, setSignOutMessage] = useState<string>();

  async function startSession(session: WebSession): Promise<void> {
    const api = createWebClient({ token: session.token });
    try {
      await api.getModerationQueue({ limit: 1 });
    } catch (error) {
      await api.signOut();
      throw error;
    }
    sessionStorage.setItem(tokenKey, session.token);
    setToken(session.token);
  }

  function endSession(message?: string): void {
    sessionStorage.removeItem(tokenKey);
    queryClient.clear();
    setToken(null);
    setSignOutMessage(message);
  }

  if (token) return <Shell token={token} onSessionEnded={endSession} />;
  return (
    <main className="sign-in card stack">
      <Brand />
      <h1>Moderation</h1>
      {signOutMessage && <p role="alert">{signOutMessage}</p>}
      <SignInForm onSignedIn={startSession} />
    </main>
  );
}
