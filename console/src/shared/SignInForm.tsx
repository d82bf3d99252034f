import { describeSignInError, type Output } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { signedOutApi } from './api';
import { TextField } from './TextField';

export type WebSession = Output<'verifySignInCode'>;

interface SignInFormProps {
  /** If this rejects, the code is spent, so the form starts over and shows the error. */
  onSignedIn: (session: WebSession) => unknown;
}

interface CodeFormProps {
  contact: string;
  onVerified: (session: WebSession) => Promise<unknown>;
  onBack: () => void;
}

function CodeForm({ contact, onVerified, onBack }: CodeFormProps) {
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async () =>
      onVerified(await signedOutApi.verifySignInCode({ id: createUuid(), contact, code })),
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
        error={describeSignInError(verification.error)}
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
  const completion = useMutation({
    mutationFn: async (session: WebSession) => await onSignedIn(session),
    onError: codeRequest.reset,
  });
  const error = codeRequest.error ?? completion.error;

  function requestCode(): void {
    completion.reset();
    codeRequest.mutate();
  }

  if (codeRequest.isSuccess) {
    return (
      <CodeForm contact={contact} onVerified={completion.mutateAsync} onBack={codeRequest.reset} />
    );
  }
  return (
    <form className="stack" action={requestCode}>
      <TextField
        label="Phone number or email"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        value={contact}
        error={describeSignInError(error)}
        onChange={(event) => setContact(event.target.value)}
      />
      <button className="button primary" disabled={codeRequest.isPending}>
        Send me a code
      </button>
    </form>
  );
}
