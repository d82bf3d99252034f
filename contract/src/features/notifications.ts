import { object, type InferType } from 'yup';
import type { EndpointGroup, ErrorGroup } from '../core/endpoint';
import {
  booleanField,
  createPageSchema,
  cursorField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';

const notificationSchema = object({
  id: idField,
  type: stringField,
  askId: idField.nullable(),
  title: stringField,
  body: stringField,
  /** The link path of the subject that a tap opens. */
  link: stringField.nullable(),
  isRead: booleanField,
  createdAt: timestampField,
});
export type Notification = InferType<typeof notificationSchema>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "The user's notifications, newest first",
    access: 'member',
    resource: 'notifications',
    input: object({ cursor: cursorField }),
    output: createPageSchema(notificationSchema),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notifications are unread, up to 100',
    access: 'member',
    resource: 'notifications',
    output: object({ count: integerField }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    access: 'member',
    input: object({ newestId: idField }),
  },
} satisfies EndpointGroup;

export const notificationErrors = {} satisfies ErrorGroup;
