import { object } from 'yup';
import type { EndpointGroup, ErrorGroup } from '../core/endpoint';
import { createEnumField, idField } from '../core/fields';
import { reasonCodeField } from './moderationReasons';
import { reportEndpoints } from './reports';

export * from './moderationReasons';
export * from './reports';

export const moderationEndpoints = {
  ...reportEndpoints,
  reviewPhoto: {
    method: 'POST',
    path: '/moderation/photos/:photoId',
    summary: 'Approve or remove a pending photo',
    access: 'moderator',
    input: object({
      photoId: idField,
      action: createEnumField(['approve', 'remove']),
      reasonCode: reasonCodeField.optional(),
    }),
  },
} satisfies EndpointGroup;

export const moderationErrors = {
  moderator_required: { status: 403, message: "This account isn't a moderator." },
  already_reviewed: { status: 409, message: 'Someone else has already decided this.' },
} satisfies ErrorGroup;
