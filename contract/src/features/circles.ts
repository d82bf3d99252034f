import { array, object, type InferType } from 'yup';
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
import { askSchema } from './asks';
import { cartEndpoints, cartErrors } from './circleCart';
import { pollEndpoints, pollErrors } from './circlePolls';

export * from './circleCart';
export * from './circlePolls';

export const circleNameField = createTextField({
  label: 'The name',
  maxLength: limits.circleNameLength,
  refusesAbuse: true,
}).required('Give your circle a name.');

export const adultStrangersWarning = "This circle has adults who aren't your friends.";

const roleField = createEnumField(['owner', 'member']);

const circleSchema = object({
  id: idField,
  /** Null where the user may not see the owner. */
  ownerId: idField.nullable(),
  name: stringField,
  memberCount: integerField,
  /** Open invitations, which count toward the member limit. */
  invitationCount: integerField,
  role: roleField,
  isMuted: booleanField,
  /** True for a teen whose circle has adults who are not their friends. */
  hasAdultStrangers: booleanField,
  createdAt: timestampField,
});
export type Circle = InferType<typeof circleSchema>;

const invitationSchema = object({
  circleId: idField,
  name: stringField,
  inviter: profileSchema.required(),
  memberCount: integerField,
  hasAdultStrangers: booleanField,
  createdAt: timestampField,
});
export type CircleInvitation = InferType<typeof invitationSchema>;

const memberSchema = object({
  person: profileSchema.required(),
  role: roleField,
  joinedAt: timestampField,
});
export type CircleMember = InferType<typeof memberSchema>;

const circleInput = object({ circleId: idField });
const memberInput = circleInput.shape({ userId: idField });

export const circleEndpoints = {
  createCircle: {
    method: 'POST',
    path: '/circles',
    summary: 'Create a circle that the user owns',
    access: 'member',
    rateLimit: limitPerHour(120),
    input: object({ id: idField, name: circleNameField }),
    output: circleSchema,
  },
  listCircles: {
    method: 'GET',
    path: '/circles',
    summary: "The user's circles, newest first",
    access: 'member',
    resource: 'circles',
    output: createListSchema(circleSchema),
  },
  getCircle: {
    method: 'GET',
    path: '/circles/:circleId',
    summary: "One of the user's circles",
    access: 'member',
    resource: 'circles',
    input: circleInput,
    output: circleSchema,
  },
  renameCircle: {
    method: 'PATCH',
    path: '/circles/:circleId',
    summary: 'Rename a circle, as its owner',
    access: 'member',
    rateLimit: limitPerHour(120),
    input: circleInput.shape({ name: circleNameField }),
    output: circleSchema,
  },
  deleteCircle: {
    method: 'DELETE',
    path: '/circles/:circleId',
    summary: 'Delete a circle with its chat, polls and cart, as its owner. Its asks close',
    access: 'member',
    input: circleInput,
  },
  muteCircle: {
    method: 'PUT',
    path: '/circles/:circleId/mute',
    summary: "Turn a circle's notifications off or on for the user",
    access: 'member',
    input: circleInput.shape({ isMuted: booleanField }),
    output: circleSchema,
  },
  inviteMember: {
    method: 'POST',
    path: '/circles/:circleId/invites',
    summary: 'Invite a friend, as the owner',
    access: 'member',
    rateLimit: limitPerHour(600),
    input: memberInput,
  },
  listCircleInvitations: {
    method: 'GET',
    path: '/me/circle-invites',
    summary: "The user's open invitations, newest first",
    access: 'member',
    resource: 'circles',
    output: createListSchema(invitationSchema),
  },
  joinCircle: {
    method: 'POST',
    path: '/circles/:circleId/join',
    summary: 'Accept an invitation',
    access: 'member',
    input: circleInput,
    output: circleSchema,
  },
  declineCircleInvitation: {
    method: 'POST',
    path: '/circles/:circleId/decline',
    summary: 'Decline an invitation, silently',
    access: 'member',
    input: circleInput,
  },
  leaveCircle: {
    method: 'POST',
    path: '/circles/:circleId/leave',
    summary: 'Leave a circle. After the owner, the longest-standing member takes over',
    access: 'member',
    input: circleInput,
  },
  listCircleMembers: {
    method: 'GET',
    path: '/circles/:circleId/members',
    summary: 'The members whom the user may see and, for the owner, the people invited',
    access: 'member',
    resource: 'circles',
    input: circleInput,
    output: createListSchema(memberSchema).shape({
      invitees: array(profileSchema.required()).required(),
      /** Members whom the user may not see. */
      hiddenCount: integerField,
    }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/circles/:circleId/members/:userId',
    summary: 'Remove a member or cancel an invitation, as the owner',
    access: 'member',
    input: memberInput,
  },
  removeHiddenMembers: {
    method: 'DELETE',
    path: '/circles/:circleId/hidden-members',
    summary: 'Remove the members whom the owner cannot see, after a block or a suspension',
    access: 'member',
    input: circleInput,
  },
  listCircleAsks: {
    method: 'GET',
    path: '/circles/:circleId/asks',
    summary: "A circle's asks, newest first",
    access: 'member',
    resource: 'circleAsks',
    input: circleInput.shape({ cursor: cursorField }),
    output: createPageSchema(askSchema),
  },
  ...pollEndpoints,
  ...cartEndpoints,
} satisfies EndpointGroup;

export const circleErrors = {
  not_circle_owner: { status: 403, message: "Only the circle's owner can do that." },
  invitee_not_friend: { status: 403, message: 'You can only invite your friends.' },
  circle_full: { status: 409, message: `Circle is full (${limits.circleMembers}).` },
  too_many_circles: {
    status: 409,
    message: `You can be in up to ${limits.circlesPerUser} circles. Leave one first.`,
  },
  ...pollErrors,
  ...cartErrors,
} satisfies ErrorGroup;
