import type { Output } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { describeError, signedOutApi } from './api';
import { TextField } from './TextField';

export type WebSession = Output<'verifySignInCode'>;

interface SignInFormProps {
  /** If this rejects, its error shows beside the code. */
  onSignedIn: (session: WebSession) => unknown;
}

interface CodeFormProps extends SignInFormProps {
  contact: string;
  onBack: () => void;
}

function CodeForm({ contact, onSignedIn, onBack }: CodeFormProps) {
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async () =>
      onSignedIn(await signedOutApi.verifySignInCode({ id: createUuid(), contact, code })),
  });
  return (
    <form className="stack" action={() => verification.mutate()}>
      <p className="muted">We sent a code to {contact}.</p>
      <TextField
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        error={verification.error && describeError(verification.error)}
        onChange={(event) => setCode(event.target.value)}
      />
      <button className="button primary" disabled={verification.isPending}>
        Sign in
      </button>
      <button type="button" className="button plain" onClick={onBack}>
        Get a new code
      </button>
    </form>
  );
}

/** Asks for a contact, then for its code. Needs a `QueryClientProvider`. */
export function SignInForm({ onSignedIn }: SignInFormProps) {
  const [contact, setContact] = useState('');
  const codeRequest = useMutation({
    mutationFn: () => signedOutApi.requestSignInCode({ id: createUuid(), contact }),
  });

  if (codeRequest.isSuccess) {
    return <CodeForm contact={contact} onSignedIn={onSignedIn} onBack={codeRequest.reset} />;
  }
  return (
    <form className="stack" action={() => codeRequest.mutate()}>
      <TextField
        label="Phone number or email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        value={contact}
        error={codeRequest.error && describeError(codeRequest.error)}
        onChange={(event) => setContact(event.target.value)}
      />
      <button className="button primary" disabled={codeRequest.isPending}>
        Send me a code
      </button>
    </form>
  );
}
