import { object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  createPageSchema,
  createTextField,
  cursorField,
  idField,
  integerField,
  stringField,
} from '../core/fields';
import { limits } from '../limits';
import { profileSchema } from './accounts';
import { askSchema, choiceField, tallySchema, voteSchema } from './asks';

export const unkindReasonWarning = 'Keep it about the look.';

export const reasonField = createTextField({ label: 'A reason', maxLength: limits.reasonLength });

const reasonSchema = object({
  /** The vote's id. */
  id: idField,
  choice: choiceField,
  reason: stringField,
  author: profileSchema.required(),
});
export type Reason = InferType<typeof reasonSchema>;

const savedVoteSchema = object({
  vote: voteSchema.required(),
  /** Set when the reason was saved as hidden. */
  warning: stringField.nullable(),
});

export const voteEndpoints = {
  castVote: {
    method: 'POST',
    path: '/asks/:askId/votes',
    summary: 'Vote on a live ask. A repeat with the same id gets the same vote',
    access: 'member',
    input: object({
      askId: idField,
      id: idField,
      choice: choiceField,
      reason: reasonField.nullable(),
    }),
    output: savedVoteSchema.shape({
      split: tallySchema.required(),
      /** The voter's balance after the vote. */
      points: integerField,
    }),
  },
  setReason: {
    method: 'PUT',
    path: '/asks/:askId/reason',
    summary: "Write, rewrite or clear the reason of the user's vote",
    access: 'member',
    rateLimit: limitPerHour(600),
    input: object({ askId: idField, reason: reasonField.defined('reason is required.') }),
    output: savedVoteSchema,
  },
  listReasons: {
    method: 'GET',
    path: '/asks/:askId/reasons',
    summary: 'The reasons on an ask, newest first, for its owner',
    access: 'member',
    resource: 'reasons',
    input: object({ askId: idField, cursor: cursorField }),
    output: createPageSchema(reasonSchema),
  },
  listVotedAsks: {
    method: 'GET',
    path: '/me/votes',
    summary: 'The asks that the user voted on and may still see, newest vote first',
    access: 'member',
    resource: 'points',
    input: object({ cursor: cursorField }),
    output: createPageSchema(askSchema),
  },
} satisfies EndpointGroup;

export const voteErrors = {
  own_ask: { status: 403, message: "You can't vote on your own ask." },
  already_voted: { status: 409, message: "You've already voted on this ask." },
  vote_required: { status: 409, message: 'Vote first, then add your reason.' },
} satisfies ErrorGroup;
