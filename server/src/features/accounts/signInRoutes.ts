import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiError, limits, parseContact, type Contact } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Session } from '../../db/createDatabase';
import type { Services } from '../../feature';
import {
  defineManualRoute,
  defineRoute,
  type RequestContext,
  type Route,
} from '../../http/defineRoute';
import { normalizeClientAddress } from '../../http/normalizeClientAddress';
import { computeContactKey } from './contactKeys';
import { sendSignInCode } from './sendSignInCode';

const sendPollIntervalMs = 250;
const maxSendPollCount = 36;

function generateCode(): string {
  return String(randomInt(10 ** limits.signInCodeLength)).padStart(limits.signInCodeLength, '0');
}

/** For a repeated request. Resolves once the first one has sent its code, and rejects if it fails. */
async function waitForSentCode(
  runTransaction: RequestContext<'requestSignInCode'>['runTransaction'],
  contactKey: string,
  requestId: string,
): Promise<void> {
  for (let pollCount = 0; pollCount < maxSendPollCount; pollCount += 1) {
    const isSent = await runTransaction((db) =>
      db.queryValue<boolean | null>(sql`select is_sign_in_code_sent(${contactKey}, ${requestId})`),
    );
    if (isSent) return;
    if (isSent === null) break;
    await setTimeout(sendPollIntervalMs);
  }
  throw createApiError('sign_in_unavailable');
}

export function createSignInRoutes(services: Services): Route[] {
  const { settings, signer, reportError } = services;

  function readContact(input: { contact: string; country?: string }): Contact {
    const contact = parseContact(input.contact, input.country ?? settings.smsCountries[0]);
    if (!contact) throw createApiError('invalid_contact');
    return contact;
  }

  function computeCodeKey({ address }: Contact, code: string): string {
    return signer.computeKey('sign-in-code', `${address}:${code}`);
  }

  return [
    defineManualRoute('requestSignInCode', async ({ input, reply, runTransaction }) => {
      const clientAddress = normalizeClientAddress(reply.request.ip);
      const contact = readContact(input);
      if (contact.kind === 'phone' && !settings.smsCountries.includes(contact.country ?? '')) {
        throw createApiError('sms_country_unsupported');
      }

      const code = generateCode();
      const contactKey = computeContactKey(signer, contact.address);
      const requestId = input.id ?? randomUUID();
      const isNewRequest = await runTransaction((db) =>
        db.queryValue<boolean>(sql`
          select store_sign_in_code(
            ${contactKey}, ${computeCodeKey(contact, code)}, ${requestId},
            ${signer.computeKey('sign-in-client', clientAddress)}, ${settings.signInLimits})`),
      );
      if (!isNewRequest) return waitForSentCode(runTransaction, contactKey, requestId);

      const result = await sendSignInCode(services, contact, code).catch(reportError);
      if (result === 'sent') {
        return runTransaction((db) =>
          db.execute(sql`select mark_sign_in_code_sent(${contactKey}, ${requestId})`),
        );
      }
      await runTransaction((db) =>
        db.execute(sql`select discard_sign_in_code(${contactKey}, ${requestId})`),
      );
      throw createApiError(
        result === 'undeliverable' ? 'undeliverable_contact' : 'sign_in_unavailable',
      );
    }),

    defineManualRoute('verifySignInCode', async ({ input, runTransaction }) => {
      const contact = readContact(input);
      // The refusal comes after the commit, so that a failed attempt is counted.
      const [session] = await runTransaction((db) =>
        db.queryRows<Session>(sql`
          select account_id as user_id, id as session_id from verify_sign_in_code(
            ${contact.address}, ${contact.kind === 'phone' ? contact.country : null},
            ${computeContactKey(signer, contact.address)}, ${computeCodeKey(contact, input.code)},
            ${input.id ?? randomUUID()})`),
      );
      if (!session) throw createApiError('wrong_code');
      return { token: signer.sessionTokens.signToken(session), accountId: session.userId };
    }),

    defineRoute('signOut', ({ db, session }) =>
      db.execute(sql`delete from sessions where id = ${session.sessionId}`),
    ),
  ];
}
