import { deletionEffects } from '@pov/contract';
import { Info, KeyRound } from 'lucide-react';
import { useState } from 'react';
import { SignInForm, type WebSession } from '../shared/SignInForm';
import { DeletionConfirmation } from './DeletionConfirmation';
import { DefinitionList, Section } from './parts';

/** The session lives in memory alone, since this page may be open on a borrowed computer. */
export function DeleteAccountPage() {
  const [session, setSession] = useState<WebSession | null>(null);
  return (
    <>
      {session ? (
        <DeletionConfirmation session={session} onSignedOut={() => setSession(null)} />
      ) : (
        <>
          <p className="lead">
            You don't need the app for this. You can download your data before you confirm.
          </p>
          <Section icon={KeyRound} title="Show us it's you">
            <SignInForm onSignedIn={setSession} />
          </Section>
        </>
      )}
      <Section icon={Info} title="What deleting does">
        <DefinitionList entries={deletionEffects} />
      </Section>
    </>
  );
}
