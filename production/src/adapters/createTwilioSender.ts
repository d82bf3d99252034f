import { limits } from '@pov/contract';
import type { MessageSender } from '@pov/server';
import twilio from 'twilio';

export interface TwilioOptions {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** A phone number, or the SID of a messaging service. */
  sender: string;
  timeoutMs?: number;
}

/** Invalid number, region not enabled, unsubscribed, no route, not a mobile number. */
const undeliverableCodes = new Set([21211, 21408, 21610, 21612, 21614]);

export function createTwilioSender(options: TwilioOptions): MessageSender['sendSms'] {
  const { apiUrl, accountSid, authToken, sender, timeoutMs = 8000 } = options;
  // `autoRetry` repeats only a 429. After a timeout, the message may already be on its way.
  const client = twilio(accountSid, authToken, {
    timeout: timeoutMs,
    autoRetry: true,
    maxRetries: 2,
  });
  client.api.baseUrl = apiUrl;

  return async function sendSms({ to, text }) {
    try {
      await client.messages.create({
        ...(sender.startsWith('MG') ? { messagingServiceSid: sender } : { from: sender }),
        to,
        body: text,
        validityPeriod: limits.signInCodeMinutes * 60,
      });
      return 'sent';
    } catch (error) {
      if (error instanceof twilio.RestException && undeliverableCodes.has(error.code ?? 0)) {
        return 'undeliverable';
      }
      throw error;
    }
  };
}
