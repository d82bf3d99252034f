import { object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  createEnumField,
  createPageSchema,
  cursorField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';
import { limits } from '../limits';
import { formatCount } from '../text/plurals';
import { askSchema } from './asks';

const spendKinds = ['extend', 'boost', 'pro'] as const;
export type SpendKind = (typeof spendKinds)[number];

export function getSpendCost(kind: SpendKind): number {
  return limits[`${kind}Cost`];
}

export const earningHint = `You earn ${formatCount(limits.votePoints, 'point')} for each vote, up to ${limits.dailyVotePoints} a day, and ${limits.correctCallPoints} more when your vote matches the decision.`;

const pointTransactionSchema = object({
  id: idField,
  userId: idField,
  delta: integerField,
  reason: createEnumField(['vote', 'correct', ...spendKinds, 'refund']),
  /** The vote, spend or Pro request that caused the entry. */
  refId: idField,
  /** Null, like `question`, once the user may no longer see the ask. */
  askId: idField.nullable(),
  question: stringField.nullable(),
  createdAt: timestampField,
});
export type PointTransaction = InferType<typeof pointTransactionSchema>;

export const pointEndpoints = {
  spendPoints: {
    method: 'POST',
    path: '/points/spend',
    summary: 'Extend or boost an ask, or ask a Pro. A repeat with the same id is charged once',
    access: 'member',
    rateLimit: limitPerHour(1000),
    input: object({
      id: idField,
      kind: createEnumField(spendKinds),
      askId: idField,
      proId: idField.notRequired(),
    }).test(
      'pro',
      'Choose a Pro for a verdict, and only for one.',
      ({ kind, proId }) => (kind === 'pro') === Boolean(proId),
    ),
    output: object({
      ask: askSchema.required(),
      /** The balance after the spend. */
      points: integerField,
    }),
  },
  listPointTransactions: {
    method: 'GET',
    path: '/me/points',
    summary: "The user's ledger, newest first",
    access: 'member',
    resource: 'points',
    input: object({ cursor: cursorField }),
    output: createPageSchema(pointTransactionSchema),
  },
} satisfies EndpointGroup;

export const pointErrors = {
  boost_disabled: { status: 403, message: "Boosting isn't available right now." },
  not_enough_points: {
    status: 409,
    message: ({ missingPoints }) =>
      `You need ${formatCount(Number(missingPoints), 'more point')}. ${earningHint}`,
  },
  ask_open_ended: { status: 409, message: "This ask has no end, so it can't be extended." },
  ask_at_max_duration: {
    status: 409,
    message: `An ask can stay open for up to ${formatCount(limits.askMaxDays, 'day')}.`,
  },
  already_boosted: { status: 409, message: 'This ask is already boosted.' },
} satisfies ErrorGroup;
