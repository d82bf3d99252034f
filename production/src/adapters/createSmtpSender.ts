import { appName } from '@pov/contract';
import type { MessageSender } from '@pov/server';
import { createTransport } from 'nodemailer';

export interface SmtpOptions {
  host: string;
  port: number;
  security: 'starttls' | 'tls' | 'none';
  user?: string;
  password?: string;
  fromAddress: string;
  timeoutMs?: number;
}

interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** nodemailer gives 4xx and 5xx the same `code`, and for the sender as for the recipient. */
function isRecipientRefused({ command, responseCode = 0, response = '' }: SmtpError): boolean {
  // Status 5.7.x is a policy, such as "relay denied": the operator's fault and not the address's.
  return command === 'RCPT TO' && responseCode >= 500 && !/^\d+[ -]5\.7\./.test(response);
}

export function createSmtpSender(options: SmtpOptions): MessageSender['sendEmail'] {
  const { host, port, security, user, password, fromAddress, timeoutMs = 8000 } = options;
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return async function sendEmail({ to, ...content }) {
    try {
      await transport.sendMail({
        ...content,
        from: { name: appName, address: fromAddress },
        // As a string, an address with a comma would be read as two recipients.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      return 'sent';
    } catch (error) {
      if (isRecipientRefused(error as SmtpError)) return 'undeliverable';
      throw error;
    }
  };
}
