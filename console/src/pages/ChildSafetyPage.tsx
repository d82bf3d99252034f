import { appName, limits, publicPages } from '@pov/contract';
import { Ban, Flag, ScanEye, ShieldCheck, UsersRound } from 'lucide-react';
import { OperatorEmail, OperatorName } from './operator';
import { PageLink, Section } from './parts';

export function ChildSafetyPage() {
  return (
    <>
      <p className="lead">
        {appName} is for people aged {limits.minimumAge} and over. If a child is in danger right
        now, call your local emergency number.
      </p>
      <Section icon={Flag} title="Worried about something?">
        <p>
          Report it from any ask, profile or message in the app, or here without an account. Reports
          about child safety go to the top of our moderators' queue.
        </p>
        <a className="button primary" href={publicPages.report.path}>
          Make a report
        </a>
      </Section>
      <Section icon={Ban} title="What is never allowed">
        <p>
          We prohibit child sexual abuse and exploitation in every form. That includes sexual images
          of anyone under {limits.adultAge}, sexual remarks about them, grooming, sextortion and
          trafficking.
        </p>
        <p>
          Moderators remove such content and suspend the account. We keep the evidence for up to{' '}
          {limits.evidenceRetentionDays} days, even if the account is deleted, so that it can be
          given to the authorities.
        </p>
      </Section>
      <Section icon={ShieldCheck} title="Always on for teens">
        <ul>
          <li>Their asks are seen only by friends, people in their circles and other teens.</li>
          <li>They never see an adult stranger's asks.</li>
          <li>An adult can't look them up or send them a friend request.</li>
          <li>They're warned before adding an adult, or joining a circle with adult strangers.</li>
          <li>There is no Nearby feed, and we never ask for their location.</li>
          <li>No push notifications arrive between 22:00 and 07:00.</li>
          <li>We collect no usage data about them.</li>
        </ul>
      </Section>
      <Section icon={ScanEye} title="For everyone">
        <ul>
          <li>Every photo is screened before other people see it.</li>
          <li>A face can be blurred on the phone, before the photo is sent.</li>
          <li>A word check, in English, hides reasons that are about someone's body.</li>
          <li>Chat exists only inside circles, and anyone can block anyone.</li>
        </ul>
      </Section>
      <Section icon={UsersRound} title="For parents and authorities">
        <p>
          We rely on the birth date that a person gives, and automatic checks miss things. If an
          account's age is wrong, <PageLink to="report">report it</PageLink> as “Wrong age”.
        </p>
        <p>
          The child safety contact at <OperatorName /> is <OperatorEmail />.
        </p>
      </Section>
    </>
  );
}
