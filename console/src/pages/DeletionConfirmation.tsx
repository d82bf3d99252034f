import { hasErrorCode } from '@pov/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { CircleCheck, CloudOff, Download, KeyRound, SearchX, TriangleAlert } from 'lucide-react';
import { useState } from 'react';
import { createWebClient, describeError } from '../shared/api';
import type { WebSession } from '../shared/SignInForm';
import { downloadExport } from './downloadExport';
import { ErrorText, Outcome } from './parts';

interface DeletionConfirmationProps {
  session: WebSession;
  onSignedOut: () => void;
}

export function DeletionConfirmation({
  session: { token },
  onSignedOut,
}: DeletionConfirmationProps) {
  const [api] = useState(() => createWebClient({ token }));
  // This view replaces the sign-in form, so a second tap on its button can land on any button here.
  const [isConfirmed, setIsConfirmed] = useState(false);
  const userQuery = useQuery({
    queryKey: ['getMe', token],
    queryFn: () => api.getMe(),
    refetchOnWindowFocus: false,
  });
  const download = useMutation({ mutationFn: () => downloadExport(token) });
  const deletion = useMutation({ mutationFn: () => api.deleteAccount() });
  const signOut = useMutation({ mutationFn: () => api.signOut(), onSettled: onSignedOut });

  if (deletion.isSuccess) {
    return (
      <Outcome icon={CircleCheck} title="Your account is deleted">
        <p className="muted">
          If the app is still on your phone, uninstall it to clear its drafts.
        </p>
      </Outcome>
    );
  }
  if (hasErrorCode(userQuery.error, 'not_signed_up')) {
    return (
      <Outcome icon={SearchX} title="There's no account to delete">
        <p className="muted">Nobody has signed up with that number or email.</p>
        <button className="button" onClick={() => signOut.mutate()}>
          Try another
        </button>
      </Outcome>
    );
  }
  if ([userQuery, download, deletion].some(({ error }) => hasErrorCode(error, 'signed_out'))) {
    return (
      <Outcome icon={KeyRound} title="You've been signed out">
        <button className="button primary" onClick={onSignedOut}>
          Sign in again
        </button>
      </Outcome>
    );
  }
  if (userQuery.isError) {
    return (
      <Outcome icon={CloudOff} title="Couldn't load your account">
        <p className="muted">{describeError(userQuery.error)}</p>
        <button className="button" onClick={() => void userQuery.refetch()}>
          Try again
        </button>
      </Outcome>
    );
  }
  if (userQuery.isPending) {
    return (
      <p role="status" className="card muted centered">
        Loading your account…
      </p>
    );
  }

  const { displayName, username, city } = userQuery.data;
  const error = deletion.error ?? download.error;
  const isBusy = download.isPending || deletion.isPending || signOut.isPending;
  return (
    <Outcome icon={TriangleAlert} title={`Delete @${username}?`}>
      <p className="muted">
        <bdi>{displayName}</bdi> · {city}
      </p>
      <ErrorText message={error && describeError(error)} />
      <button className="button" disabled={isBusy} onClick={() => download.mutate()}>
        <Download size={18} aria-hidden />
        {download.isPending ? 'Preparing your file…' : 'Download my data'}
      </button>
      <div className="choices">
        <label>
          <input
            type="checkbox"
            checked={isConfirmed}
            onChange={(event) => setIsConfirmed(event.target.checked)}
          />
          I understand this can't be undone
        </label>
      </div>
      <button
        className="button danger"
        disabled={isBusy || !isConfirmed}
        onClick={() => deletion.mutate()}
      >
        Delete for good
      </button>
      <button className="button plain" disabled={isBusy} onClick={() => signOut.mutate()}>
        Keep my account
      </button>
    </Outcome>
  );
}
