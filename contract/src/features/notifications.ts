import { array, object, string, type InferType } from 'yup';
import { limitPerHour, type EndpointGroup, type ErrorGroup } from '../core/endpoint';
import {
  booleanField,
  createPageSchema,
  cursorField,
  idField,
  integerField,
  stringField,
  timestampField,
} from '../core/fields';
import { profileSchema, userSchema } from './accounts';

const notificationSchema = object({
  id: idField,
  type: stringField,
  askId: idField.nullable(),
  /** The other user whom the notification is about. */
  actor: profileSchema.nullable().defined(),
  title: stringField,
  body: stringField,
  /** The link path of the subject that a tap opens. */
  link: stringField.nullable(),
  isRead: booleanField,
  createdAt: timestampField,
});
export type Notification = InferType<typeof notificationSchema>;

const timeOfDayField = string()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time from 00:00 to 23:59.')
  .nullable()
  .defined('${path} is required.');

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
    /** The newest 1,000 of those that were unread. */
    output: object({ markedIds: array(idField).required() }),
  },
  openNotification: {
    method: 'POST',
    path: '/notifications/:notificationId/open',
    summary: 'Mark one notification as read and return it, for a tapped push',
    access: 'member',
    input: object({ notificationId: idField }),
    output: notificationSchema,
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/me/push-device',
    summary: "Send the user's pushes to this device token until the session ends",
    access: 'member',
    rateLimit: limitPerHour(120),
    input: object({
      token: string()
        .matches(/^[!-~]{1,2048}$/, 'token must be 1 to 2,048 printable ASCII characters.')
        .required(),
    }),
  },
  setQuietHours: {
    method: 'PUT',
    path: '/me/quiet-hours',
    summary: 'Set quiet hours in local time, or turn them off with two nulls',
    access: 'member',
    rateLimit: limitPerHour(120),
    input: object({ quietStart: timeOfDayField, quietEnd: timeOfDayField })
      .test(
        'pair',
        'Quiet hours need both a start and an end.',
        ({ quietStart, quietEnd }) => (quietStart === null) === (quietEnd === null),
      )
      .test(
        'length',
        "Quiet hours can't start and end at the same time.",
        ({ quietStart, quietEnd }) => !quietStart || quietStart !== quietEnd,
      ),
    output: userSchema,
  },
} satisfies EndpointGroup;

export const notificationErrors = {
  quiet_hours_locked: { status: 403, message: "Quiet hours stay on until you're 18." },
} satisfies ErrorGroup;
