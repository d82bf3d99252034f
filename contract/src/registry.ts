import type { InferType, Schema } from 'yup';
import { coreErrors } from './core/errors';
import { accountEndpoints, accountErrors } from './features/accounts';
import { askEndpoints, askErrors, type AskEvent } from './features/asks';
import { blockEndpoints } from './features/blocks';
import { chatEndpoints, chatErrors, type ChatEvent } from './features/chat';
import { circleEndpoints, circleErrors } from './features/circles';
import { feedEndpoints } from './features/feed';
import { friendEndpoints, friendErrors } from './features/friends';
import { moderationEndpoints, moderationErrors } from './features/moderation';
import { monitoringEndpoints } from './features/monitoring';
import { notificationEndpoints, notificationErrors } from './features/notifications';
import { photoEndpoints, photoErrors } from './features/photos';
import { pointEndpoints, pointErrors } from './features/points';
import { privacyEndpoints } from './features/privacy';
import { proEndpoints, proErrors } from './features/pros';
import { systemEndpoints } from './features/system';
import { voteEndpoints, voteErrors } from './features/votes';

export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...photoEndpoints,
  ...askEndpoints,
  ...feedEndpoints,
  ...voteEndpoints,
  ...pointEndpoints,
  ...proEndpoints,
  ...friendEndpoints,
  ...blockEndpoints,
  ...circleEndpoints,
  ...chatEndpoints,
  ...notificationEndpoints,
  ...moderationEndpoints,
  ...privacyEndpoints,
  ...monitoringEndpoints,
};

export const errors = {
  ...coreErrors,
  ...accountErrors,
  ...photoErrors,
  ...askErrors,
  ...voteErrors,
  ...pointErrors,
  ...proErrors,
  ...friendErrors,
  ...circleErrors,
  ...chatErrors,
  ...notificationErrors,
  ...moderationErrors,
};

export type FeatureEvent = AskEvent | ChatEvent;
export type ErrorCode = keyof typeof errors;
export type EndpointName = keyof typeof endpoints;

type InferPayload<Definition, Key extends string> =
  Definition extends Record<Key, infer Payload>
    ? Payload extends Schema
      ? InferType<Payload>
      : Uint8Array
    : void;

export type Input<Name extends EndpointName> = InferPayload<(typeof endpoints)[Name], 'input'>;
export type Output<Name extends EndpointName> = InferPayload<(typeof endpoints)[Name], 'output'>;
