import { appName, limits } from '@pov/contract';
import { Clock, Database, Eye, Server, SlidersHorizontal, Smartphone } from 'lucide-react';
import { OperatorEmail, OperatorName } from './operator';
import { DefinitionList, PageLink, Section } from './parts';

const storedData = [
  {
    title: 'Your account',
    detail:
      'Your phone number or email, to sign you in. Your birth date, to apply the rules for your age. Your name, username, city, country, time zone and settings.',
  },
  {
    title: 'What you post and do',
    detail:
      'Asks, photos, votes, reasons, points, Pro requests, friends, blocks, reports, and your messages, polls and cart items in circles.',
  },
  {
    title: 'Notifications',
    detail: "Your notifications, and your phone's push address if you turn pushes on.",
  },
];

const retentionPeriods = [
  {
    title: 'Your account and what you post',
    detail: `Until you delete them. They are hidden at once and erased soon after, within ${limits.accountPurgeDays} days at most.`,
  },
  {
    title: 'Photos that were rejected or never posted',
    detail: `${limits.unusedPhotoRetentionDays} days.`,
  },
  {
    title: 'Something that was reported',
    detail: `We keep a copy, with the report and any messages around it, until a moderator decides, even if those involved delete it or their accounts. If it is removed for child safety, we keep it for up to ${limits.evidenceRetentionDays} days more.`,
  },
  {
    title: 'A suspended account that is deleted',
    detail: `A keyed hash of its number or email stays for ${limits.suspendedContactRetentionDays} days, only to stop it signing up again.`,
  },
  {
    title: 'Sign-in attempts',
    detail:
      'A keyed hash of the number or email stays for a day, to limit how many codes are sent. If we refuse a sign-up because of age, that hash is all we keep.',
  },
];

export function PrivacyPage() {
  return (
    <>
      <p className="lead">
        {appName} shows no ads, doesn't track you across apps and doesn't sell your data.{' '}
        <OperatorName /> runs it and is responsible for your data.
      </p>
      <Section icon={Database} title="What we store">
        <DefinitionList entries={storedData} />
      </Section>
      <Section icon={Smartphone} title="What stays on your phone">
        <ul>
          <li>Your location. Your phone picks the city and sends only that.</li>
          <li>
            Your original photos. We get a smaller copy, with any blur applied and no location or
            camera details.
          </li>
          <li>
            Your contacts' names. If you look for friends, your phone sends a hash of each number. A
            hash can be worked back to its number, so we match them and keep none.
          </li>
        </ul>
      </Section>
      <Section icon={Eye} title="Who sees what">
        <ul>
          <li>
            Other people see your name, username, city and Pro mark. They never see your birth date,
            number or email.
          </li>
          <li>An ask is shown to the audience you pick, and to any Pro you ask.</li>
          <li>Only the asker reads your reason, with your name. Nobody gets a list of voters.</li>
          <li>
            If you're under {limits.adultAge}, only your friends, your circles, people you send a
            friend request and other teens can see you.{' '}
            <PageLink to="childSafety">More about teens</PageLink>
          </li>
          <li>
            Moderators see photos that need checking and anything that is reported or flagged for
            abusive words. For a message, that includes the five before and after it.
          </li>
        </ul>
      </Section>
      <Section icon={Server} title="Who helps us">
        <ul>
          <li>Hosting providers store our database and the photos.</li>
          <li>Email and text message providers deliver your sign-in codes.</li>
          <li>Google and Apple deliver push notifications.</li>
          <li>
            PostHog gets error reports from our server. If you're an adult and turn on “Share usage
            data”, it also learns which features you use. It never gets your photos, your words, a
            device id or your IP address.
          </li>
        </ul>
      </Section>
      <Section icon={Clock} title="How long we keep it">
        <DefinitionList entries={retentionPeriods} />
      </Section>
      <Section icon={SlidersHorizontal} title="Your choices">
        <p>
          In the app you can change your name and city, stop people finding you by your number,
          download your data and delete your account. You can also{' '}
          <PageLink to="deleteAccount">download or delete it here</PageLink>.
        </p>
        <p>
          For anything else about your data, write to <OperatorEmail />.
        </p>
      </Section>
    </>
  );
}
