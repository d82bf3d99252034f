import { limits } from '@pov/contract';
import { CircleQuestionMark, Mail, ShieldAlert } from 'lucide-react';
import { OperatorEmail } from './operator';
import { DefinitionList, PageLink, Section } from './parts';

const commonQuestions = [
  {
    title: "My code didn't arrive",
    detail: `Check your spam folder, or that your number has its country code. A code lasts ${limits.signInCodeMinutes} minutes, and only the newest one works.`,
  },
  {
    title: "My ask isn't live yet",
    detail:
      'Every photo is screened first, and some need a moderator. The clock starts only when your ask goes live.',
  },
  {
    title: 'My reason was hidden',
    detail:
      "Reasons about someone's body are hidden, as are insults, links and phone numbers. Your vote still counts, and you can rewrite the reason.",
  },
  {
    title: 'How do points work?',
    detail: `A vote earns ${limits.votePoints}, up to ${limits.dailyVotePoints} a day, and ${limits.correctCallPoints} more if it matches the decision. Extending an ask costs ${limits.extendCost}, boosting it ${limits.boostCost} and asking a Pro ${limits.proCost}.`,
  },
  {
    title: 'How do I become a Pro?',
    detail: `Cast ${limits.proVoteCount} votes, match at least ${limits.proAccuracyPercent}% of decisions, and have no report upheld against you in ${limits.proUpheldReportDays} days.`,
  },
];

export function SupportPage() {
  return (
    <>
      <Section icon={Mail} title="Talk to us">
        <p>
          Write to <OperatorEmail /> and include your username. We never ask for your sign-in code.
        </p>
        <p>
          If someone is breaking the rules, <PageLink to="report">make a report</PageLink>. It goes
          straight to our moderators.
        </p>
      </Section>
      <Section icon={ShieldAlert} title="Suspended, or something removed?">
        <p>
          The app tells you which of <PageLink to="terms">the rules</PageLink> it was about. If you
          think we got it wrong, write to us and a moderator will look again.
        </p>
      </Section>
      <Section icon={CircleQuestionMark} title="Common questions">
        <DefinitionList entries={commonQuestions} />
      </Section>
    </>
  );
}
