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
        <p>Two phones run the real app against the local server. The first starts as Sam.</p>
        <h2>Try it</h2>
        <ol className="steps">
          <li>Vote on a card to see how everyone else voted.</li>
          <li>Sign the second phone in as Maya, or sign up with any address.</li>
          <li>Tap the plus on one phone and post a photo.</li>
          <li>
            Approve it in the console, as <code>{moderatorContact}</code>.
          </li>
          <li>Vote on the other phone and watch the count move.</li>
        </ol>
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
