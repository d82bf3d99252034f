import { Readable } from 'node:stream';
import { ApiError, exportFileName, hasErrorCode } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import { defineManualRoute, type Route } from '../../http/defineRoute';
import { generateExport } from './exportData';

export function createPrivacyRoutes({ database, ports, settings, reportError }: Services): Route[] {
  function isAccountDeleted(accountId: string): Promise<boolean> {
    return database.runRequest(null, 'public', (db) =>
      db.queryValue<boolean>(sql`select is_account_deleted(${accountId})`),
    );
  }

  /** The status is already sent when a piece fails, so Fastify only cuts the connection. */
  async function* reportFailure(pieces: AsyncGenerator<string>): AsyncGenerator<string> {
    try {
      yield* pieces;
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      throw error;
    }
  }

  return [
    defineManualRoute('getOperator', () => ({
      name: settings.operatorName,
      email: settings.operatorEmail,
    })),

    defineManualRoute('exportData', async ({ reply, runTransaction }) => {
      const account = await runTransaction((db) =>
        db.queryRow<Record<string, unknown>>(sql`select * from exported_account`),
      );
      reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', `attachment; filename="${exportFileName}"`);
      const pieces = generateExport(account, runTransaction, ports.photoStore);
      return Readable.from(reportFailure(pieces), { objectMode: false });
    }),

    defineManualRoute('deleteAccount', async ({ session, runTransaction }) => {
      try {
        await runTransaction((db) => db.execute(sql`select delete_own_account()`));
      } catch (error) {
        // The first request revoked the session, and its repeat must still get the same answer.
        const isRepeat =
          hasErrorCode(error, 'signed_out') && (await isAccountDeleted(session.userId));
        if (!isRepeat) throw error;
      }
    }),
  ];
}
