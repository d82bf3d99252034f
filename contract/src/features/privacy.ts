import { object } from 'yup';
import { limitPerHour, type EndpointGroup } from '../core/endpoint';
import { stringField } from '../core/fields';
import { limits } from '../limits';

/** The web pages that anyone can open, signed out. */
export const publicPages = {
  support: { path: '/support', title: 'Support' },
  report: { path: '/report', title: 'Report a problem' },
  childSafety: { path: '/child-safety', title: 'Child safety' },
  privacy: { path: '/privacy', title: 'Privacy policy' },
  terms: { path: '/terms', title: 'Terms of use' },
  deleteAccount: { path: '/delete-account', title: 'Delete your account' },
} as const;
export type PublicPageName = keyof typeof publicPages;

/** What the app and the web page both tell a user before they delete their account. */
export const deletionEffects = [
  {
    title: 'You disappear at once',
    detail:
      'Nobody can see your profile, asks, photos, reasons or messages, and you are signed out everywhere.',
  },
  {
    title: 'Your data is erased',
    detail: `That includes your votes, points and friends. It usually takes minutes, and at most ${limits.accountPurgeDays} days.`,
  },
  {
    title: 'Your circles carry on',
    detail:
      'The longest-standing member takes over each circle that you own. People keep the points they earned on your asks.',
  },
  {
    title: 'Safety records can stay',
    detail:
      'We keep the evidence in an open or child-safety report, and a suspension still applies if you sign up again.',
  },
];

export const exportFileName = 'should-i-data.json';

const operatorSchema = object({ name: stringField, email: stringField });

export const privacyEndpoints = {
  getOperator: {
    method: 'GET',
    path: '/operator',
    summary: 'Who runs this service, and how to reach them',
    access: 'public',
    output: operatorSchema,
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: "Download all of this account's own data as one JSON file, photos included",
    access: 'account',
    rateLimit: limitPerHour(10),
    output: object(),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Hide this account at once and queue its purge',
    access: 'account',
  },
} satisfies EndpointGroup;
