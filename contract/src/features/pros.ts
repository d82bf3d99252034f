import { object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  booleanField,
  createEnumField,
  createListSchema,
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
import { choiceField } from './asks';
import { unkindReasonWarning } from './votes';

export const proNoteField = createTextField({
  label: 'Your note',
  maxLength: limits.proNoteLength,
  isMultiline: true,
}).required('Add a note that says why.');

const proOptionSchema = profileSchema.shape({ isFriend: booleanField });
export type ProOption = InferType<typeof proOptionSchema>;

const proRequestSchema = object({
  id: idField,
  askId: idField,
  askerId: idField,
  proId: idField,
  /** Each of these four is null once the user may no longer see it. */
  asker: profileSchema.nullable().defined(),
  pro: profileSchema.nullable().defined(),
  question: stringField.nullable(),
  photoUrl: stringField.nullable(),
  cost: integerField,
  state: createEnumField(['open', 'answered', 'expired', 'refunded']),
  verdict: choiceField.nullable(),
  /** Null once it is reported or removed, or its Pro is no longer visible. */
  note: stringField.nullable(),
  createdAt: timestampField,
  expiresAt: timestampField,
});
export type ProRequest = InferType<typeof proRequestSchema>;

/** `sent` lists an asker's requests. `inbox` and `answered` list a Pro's. */
const proRequestListField = createEnumField(['sent', 'inbox', 'answered']);
export type ProRequestListName = InferType<typeof proRequestListField>;

export const proEndpoints = {
  listPros: {
    method: 'GET',
    path: '/asks/:askId/pros',
    summary: 'Up to 50 Pros whom the owner may ask about this ask: friends first, then by accuracy',
    access: 'member',
    resource: 'pros',
    rateLimit: limitPerHour(600),
    input: object({ askId: idField }),
    output: createListSchema(proOptionSchema),
  },
  getProStanding: {
    method: 'GET',
    path: '/me/pro-standing',
    summary: "Whether a report bars the user from Pro status, and their inbox's size",
    access: 'member',
    resource: 'pros',
    output: object({ hasUpheldReport: booleanField, openRequestCount: integerField }),
  },
  listProRequests: {
    method: 'GET',
    path: '/pro-requests',
    summary: "The user's Pro requests, newest first: all of one list, or those about one ask",
    access: 'member',
    resource: 'pros',
    input: object({ list: proRequestListField, askId: idField.optional(), cursor: cursorField }),
    output: createPageSchema(proRequestSchema),
  },
  answerProRequest: {
    method: 'POST',
    path: '/pro-requests/:requestId/answer',
    summary: 'Answer an open request with a verdict and a note',
    access: 'member',
    rateLimit: limitPerHour(600),
    input: object({ requestId: idField, verdict: choiceField, note: proNoteField }),
  },
  declineProRequest: {
    method: 'POST',
    path: '/pro-requests/:requestId/decline',
    summary: 'Decline an open request, which refunds its asker',
    access: 'member',
    input: object({ requestId: idField }),
  },
} satisfies EndpointGroup;

export const proErrors = {
  unkind_note: { status: 400, message: unkindReasonWarning },
  pro_not_found: { status: 404, message: "That Pro isn't available for this ask." },
  pro_already_asked: { status: 409, message: "You've already asked this Pro about this ask." },
  pro_request_closed: { status: 409, message: "This request isn't open anymore." },
} satisfies ErrorGroup;
