import { appName, limits } from '@pov/contract';
import { Gavel, Heart, Image, Info, Sparkles, UserRound } from 'lucide-react';
import { OperatorEmail, OperatorName } from './operator';
import { PageLink, Section } from './parts';

export function TermsPage() {
  return (
    <>
      <p className="lead">
        <OperatorName /> runs {appName}, and you agree to these terms when you create an account.
        The main one: talk about the item, never the person.
      </p>
      <Section icon={UserRound} title="Who can join">
        <p>
          You must be at least {limits.minimumAge} and give your real birth date. Your account is
          yours alone, so keep your sign-in codes to yourself.
        </p>
      </Section>
      <Section icon={Heart} title="The rules">
        <p>We have no tolerance for abusive content or people. Don't post:</p>
        <ul>
          <li>Remarks about someone's body, even flattering ones</li>
          <li>Asks that compare or rate people</li>
          <li>Photos of someone who hasn't agreed to it</li>
          <li>Nudity or sexual content</li>
          <li>
            Anything that <PageLink to="childSafety">puts a child at risk</PageLink>
          </li>
          <li>Bullying, hate, threats, violence or self-harm</li>
          <li>Spam, scams or anything illegal</li>
        </ul>
      </Section>
      <Section icon={Gavel} title="How we enforce them">
        <p>
          Every photo is screened before other people see it, and words are checked automatically.
          Moderators can remove content and suspend accounts, and we tell you why.
        </p>
        <p>
          If you think we got it wrong, write to <OperatorEmail />. While suspended, you can still
          download your data and delete your account.
        </p>
      </Section>
      <Section icon={Image} title="What you post stays yours">
        <p>
          Post only what you have the right to share. You let us store it, screen it and show it to
          the audience you pick, until you delete it. The{' '}
          <PageLink to="privacy">privacy policy</PageLink> says what we keep.
        </p>
      </Section>
      <Section icon={Sparkles} title="Points and Pros">
        <p>
          The app is free. Points and Pro status are earned by voting. They can't be bought, sold or
          cashed out, and they end with your account.
        </p>
      </Section>
      <Section icon={Info} title="What to expect">
        <p>
          Votes and verdicts are other people's opinions, and the decision is yours. We can't
          promise that the app is always available or that our checks catch everything. You can{' '}
          <PageLink to="deleteAccount">leave at any time</PageLink>. Nothing here limits your rights
          under the law where you live.
        </p>
      </Section>
    </>
  );
}
