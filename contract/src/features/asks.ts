import { number, object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  booleanField,
  createEnumField,
  createPageSchema,
  createTextField,
  cursorField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';
import { limits } from '../limits';
import { formatCount } from '../text/plurals';
import { profileSchema } from './accounts';

export const durationMinutes = {
  '15m': 15,
  '1h': 60,
  '3h': 3 * 60,
  '1d': 24 * 60,
  '1w': 7 * 24 * 60,
  '1mo': limits.askMaxDays * 24 * 60,
  open: null,
} as const;
export type Duration = keyof typeof durationMinutes;
export const durations = Object.keys(durationMinutes) as Duration[];

export const audiences = ['friends', 'circle', 'nearby', 'everyone'] as const;
export type Audience = (typeof audiences)[number];

export const choicesByKind = { single: ['yes', 'no'], ab: ['a', 'b'] } as const;
export const choiceField = createEnumField([...choicesByKind.single, ...choicesByKind.ab]);
export type Choice = InferType<typeof choiceField>;

export const voteLabels: Record<Choice, string> = {
  yes: 'Love it',
  no: 'Not this one',
  a: 'A',
  b: 'B',
};
export const decisionLabels: Record<Choice, string> = { yes: 'Yes', no: 'No', a: 'A', b: 'B' };

export function describeVoteOutcome(isMatch: boolean): string {
  return isMatch
    ? `Your vote matched: +${formatCount(limits.correctCallPoints, 'point')}.`
    : "Your vote didn't match this time.";
}

export const questionField = createTextField({
  label: 'Your question',
  maxLength: limits.questionLength,
  refusesAbuse: true,
}).required('Write a question.');

export const voteSchema = object({
  id: idField,
  askId: idField,
  voterId: idField,
  choice: choiceField,
  reason: stringField.nullable(),
  reasonState: createEnumField(['ok', 'hidden']),
  correct: booleanField.nullable(),
  createdAt: timestampField,
});
export type Vote = InferType<typeof voteSchema>;

/** The part of an ask that changes while it is watched. Counts are null without the split. */
export const tallySchema = object({
  id: idField,
  /** Rises with each change. A client keeps the highest that it has seen. */
  version: integerField,
  state: createEnumField(['pending', 'live', 'closed', 'decided', 'removed']),
  endsAt: timestampField.nullable(),
  boostedUntil: timestampField.nullable(),
  decision: choiceField.nullable(),
  countYes: integerField.nullable(),
  countNo: integerField.nullable(),
  countA: integerField.nullable(),
  countB: integerField.nullable(),
});
export type Tally = InferType<typeof tallySchema>;

export const askSchema = tallySchema.shape({
  ownerId: idField,
  owner: profileSchema.required(),
  question: stringField,
  kind: createEnumField(['single', 'ab']),
  photoAUrl: stringField,
  photoBUrl: stringField.nullable(),
  /** Width over height of photo A, so that a card has its size before the photo loads. */
  photoAspectRatio: number().required(),
  audience: createEnumField(audiences),
  circleId: idField.nullable(),
  circleName: stringField.nullable(),
  city: stringField,
  liveAt: timestampField.nullable(),
  /** Why moderation removed the ask. */
  removalReason: stringField.nullable(),
  myVote: voteSchema.nullable().defined(),
  createdAt: timestampField,
});
export type Ask = InferType<typeof askSchema>;

export interface AskEvent {
  type: 'tally.changed';
  tally: Tally;
}

export const askEndpoints = {
  createAsk: {
    method: 'POST',
    path: '/asks',
    summary: 'Post an ask, which goes live once its photos pass screening',
    access: 'member',
    rateLimit: limitPerHour(200),
    input: object({
      id: idField,
      question: questionField,
      photoAId: idField,
      photoBId: idField.notRequired(),
      duration: createEnumField(durations),
      audience: createEnumField(audiences),
      circleId: idField.notRequired(),
    })
      .test(
        'circle',
        'Choose a circle for a circle ask, and only for one.',
        ({ audience, circleId }) => (audience === 'circle') === Boolean(circleId),
      )
      .test(
        'photos',
        'A and B must be different photos.',
        ({ photoAId, photoBId }) => !photoBId || photoAId !== photoBId,
      ),
    output: askSchema,
  },
  getAsk: {
    method: 'GET',
    path: '/asks/:askId',
    summary: 'One ask, with its counts if the viewer may see the split',
    access: 'member',
    resource: 'ask',
    input: object({ askId: idField }),
    output: askSchema,
  },
  listOwnAsks: {
    method: 'GET',
    path: '/me/asks',
    summary: "The user's own asks, newest first",
    access: 'member',
    resource: 'ownAsks',
    input: object({ cursor: cursorField }),
    output: createPageSchema(askSchema),
  },
  decideAsk: {
    method: 'POST',
    path: '/asks/:askId/decision',
    summary: 'Record the final decision, which pays and notifies the voters',
    access: 'member',
    input: object({ askId: idField, decision: choiceField }),
    output: askSchema,
  },
  openAskToEveryone: {
    method: 'POST',
    path: '/asks/:askId/open-to-everyone',
    summary: "Widen a friends' ask to everyone, keeping its votes",
    access: 'member',
    input: object({ askId: idField }),
    output: askSchema,
  },
  deleteAsk: {
    method: 'DELETE',
    path: '/asks/:askId',
    summary: "Remove one of the user's own asks",
    access: 'member',
    input: object({ askId: idField }),
  },
} satisfies EndpointGroup;

export const askErrors = {
  wrong_choice_kind: { status: 400, message: "That choice doesn't fit this ask." },
  nearby_unavailable: { status: 403, message: "Nearby isn't available on your account." },
  not_ask_owner: { status: 403, message: 'Only the person who asked can do that.' },
  ask_not_live_yet: { status: 409, message: "This ask isn't live yet." },
  ask_ended: { status: 409, message: 'This ask ended.' },
  already_decided: { status: 409, message: "You've already decided, and decisions are final." },
  not_a_friends_ask: {
    status: 409,
    message: 'Only an ask to your friends can be opened to everyone.',
  },
} satisfies ErrorGroup;
