import { appName } from '@pov/contract';
import { moderatorContact } from '../../seed/demoPeople';
import { Phone } from './Phone';
import { SentCodes } from './SentCodes';

const phoneIds = ['1', '2'];

export function Workbench() {
  return (
    <div className="workbench">
      <aside>
        <h1>{appName}</h1>
        <p>
          Two phones run the real app against the local server. Pick a demo account for each, or
          sign up with any address. Ask on one and vote on the other.
        </p>
        <h2>Moderation</h2>
        <p>
          New photos wait for a moderator. Sign in there as <code>{moderatorContact}</code>.
        </p>
        <a className="button" href="/console" target="_blank">
          Open the console
        </a>
        <SentCodes phoneIds={phoneIds} />
      </aside>
      {phoneIds.map((phoneId) => (
        <Phone key={phoneId} phoneId={phoneId} />
      ))}
    </div>
  );
}
