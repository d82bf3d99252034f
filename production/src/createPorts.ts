import {
  disabledMonitor,
  type MessageSender,
  type PhotoScreen,
  type Ports,
  type PushSender,
} from '@pov/server';
import { createFcmPushSender } from './adapters/createFcmPushSender';
import { createPostHogMonitor } from './adapters/createPostHogMonitor';
import { createS3PhotoStore } from './adapters/createS3PhotoStore';
import { createSmtpSender } from './adapters/createSmtpSender';
import { createTwilioSender } from './adapters/createTwilioSender';
import { startPhotoScreen } from './screening/startPhotoScreen';
import type { Configuration } from './settings/readConfiguration';

/** The build puts the worker beside the bundle that holds this file. */
const classifierUrl = new URL('./scorePhoto.js', import.meta.url);

const disabledSmsSender: MessageSender['sendSms'] = () => Promise.resolve('undeliverable');
const disabledPushSender: PushSender = { sendPush: () => Promise.resolve({ status: 'rejected' }) };
const manualPhotoScreen: PhotoScreen = { screenPhoto: () => Promise.resolve('unsure') };

export async function createPorts(configuration: Configuration) {
  const { smtp, twilio, s3, fcm, postHog, photoScreening } = configuration;
  const photoScreen = photoScreening === 'automatic' ? await startPhotoScreen(classifierUrl) : null;
  const monitor = postHog && createPostHogMonitor(postHog);

  const ports: Ports = {
    messageSender: {
      sendEmail: createSmtpSender(smtp),
      sendSms: twilio ? createTwilioSender(twilio) : disabledSmsSender,
    },
    photoStore: createS3PhotoStore(s3),
    photoScreen: photoScreen ?? manualPhotoScreen,
    pushSender: fcm ? createFcmPushSender(fcm) : disabledPushSender,
    monitor: monitor ?? disabledMonitor,
  };

  async function closePorts(): Promise<void> {
    await Promise.all([photoScreen?.close(), monitor?.close()]);
  }
  return { ports, closePorts };
}
