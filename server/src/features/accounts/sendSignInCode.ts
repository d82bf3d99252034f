import { appName, limits, linkPaths, type Contact } from '@pov/contract';
import { escape } from 'es-toolkit';
import type { Services } from '../../feature';
import type { SendResult } from '../../ports';

const expiryNote = `It works once, for ${limits.signInCodeMinutes} minutes. Don't share it.`;
const ignoreNote = "If you didn't ask for it, you can ignore this email.";

export function sendSignInCode(
  { ports, settings }: Services,
  { kind, address }: Contact,
  code: string,
): Promise<SendResult> {
  const headline = `${code} is your ${appName} sign-in code`;
  if (kind === 'phone') {
    return ports.messageSender.sendSms({ to: address, text: `${headline}. ${expiryNote}` });
  }

  const credentials = new URLSearchParams({ contact: address, code }).toString();
  const link = `${settings.publicUrl}${linkPaths.signIn}#${credentials}`;
  return ports.messageSender.sendEmail({
    to: address,
    subject: headline,
    text: `${headline}. ${expiryNote}\n\nOr open this link on your phone:\n${link}\n\n${ignoreNote}`,
    html: `
      <div style="font-family: system-ui, sans-serif; max-width: 420px; color: #1B1720">
        <p>Your ${escape(appName)} sign-in code:</p>
        <p style="font-size: 32px; font-weight: 700; letter-spacing: 4px">${code}</p>
        <p><a href="${escape(link)}" style="color: #D01B57">Sign in on this phone</a></p>
        <p style="color: #6B6572">${escape(expiryNote)} ${escape(ignoreNote)}</p>
      </div>`,
  });
}
