import type { MessageSender, SendResult } from '@pov/server';
import type { SentMessage } from './SentMessage';

/** Sends nothing, and hands each message's code to `onMessage`. */
export function createLocalMessageSender(onMessage: (message: SentMessage) => void): MessageSender {
  function recordMessage({ to, text }: { to: string; text: string }): Promise<SendResult> {
    onMessage({
      recipient: to,
      code: /\d{6}/.exec(text)?.[0] ?? '',
      link: /https?:\S+/.exec(text)?.[0],
    });
    return Promise.resolve('sent');
  }
  return { sendEmail: recordMessage, sendSms: recordMessage };
}
