import type { FlagName } from '@pov/contract';

/** `undeliverable` is final for that address. A failure that may pass later is thrown. */
export type SendResult = 'sent' | 'undeliverable';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface MessageSender {
  sendEmail(email: Email): Promise<SendResult>;
  sendSms(sms: Sms): Promise<SendResult>;
}

/** Holds JPEG files by key. */
export interface PhotoStore {
  putPhoto(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null for an unknown key. */
  getPhoto(key: string): Promise<Uint8Array | null>;
  /** Succeeds for an unknown key. */
  deletePhoto(key: string): Promise<void>;
}

/** `unsure`, like a thrown error, leaves the photo to a moderator. */
export type ScreenResult = 'approved' | 'rejected' | 'unsure';

export interface PhotoScreen {
  screenPhoto(photo: { bytes: Uint8Array; isTeen: boolean }): Promise<ScreenResult>;
}

export interface PushPayload {
  type: string;
  askId: string | null;
  title: string;
  body: string;
}

export interface Push {
  notificationId: string;
  deviceToken: string;
  payload: PushPayload;
}

export type PushResult =
  | { status: 'sent' }
  /** The device token is no longer valid. */
  | { status: 'unregistered' }
  /** This message will never be accepted, but the token stays valid. */
  | { status: 'rejected' }
  | { status: 'retry'; delaySeconds: number };

export interface PushSender {
  sendPush(push: Push): Promise<PushResult>;
}

export interface ProductEvent {
  userId: string;
  name: string;
  properties?: Record<string, string | number | boolean>;
}

/** No method throws or waits for the network. */
export interface Monitor {
  captureEvent(event: ProductEvent): void;
  captureError(error: unknown, source: 'server' | 'app'): void;
  isFlagEnabled(flag: FlagName, userId: string): Promise<boolean>;
}

export interface Ports {
  messageSender: MessageSender;
  photoStore: PhotoStore;
  photoScreen: PhotoScreen;
  pushSender: PushSender;
  monitor: Monitor;
}
