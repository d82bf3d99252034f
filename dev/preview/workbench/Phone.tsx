import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { demoPeople } from '../../seed/demoPeople';
import { sendLinkToPhone } from '../device/links';
import { ConditionControls } from './ConditionControls';
import { signInPhone } from './signInPhone';

function promptForLink(phoneId: string): void {
  const url = /\S+:\/\/\S+/.exec(prompt('Paste a shared link:') ?? '')?.[0];
  if (url) sendLinkToPhone(phoneId, url);
}

export function Phone({ phoneId }: { phoneId: string }) {
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = () => setLaunchCount((count) => count + 1);
  const signIn = useMutation({
    mutationFn: (contact: string) => signInPhone(phoneId, contact),
    onSuccess: restartApp,
  });

  return (
    <section className="phone" aria-label={`Phone ${phoneId}`}>
      <div className="controls">
        <select
          aria-label={`Demo account on phone ${phoneId}`}
          value=""
          onChange={({ target }) => signIn.mutate(target.value)}
        >
          <option value="" disabled>
            Sign in as…
          </option>
          {Object.values(demoPeople).map(({ contact, displayName, description }) => (
            <option key={contact} value={contact}>
              {displayName}, {description}
            </option>
          ))}
        </select>
        <button onClick={() => promptForLink(phoneId)}>Open link</button>
        <button onClick={restartApp}>Restart</button>
      </div>
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
      <iframe key={launchCount} title={`Phone ${phoneId}`} src={`/phone?id=${phoneId}`} />
      <ConditionControls phoneId={phoneId} />
    </section>
  );
}
