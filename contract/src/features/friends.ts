import { array, object, string, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  createEnumField,
  createListSchema,
  createPageSchema,
  createTextField,
  cursorField,
  idField,
  integerField,
} from '../core/fields';
import { limits } from '../limits';
import { formatNumber } from '../text/plurals';
import { profileSchema, usernameField } from './accounts';
import { askSchema } from './asks';

const requestDirections = ['incoming', 'outgoing'] as const;
export type RequestDirection = (typeof requestDirections)[number];

/** A profile, with what that person is to the caller. */
const personSchema = profileSchema.shape({
  relationship: createEnumField(['self', 'friend', ...requestDirections, 'none']),
});
export type Person = InferType<typeof personSchema>;

/** The SHA-256 of a phone number in E.164 form. */
const phoneHashField = string()
  .lowercase()
  .matches(/^[0-9a-f]{64}$/, 'Each hash must be a hexadecimal SHA-256.')
  .required();

const batchLimitMessage = '${path} can have up to ${max} items.';

export const friendEndpoints = {
  listFriends: {
    method: 'GET',
    path: '/friends',
    summary: "The user's friends by name. `q` keeps those whose name or username contains it",
    access: 'member',
    resource: 'friends',
    input: object({
      q: createTextField({ label: 'Your search', maxLength: 100 }),
      cursor: string().matches(/^[0-9a-f]{1,2000}$/, 'cursor is not valid.'),
    }),
    output: createPageSchema(profileSchema),
  },
  countFriends: {
    method: 'GET',
    path: '/friends/counts',
    summary: 'How many friends the user has, and how many incoming requests, up to 100',
    access: 'member',
    resource: 'friends',
    output: object({ friendCount: integerField, incomingCount: integerField }),
  },
  listFriendRequests: {
    method: 'GET',
    path: '/friends/requests',
    summary: 'The people with an open request to or from the user, newest first',
    access: 'member',
    resource: 'friends',
    input: object({ direction: createEnumField(requestDirections), cursor: cursorField }),
    output: createPageSchema(personSchema),
  },
  addFriend: {
    method: 'POST',
    path: '/friends',
    summary: 'Send a friend request, or accept theirs. A repeat changes nothing',
    access: 'member',
    rateLimit: limitPerHour(600),
    input: object({ username: usernameField }),
    output: personSchema,
  },
  removeFriend: {
    method: 'DELETE',
    path: '/friends/:userId',
    summary: 'Remove a friend, or decline or cancel a request. The other person is not notified',
    access: 'member',
    input: object({ userId: idField }),
  },
  getPerson: {
    method: 'GET',
    path: '/users/:username',
    summary: "A person's profile, by exact username",
    access: 'member',
    resource: 'friends',
    rateLimit: limitPerHour(600),
    input: object({ username: usernameField }),
    output: personSchema,
  },
  listPersonAsks: {
    method: 'GET',
    path: '/users/:userId/asks',
    summary: "A person's live asks that the user may see, newest first",
    access: 'member',
    resource: 'friends',
    input: object({ userId: idField, cursor: cursorField }),
    output: createPageSchema(askSchema),
  },
  matchContacts: {
    method: 'POST',
    path: '/contacts/matches',
    summary: 'Find the people behind phone number hashes. The hashes are not stored',
    access: 'member',
    input: object({
      hashes: array(phoneHashField)
        .max(limits.contactHashesPerRequest, batchLimitMessage)
        .required(),
    }),
    output: createListSchema(object({ hash: phoneHashField, person: personSchema.required() })),
  },
  listMatchedPeople: {
    method: 'POST',
    path: '/contacts/people',
    summary: 'Read matched people again by id, without spending contact look-ups',
    access: 'member',
    resource: 'friends',
    rateLimit: limitPerHour(2000),
    input: object({
      userIds: array(idField).max(limits.contactHashesPerRequest, batchLimitMessage).required(),
    }),
    output: createListSchema(personSchema),
  },
} satisfies EndpointGroup;

export const friendErrors = {
  no_such_user: {
    status: 404,
    message: "We couldn't find anyone to add with that username. Check it, or ask them to add you.",
  },
  own_username: { status: 400, message: "That's your own username." },
  friend_list_full: {
    status: 409,
    message: `One of you already has ${formatNumber(limits.friends)} friends, which is the limit.`,
  },
  too_many_open_requests: {
    status: 409,
    message: `You have ${limits.openFriendRequests} requests waiting. Cancel some to send more.`,
  },
  daily_request_limit: {
    status: 429,
    message: `You can send ${limits.friendRequestsPerDay} friend requests a day. Try again tomorrow.`,
  },
  repeated_request_limit: {
    status: 429,
    message: "You've asked this person a few times already. They can still add you.",
  },
  contact_lookup_limit: {
    status: 429,
    message: `You can check ${formatNumber(limits.contactLookupsPerDay)} numbers a day. Try again tomorrow, or add friends by username.`,
  },
} satisfies ErrorGroup;
