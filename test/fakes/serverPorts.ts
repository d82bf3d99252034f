import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { disabledMonitor, type Ports } from '@pov/server';
import sharp from 'sharp';
import { createDiskPhotoStore } from '../../dev/server/createDiskPhotoStore';
import { createLocalPushSender } from '../../dev/server/createLocalPushSender';
import { verdictColors } from '../support/photos';

async function screenByColor({ bytes }) {
  const [r, g, b] = await sharp(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  const isNear = (color) => Math.hypot(color.r - r, color.g - g, color.b - b) < 20;
  if (isNear(verdictColors.rejected)) return 'rejected';
  return isNear(verdictColors.unsure) ? 'unsure' : 'approved';
}

/** Their output goes to `directory`, where a test in another process can read it. */
export function createFakePorts(directory, databaseUrl): Ports {
  async function recordMessage(message) {
    await appendFile(join(directory, 'messages.jsonl'), `${JSON.stringify(message)}\n`);
    return 'sent' as const;
  }
  return {
    messageSender: { sendEmail: recordMessage, sendSms: recordMessage },
    photoStore: createDiskPhotoStore(join(directory, 'photos')),
    photoScreen: { screenPhoto: screenByColor },
    pushSender: createLocalPushSender(databaseUrl),
    monitor: { ...disabledMonitor },
  };
}
