import { limits, type Page } from '@pov/contract';
import { omit } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queries } from './createDatabase';

/** `rows` were read with a limit of `pageSize + 1`. The extra row shows that another page follows. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const cursorRow = rows.length > pageSize ? items.at(-1) : undefined;
  return { items, cursor: cursorRow ? getCursor(cursorRow) : null };
}

/** Pages `query` by its unique `position` column, highest first. The items lack that column. */
export async function queryPage<Row extends object>(
  db: Queries,
  query: Sql,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const rows = await db.queryRows<Row & { position: number }>(sql`
    select * from (${query}) page
    where position < ${cursor ?? Number.MAX_SAFE_INTEGER}::bigint
    order by position desc
    limit ${raw(String(limits.pageSize + 1))}`);
  const page = buildPage(rows, limits.pageSize, ({ position }) => String(position));
  return { ...page, items: page.items.map((row) => omit(row, ['position']) as Row) };
}
