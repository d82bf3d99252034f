import { array, object, type InferType } from 'yup';
import type { EndpointGroup, ErrorGroup, RateLimit } from '../core/endpoint';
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

export const messageBodyField = createTextField({
  label: 'A message',
  maxLength: limits.messageLength,
  isMultiline: true,
}).required('Write a message.');

export const reactionKinds = ['love', 'wow', 'agree', 'unsure'] as const;
export type ReactionKind = (typeof reactionKinds)[number];
const reactionKindField = createEnumField(reactionKinds);

const messageSchema = object({
  id: idField,
  circleId: idField,
  /** The server's order. It rises within a room, with gaps. */
  position: integerField,
  author: profileSchema.required(),
  body: stringField,
  /** The quoted message, which each reader gets under their own visibility. */
  replyToId: idField.nullable(),
  reactions: array(
    object({ kind: reactionKindField, count: integerField, isMine: booleanField }),
  ).required(),
  createdAt: timestampField,
});
export type ChatMessage = InferType<typeof messageSchema>;

const chatSummarySchema = object({
  circleId: idField,
  /** Up to 100. */
  unreadCount: integerField,
  lastReadPosition: integerField,
  lastMessage: object({
    author: profileSchema.required(),
    /** The start of the body. */
    preview: stringField,
    createdAt: timestampField,
  })
    .nullable()
    .defined(),
});
export type ChatSummary = InferType<typeof chatSummarySchema>;

export type ChatEvent =
  | { type: 'message.received'; room: `circle_${string}`; message: ChatMessage }
  | { type: 'message.changed' | 'message.deleted'; circleId: string; messageId: string };

const messageInput = object({ circleId: idField, messageId: idField });
const chatRateLimit: RateLimit = { maxCount: 300, windowSeconds: 300 };

export const chatEndpoints = {
  listChats: {
    method: 'GET',
    path: '/chats',
    summary: "The unread count and the last message of each of the user's circles",
    access: 'member',
    resource: 'chats',
    output: createListSchema(chatSummarySchema),
  },
  listMessages: {
    method: 'GET',
    path: '/circles/:circleId/messages',
    summary: "A circle's messages, newest first",
    access: 'member',
    resource: 'messages',
    input: object({ circleId: idField, cursor: cursorField }),
    output: createPageSchema(messageSchema),
  },
  getMessage: {
    method: 'GET',
    path: '/circles/:circleId/messages/:messageId',
    summary: 'One message',
    access: 'member',
    resource: 'messages',
    input: messageInput,
    output: messageSchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/circles/:circleId/messages',
    summary: 'Send a message. A repeat with the same id gets the same message',
    access: 'member',
    rateLimit: chatRateLimit,
    input: object({
      circleId: idField,
      id: idField,
      body: messageBodyField,
      replyToId: idField.notRequired(),
    }),
    output: messageSchema,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/circles/:circleId/messages/:messageId',
    summary: "Delete one of the user's own messages for everyone",
    access: 'member',
    input: messageInput,
  },
  setReaction: {
    method: 'PUT',
    path: '/circles/:circleId/messages/:messageId/reaction',
    summary: "Set, change or clear the user's reaction to a message",
    access: 'member',
    rateLimit: chatRateLimit,
    input: messageInput.shape({ kind: reactionKindField.nullable() }),
    output: messageSchema,
  },
  markChatRead: {
    method: 'POST',
    path: '/circles/:circleId/messages/:messageId/read',
    summary: 'Mark a message and all older ones as read',
    access: 'member',
    input: messageInput,
  },
} satisfies EndpointGroup;

export const chatErrors = {
  not_message_author: { status: 403, message: 'You can only delete your own messages.' },
} satisfies ErrorGroup;
