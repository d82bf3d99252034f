import { appName, limits } from '@pov/contract';
import { Camera, CircleCheck, Heart, ShieldCheck } from 'lucide-react';
import { PageLink, Section } from './parts';
import { WelcomeArt } from './WelcomeArt';

export function HomePage() {
  return (
    <>
      <div className="stack centered hero">
        <WelcomeArt />
        <h1>Ask before you buy</h1>
        <p className="muted">
          {appName} is a phone app for a second opinion on an outfit or an item. It's free, with no
          ads, for ages {limits.minimumAge} and over.
        </p>
      </div>
      <div className="steps">
        <Section icon={Camera} title="Snap it">
          <p className="muted">Post one photo, or two for an A or B, and pick who votes.</p>
        </Section>
        <Section icon={Heart} title="Get votes">
          <p className="muted">Watch true counts arrive live, with short reasons about the look.</p>
        </Section>
        <Section icon={CircleCheck} title="Decide">
          <p className="muted">The choice is yours. Those who voted hear what you picked.</p>
        </Section>
      </div>
      <Section icon={ShieldCheck} title="About the item, never the person">
        <p>
          Photos are screened before other people see them, you can blur a face before a photo
          leaves your phone, and your location is only ever a city.
        </p>
        <p>
          Read <PageLink to="childSafety">how teens are protected</PageLink> and{' '}
          <PageLink to="privacy">what we store</PageLink>, or{' '}
          <PageLink to="report">report a problem</PageLink> without an account.
        </p>
      </Section>
    </>
  );
}
