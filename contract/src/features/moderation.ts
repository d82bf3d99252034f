import { object, string } from 'yup';
import type { EndpointGroup, ErrorGroup } from '../core/endpoint';
import {
  createEnumField,
  createPageSchema,
  cursorField,
  idField,
  integerField,
} from '../core/fields';
import { usernameField } from './accounts';
import { reasonCodeField } from './moderationReasons';
import {
  moderationActionSchema,
  moderationItemSchema,
  moderationQueueSchema,
  userHistorySchema,
} from './moderationRecords';
import { reportEndpoints, reportNoteField } from './reports';

export * from './moderationReasons';
export * from './moderationRecords';
export * from './reports';

export const queueFilters = ['all', 'photos', 'reports'] as const;
export type QueueFilter = (typeof queueFilters)[number];

export const queueLimits = { pageSize: 50, maxItemCount: 1000, claimSeconds: 45 };

export const caseNumberField = string()
  .trim()
  .uppercase()
  .matches(/^[0-9A-F]{4}(-[0-9A-F]{4}){2}$/, 'A case number looks like 3F9A-07C2-B1D4.')
  .required();

const verdictFields = {
  reasonCode: reasonCodeField.optional().when('action', {
    is: (action: string) => ['remove', 'uphold', 'suspend'].includes(action),
    then: (field) => field.required(),
  }),
  /** For the log. No user reads it. */
  note: reportNoteField,
};

export const moderationEndpoints = {
  ...reportEndpoints,
  getModerationQueue: {
    method: 'GET',
    path: '/moderation/queue',
    summary: 'The head of the queue: urgent cases, then by the shortest ask duration, then oldest',
    access: 'moderator',
    resource: 'moderationQueue',
    input: object({
      filter: createEnumField(queueFilters).optional(),
      limit: integerField.min(1).max(queueLimits.maxItemCount).optional(),
    }),
    output: moderationQueueSchema,
  },
  getModerationItem: {
    method: 'GET',
    path: '/moderation/items/:itemId',
    summary: "A photo or a case, with its evidence, its reports and its author's history",
    access: 'moderator',
    resource: 'moderationQueue',
    input: object({ itemId: idField }),
    output: moderationItemSchema,
  },
  findCase: {
    method: 'GET',
    path: '/moderation/case-numbers/:caseNumber',
    summary: 'The case that a reporter was given this number for',
    access: 'moderator',
    input: object({ caseNumber: caseNumberField }),
    output: object({ caseId: idField }),
  },
  claimModerationItem: {
    method: 'PUT',
    path: '/moderation/claim',
    summary: 'Show other moderators which item the caller has open, or that they have none',
    access: 'moderator',
    input: object({ itemId: idField.nullable() }),
  },
  reviewPhoto: {
    method: 'POST',
    path: '/moderation/photos/:photoId',
    summary: 'Approve or remove a pending photo. The first decision wins',
    access: 'moderator',
    input: object({
      photoId: idField,
      action: createEnumField(['approve', 'remove']),
      ...verdictFields,
    }),
  },
  withdrawPhotoApproval: {
    method: 'POST',
    path: '/moderation/photos/:photoId/withdrawal',
    summary: 'Remove a photo that the caller approved by mistake',
    access: 'moderator',
    input: object({ photoId: idField, reasonCode: reasonCodeField, note: reportNoteField }),
  },
  decideCase: {
    method: 'POST',
    path: '/moderation/cases/:caseId',
    summary:
      'Dismiss a case, uphold it, or uphold it and suspend the author. The first decision wins',
    access: 'moderator',
    input: object({
      caseId: idField,
      action: createEnumField(['dismiss', 'uphold', 'suspend']),
      ...verdictFields,
    }),
  },
  getUserHistory: {
    method: 'GET',
    path: '/moderation/users/:username',
    summary: "A user's standing and the actions taken on them",
    access: 'moderator',
    resource: 'moderationQueue',
    input: object({ username: usernameField }),
    output: userHistorySchema,
  },
  changeSuspension: {
    method: 'POST',
    path: '/moderation/suspensions',
    summary: 'Suspend or unsuspend a user. A repeat with the same id changes nothing',
    access: 'moderator',
    input: object({
      id: idField,
      userId: idField,
      action: createEnumField(['suspend', 'unsuspend']),
      reasonCode: verdictFields.reasonCode,
      note: reportNoteField.when('action', {
        is: 'unsuspend',
        then: (field) => field.required('Say why the suspension ends.'),
      }),
    }),
  },
  listModerationActions: {
    method: 'GET',
    path: '/moderation/actions',
    summary: 'The log of actions, newest first',
    access: 'moderator',
    resource: 'moderationQueue',
    input: object({ cursor: cursorField }),
    output: createPageSchema(moderationActionSchema),
  },
} satisfies EndpointGroup;

export const moderationErrors = {
  moderator_required: { status: 403, message: "This account isn't a moderator." },
  own_suspension: { status: 403, message: "You can't suspend your own account." },
  already_reviewed: { status: 409, message: 'This has already been decided.' },
} satisfies ErrorGroup;
