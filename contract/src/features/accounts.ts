import { boolean, object, string, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  booleanField,
  createEnumField,
  createListSchema,
  createTextField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';
import { containsAbuse } from '../kindness';
import { limits } from '../limits';
import { normalizeDigits } from '../text/normalizeDigits';

function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  // `Date` rolls 30 February over into March, which the comparison detects.
  return (
    /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
    !isNaN(date.getTime()) &&
    date.toISOString().startsWith(text)
  );
}

export const birthDateField = string()
  .trim()
  .required('Enter your birth date.')
  .test('date', "That date doesn't exist. Check the day, month and year.", isCalendarDate);

export const displayNameField = createTextField({
  label: 'Your name',
  maxLength: limits.displayNameLength,
  refusesAbuse: true,
}).required('Enter your name.');

/** A username as typed to find someone: any case, with or without the `@`. */
export const usernameField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.trim().replace(/^@/, '').toLowerCase() : value,
  )
  .required('Enter a username.')
  .matches(
    new RegExp(
      `^[a-z0-9][a-z0-9_.-]{${limits.usernameMinLength - 1},${limits.usernameLength - 1}}$`,
    ),
    `A username has ${limits.usernameMinLength} to ${limits.usernameLength} letters, digits, dots, dashes or underscores, and starts with a letter or digit.`,
  );

export const newUsernameField = usernameField.test(
  'abuse',
  "Your username has words that aren't allowed here.",
  (username) => !containsAbuse(username.slice(0, limits.usernameLength)),
);

/** The server checks the name against PostgreSQL's IANA list, which it computes with. */
export const timeZoneField = string()
  .matches(/^[\w+\-/]{1,64}$/, 'timeZone is not an IANA name.')
  .required();
const cityIdField = integerField.required('Choose your city.');

const contactFields = {
  contact: createTextField({ label: 'That address', maxLength: 254 }).required(
    'Enter your phone number or email.',
  ),
  /** ISO 3166 code of the country in which a national number is read. */
  country: string()
    .uppercase()
    .matches(/^[A-Z]{2}$/, 'country must be a two-letter code.'),
};

export const signInCodeField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeDigits(value).replace(/[\s\p{Cf}-]/gu, '') : value,
  )
  .required('Enter the code.')
  .matches(
    new RegExp(`^\\d{${limits.signInCodeLength}}$`),
    `The code has ${limits.signInCodeLength} digits.`,
  );

/** All that one user learns about another. */
export const profileSchema = object({
  id: idField,
  displayName: stringField,
  username: stringField,
  city: stringField,
  isPro: booleanField,
});
export type Profile = InferType<typeof profileSchema>;

export const userSchema = profileSchema.shape({
  birthDate: stringField,
  isTeen: booleanField,
  cityId: integerField,
  /** The country in which this user's contacts' national numbers are read. */
  country: stringField,
  timeZone: stringField,
  points: integerField,
  votesCast: integerField,
  correctCalls: integerField,
  /** Votes on asks that were decided: the denominator of accuracy. */
  decidedCalls: integerField,
  quietStart: stringField.nullable(),
  quietEnd: stringField.nullable(),
  isDiscoverable: booleanField,
  allowsAnalytics: booleanField,
  status: createEnumField(['active', 'suspended', 'deleted']),
  suspensionReason: stringField.nullable(),
  createdAt: timestampField,
});
export type User = InferType<typeof userSchema>;

const citySchema = object({ id: integerField, label: stringField });
export type CityOption = InferType<typeof citySchema>;

export const accountEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/sign-in',
    summary: 'Send a sign-in code to a phone number or email address',
    access: 'public',
    /** A repeat with the same `id` sends nothing and leaves the first code valid. */
    input: object({ ...contactFields, id: idField.optional() }),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/sign-in/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    /** A repeat with the same `id` and code gets the first session. */
    input: object({ ...contactFields, code: signInCodeField, id: idField.optional() }),
    output: object({ token: stringField, accountId: idField }),
  },
  signOut: {
    method: 'POST',
    path: '/sign-out',
    summary: 'Revoke this session',
    access: 'account',
  },
  searchCities: {
    method: 'GET',
    path: '/cities',
    summary: 'Search the city list, ignoring case and accents',
    access: 'public',
    input: object({ q: createTextField({ label: 'Your search', maxLength: 100 }) }),
    output: createListSchema(citySchema),
  },
  signUp: {
    method: 'POST',
    path: '/me',
    summary: "Create this account's user",
    access: 'account',
    rateLimit: limitPerHour(60),
    input: object({
      birthDate: birthDateField,
      displayName: displayNameField,
      username: newUsernameField,
      cityId: cityIdField,
      timeZone: timeZoneField,
      acceptsTerms: boolean()
        .required('Accept the terms to continue.')
        .test('accepted', 'Accept the terms to continue.', (isAccepted) => isAccepted),
    }),
    output: userSchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "This account's user",
    access: 'account',
    resource: 'me',
    output: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the user's name, city, time zone or privacy choices",
    access: 'member',
    rateLimit: limitPerHour(120),
    input: object({
      displayName: displayNameField.optional().min(1, 'Enter your name.'),
      cityId: cityIdField.optional(),
      timeZone: timeZoneField.optional(),
      isDiscoverable: boolean(),
      allowsAnalytics: boolean(),
    }),
    output: userSchema,
  },
} satisfies EndpointGroup;

export const accountErrors = {
  invalid_contact: {
    status: 400,
    message: 'Enter one email address, or a phone number with its country code.',
  },
  sms_country_unsupported: {
    status: 400,
    message: "We can't text that country yet. Use your email instead.",
  },
  undeliverable_contact: {
    status: 400,
    message: "We can't send a code there. Check it, or use another number or email.",
  },
  wrong_code: { status: 400, message: "That code isn't right, or it has expired." },
  invalid_birth_date: { status: 400, message: "That can't be your birth date. Check the year." },
  unknown_city: { status: 400, message: 'Choose a city from the list.' },
  unknown_time_zone: { status: 400, message: "Your phone's time zone isn't recognised." },
  under_age: { status: 403, message: "Sorry, you can't create an account." },
  suspended: { status: 403, message: 'Your account is suspended.' },
  sign_up_required: { status: 403, message: 'Finish signing up first.' },
  not_signed_up: { status: 404, message: "You haven't signed up yet." },
  already_signed_up: { status: 409, message: "You've already signed up." },
  username_taken: { status: 409, message: 'That username is taken.' },
  sign_in_unavailable: { status: 503, message: "Can't sign in right now" },
} satisfies ErrorGroup;
