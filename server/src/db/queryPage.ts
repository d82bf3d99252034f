import { limits, type Page } from '@pov/contract';
import { omit } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queries } from './createDatabase';

/** Pages `query` by its unique `position` column, highest first. The items lack that column. */
export async function queryPage<Row extends object>(
  db: Queries,
  query: Sql,
  cursor: string | undefined,
): Promise<Page<Row>> {
  // The extra row shows whether another page follows.
  const rows = await db.queryRows<Row & { position: number }>(sql`
    select * from (${query}) page
    where position < ${cursor ?? Number.MAX_SAFE_INTEGER}::bigint
    order by position desc
    limit ${raw(String(limits.pageSize + 1))}`);
  const pageRows = rows.slice(0, limits.pageSize);
  return {
    items: pageRows.map((row) => omit(row, ['position']) as Row),
    cursor: rows.length > limits.pageSize ? String(pageRows.at(-1)?.position) : null,
  };
}
