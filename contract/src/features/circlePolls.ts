import { array, object, type InferType } from 'yup';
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
import { profileSchema } from './accounts';
import { durations, questionField } from './asks';

export const pollDurations = durations.filter((duration) => duration !== 'open');
export type PollDuration = (typeof pollDurations)[number];

export const pollOptionField = createTextField({
  label: 'An option',
  maxLength: limits.pollOptionLength,
  refusesAbuse: true,
}).required('Write an option.');

const optionCountMessage = `A poll has ${limits.pollMinOptions} to ${limits.pollMaxOptions} options.`;

export const pollOptionsField = array(pollOptionField)
  .min(limits.pollMinOptions, optionCountMessage)
  .max(limits.pollMaxOptions, optionCountMessage)
  .required(optionCountMessage)
  // yup runs this before it checks the type of each option.
  .test(
    'distinct',
    'Each option must be different.',
    (options: unknown[]) =>
      new Set(options.map((option) => String(option).toLowerCase())).size === options.length,
  );

const pollSchema = object({
  id: idField,
  circleId: idField,
  author: profileSchema.required(),
  question: stringField,
  options: array(stringField).required(),
  /** In the order of `options`. */
  voteCounts: array(integerField).required(),
  myOptionIndex: integerField.nullable(),
  closesAt: timestampField,
  isClosed: booleanField,
  createdAt: timestampField,
});
export type Poll = InferType<typeof pollSchema>;

const pollInput = object({ circleId: idField, pollId: idField });

export const pollEndpoints = {
  createPoll: {
    method: 'POST',
    path: '/circles/:circleId/polls',
    summary: 'Start a poll in a circle',
    access: 'member',
    rateLimit: limitPerHour(60),
    input: object({
      circleId: idField,
      id: idField,
      question: questionField,
      options: pollOptionsField,
      duration: createEnumField(pollDurations),
    }),
    output: pollSchema,
  },
  listPolls: {
    method: 'GET',
    path: '/circles/:circleId/polls',
    summary: "A circle's polls, newest first",
    access: 'member',
    resource: 'polls',
    input: object({ circleId: idField, cursor: cursorField }),
    output: createPageSchema(pollSchema),
  },
  setPollVote: {
    method: 'PUT',
    path: '/circles/:circleId/polls/:pollId/vote',
    summary: "Cast or change the user's vote in an open poll. It earns no points",
    access: 'member',
    rateLimit: limitPerHour(600),
    input: pollInput.shape({ optionIndex: integerField.min(0).max(limits.pollMaxOptions - 1) }),
    output: pollSchema,
  },
  closePoll: {
    method: 'POST',
    path: '/circles/:circleId/polls/:pollId/close',
    summary: "Close a poll early, as its author or the circle's owner",
    access: 'member',
    input: pollInput,
  },
  deletePoll: {
    method: 'DELETE',
    path: '/circles/:circleId/polls/:pollId',
    summary: "Delete a poll, as its author or the circle's owner",
    access: 'member',
    input: pollInput,
  },
} satisfies EndpointGroup;

export const pollErrors = {
  unknown_poll_option: { status: 400, message: "That option isn't in this poll." },
  not_poll_author: {
    status: 403,
    message: "Only the person who started this poll, or the circle's owner, can do that.",
  },
  poll_closed: { status: 409, message: 'This poll has closed.' },
} satisfies ErrorGroup;
