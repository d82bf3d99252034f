import { object } from 'yup';
import { limitPerHour, type EndpointGroup } from '../core/endpoint';
import { createEnumField, createTextField, idField, stringField } from '../core/fields';
import { limits } from '../limits';
import { reasonCodeField } from './moderationReasons';

/** Each kind of thing that can be reported, and what users call it. */
export const reportTargetNouns = {
  ask: 'ask',
  user: 'profile',
  message: 'message',
  vote: 'reason',
  cartItem: 'cart item',
  poll: 'poll',
  proNote: 'Pro note',
};
export type ReportTargetType = keyof typeof reportTargetNouns;
export const reportTargetTypes = Object.keys(reportTargetNouns) as ReportTargetType[];

export const reportNoteField = createTextField({
  label: 'A note',
  maxLength: limits.reportNoteLength,
  isMultiline: true,
});

export const webReportLimits = { subjectLength: 300, descriptionLength: 2000 };

export const webReportSchema = object({
  /** A repeat with the same `id` gets the same case number. */
  id: idField.optional(),
  subject: createTextField({
    label: 'The link or username',
    maxLength: webReportLimits.subjectLength,
  }).required('Enter a link or a username.'),
  reasonCode: reasonCodeField.optional(),
  description: createTextField({
    label: 'The description',
    maxLength: webReportLimits.descriptionLength,
    isMultiline: true,
  }).required('Tell us what happened.'),
});

const receiptSchema = object({ caseNumber: stringField });

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report something, which hides it from the user. A reported person is also blocked',
    access: 'member',
    rateLimit: limitPerHour(60),
    input: object({
      id: idField,
      targetType: createEnumField(reportTargetTypes),
      /** For `vote` the vote's id, and for `proNote` the Pro request's. */
      targetId: idField,
      reasonCode: reasonCodeField,
      note: reportNoteField,
    }),
    output: receiptSchema,
  },
  setReportNote: {
    method: 'PUT',
    path: '/reports/:reportId/note',
    summary: "Add a note to the user's own report",
    access: 'member',
    rateLimit: limitPerHour(60),
    input: object({ reportId: idField, note: reportNoteField.required('Write a note.') }),
  },
  createWebReport: {
    method: 'POST',
    path: '/web-reports',
    summary:
      'Report a link or a username while signed out. The answer never says whether it exists',
    access: 'public',
    rateLimit: limitPerHour(20),
    input: webReportSchema,
    output: receiptSchema,
  },
} satisfies EndpointGroup;
