import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { defineRoute, type Route } from '../../http/defineRoute';
import { parseReportSubject } from './parseReportSubject';

export function createReportRoutes(): Route[] {
  return [
    defineRoute('createReport', ({ db, input: { id, targetType, targetId, reasonCode, note } }) =>
      db.queryRow(sql`
        select file_report(${id}, ${targetType}, ${targetId}, ${reasonCode}, ${note}) as case_number`),
    ),

    defineRoute('setReportNote', async ({ db, input }) => {
      await db.queryRow(
        sql`update reports set note = ${input.note} where id = ${input.reportId} returning id`,
      );
    }),

    defineRoute('createWebReport', ({ db, input }) => {
      const { id = randomUUID(), subject, reasonCode = 'other', description } = input;
      const { askId, username } = parseReportSubject(subject);
      return db.queryRow(sql`
        select file_web_report(
          ${id}, ${subject}, ${askId}, ${username}, ${reasonCode}, ${description}) as case_number`);
    }),
  ];
}
