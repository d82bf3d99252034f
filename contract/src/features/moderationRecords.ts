import { array, object, type InferType } from 'yup';
import {
  booleanField,
  createEnumField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';
import { userSchema } from './accounts';
import { audiences } from './asks';
import { reasonCodeField } from './moderationReasons';
import { reportTargetTypes } from './reports';

/** `photo` is a pending photo, and `unmatched` a web report whose subject names nothing. */
const itemTypeField = createEnumField([...reportTargetTypes, 'photo', 'unmatched']);
export type ModerationItemType = InferType<typeof itemTypeField>;

/** An item is a pending photo or a case, and has that photo's or case's id. */
const itemFields = {
  id: idField,
  targetType: itemTypeField,
  isUrgent: booleanField,
  createdAt: timestampField,
};

const queueEntrySchema = object({
  ...itemFields,
  /** The start of the item's text. */
  summary: stringField.nullable(),
  /** The duration of the ask, where the item belongs to one that has an end. */
  durationMinutes: integerField.nullable(),
  reportCount: integerField,
  /** The name of another moderator who has the item open. */
  claimedBy: stringField.nullable(),
});
export type QueueEntry = InferType<typeof queueEntrySchema>;

export const moderationQueueSchema = object({
  items: array(queueEntrySchema).required(),
  photoCount: integerField,
  caseCount: integerField,
  urgentCount: integerField,
  oldestAt: timestampField.nullable(),
});

export const moderationActionSchema = object({
  id: idField,
  moderatorName: stringField,
  action: createEnumField(['approve', 'remove', 'uphold', 'dismiss', 'suspend', 'unsuspend']),
  targetType: itemTypeField,
  itemId: idField.nullable(),
  username: stringField.nullable(),
  reasonCode: reasonCodeField.nullable(),
  note: stringField.nullable(),
  /** True for the caller's own approval of a photo that is still approved. */
  canWithdraw: booleanField,
  /** True while the item's child-safety evidence is kept. */
  hasEvidence: booleanField,
  createdAt: timestampField,
});
export type ModerationAction = InferType<typeof moderationActionSchema>;

export const userHistorySchema = userSchema
  .pick(['id', 'displayName', 'username', 'city', 'isTeen', 'status', 'createdAt'])
  .shape({
    /** In whole years, for judging "wrong age" reports. */
    age: integerField,
    askCount: integerField,
    removedPhotoCount: integerField,
    openCaseCount: integerField,
    upheldCaseCount: integerField,
    dismissedCaseCount: integerField,
    /** The newest actions on this user, without approvals. */
    actions: array(moderationActionSchema).required(),
  });
export type UserHistory = InferType<typeof userHistorySchema>;

const excerptMessageSchema = object({
  id: idField,
  authorName: stringField,
  authorUsername: stringField,
  body: stringField,
  isReported: booleanField,
  createdAt: timestampField,
});

const evidenceSchema = object({
  id: idField,
  authorName: stringField,
  authorUsername: stringField,
  body: stringField,
  /** Where it was posted: a circle's name or an ask's question. */
  context: stringField.nullable(),
  pollOptions: array(stringField).required(),
  photoUrls: array(stringField).required(),
  messages: array(excerptMessageSchema).required(),
  capturedAt: timestampField,
});
export type Evidence = InferType<typeof evidenceSchema>;

const caseReportSchema = object({
  caseNumber: stringField,
  source: createEnumField(['member', 'web', 'wordCheck']),
  reporterUsername: stringField.nullable(),
  subject: stringField.nullable(),
  reasonCode: reasonCodeField,
  note: stringField.nullable(),
  createdAt: timestampField,
});
export type CaseReport = InferType<typeof caseReportSchema>;

export const moderationItemSchema = object({
  ...itemFields,
  isOpen: booleanField,
  /** Set where the item is an ask or an ask's photo. */
  audience: createEnumField(audiences).nullable(),
  /** Oldest first. A text that was rewritten and reported again has several. */
  evidence: array(evidenceSchema).required(),
  reportCount: integerField,
  /** At most 100, urgent ones first. */
  reports: array(caseReportSchema).required(),
  author: userHistorySchema.nullable().defined(),
  decision: moderationActionSchema.nullable().defined(),
});
export type ModerationItem = InferType<typeof moderationItemSchema>;
