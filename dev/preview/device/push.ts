import { noop } from 'es-toolkit';
import type { PushReceiver } from '../../../app/src/device/push';

/** Registers a token, for which the local sender records each payload on its notification. */
export function createPushReceiver(phoneId: string): PushReceiver {
  return {
    getToken: () => Promise.resolve(`preview-phone-${phoneId}`),
    deleteToken: () => Promise.resolve(),
    addTokenListener: () => noop,
    addOpenListener: () => noop,
  };
}
