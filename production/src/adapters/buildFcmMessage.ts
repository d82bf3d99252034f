import type { Push } from '@pov/server';

/** FCM's default is four weeks. */
const timeToLiveSeconds = 86_400;
/** At four bytes a character, these keep a message under FCM's 4,096 bytes. */
const maxTitleLength = 150;
const maxBodyLength = 500;

function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

export function buildFcmMessage({ notificationId, deviceToken, payload }: Push) {
  return {
    token: deviceToken,
    notification: {
      title: truncateText(payload.title, maxTitleLength),
      body: truncateText(payload.body, maxBodyLength),
    },
    // FCM accepts only strings here.
    data: { notificationId, type: payload.type, askId: payload.askId ?? '' },
    // With the tag and the collapse id, a repeated push replaces the first instead of showing twice.
    android: {
      ttl: `${timeToLiveSeconds}s`,
      priority: 'high',
      notification: { tag: notificationId },
    },
    apns: {
      headers: {
        'apns-expiration': String(Math.floor(Date.now() / 1000) + timeToLiveSeconds),
        'apns-collapse-id': notificationId,
      },
      payload: { aps: { sound: 'default' } },
    },
  };
}
