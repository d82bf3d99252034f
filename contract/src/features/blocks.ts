import { object, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup } from '../core/endpoint';
import { createPageSchema, cursorField, idField } from '../core/fields';
import { profileSchema } from './accounts';

/** Without the city, so that a block is no way to follow where someone lives. */
const blockedUserSchema = profileSchema.pick(['id', 'displayName', 'username']);
export type BlockedUser = InferType<typeof blockedUserSchema>;

export const blockEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    path: '/blocks',
    summary: 'The people whom the user has blocked, newest first',
    access: 'member',
    resource: 'blocks',
    input: object({ cursor: cursorField }),
    output: createPageSchema(blockedUserSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a person, which ends any friendship or request. They are not notified',
    access: 'member',
    rateLimit: limitPerHour(600),
    input: object({ userId: idField }),
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: "Lift the user's own block. It restores no friendship",
    access: 'member',
    input: object({ userId: idField }),
  },
} satisfies EndpointGroup;
