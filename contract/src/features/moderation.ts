import { object } from 'yup';
import type { EndpointGroup, ErrorGroup } from '../core/endpoint';
import { createEnumField, idField } from '../core/fields';

export const reasonCodeLabels = { other: 'Something else' };
export type ReasonCode = keyof typeof reasonCodeLabels;

/** The sentence that tells a user why their content was removed or their account suspended. */
export function describeModerationReason(reasonCode: string): string {
  return reasonCode === 'screening'
    ? "The photo didn't pass our safety check."
    : 'It goes against our community rules.';
}

export const moderationEndpoints = {
  reviewPhoto: {
    method: 'POST',
    path: '/moderation/photos/:photoId',
    summary: 'Approve or remove a pending photo',
    access: 'moderator',
    input: object({
      photoId: idField,
      action: createEnumField(['approve', 'remove']),
      reasonCode: createEnumField(['other']).optional(),
    }),
  },
} satisfies EndpointGroup;

export const moderationErrors = {
  moderator_required: { status: 403, message: "This account isn't a moderator." },
  already_reviewed: { status: 409, message: 'Someone else has already decided this.' },
} satisfies ErrorGroup;
