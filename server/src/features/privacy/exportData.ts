import { camelCase, chunk, omit } from 'es-toolkit';
import sql, { empty, raw } from 'sql-template-tag';
import type { RequestContext } from '../../http/defineRoute';
import type { PhotoStore } from '../../ports';
import { buildStoreKey } from '../photos/buildStoreKey';

type RunTransaction = RequestContext<'exportData'>['runTransaction'];
type Row = Record<string, unknown>;

/** Each has a view `exported_<section>` in views.sql, and becomes one array of the file. */
const sections = [
  'sessions',
  'asks',
  'votes',
  'point_transactions',
  'pro_requests',
  'pro_verdicts',
  'friendships',
  'blocks',
  'circles',
  'circle_invites',
  'messages',
  'message_reactions',
  'polls',
  'poll_votes',
  'cart_items',
  'notifications',
  'reports',
  'moderation_decisions',
  'photos',
] as const;
type Section = (typeof sections)[number];

const rowsPerPage = 1000;
const concurrentPhotoReads = 4;

/** Each page is a transaction of its own, so a slow download holds no database connection. */
async function* readPages(runTransaction: RunTransaction, section: Section): AsyncGenerator<Row[]> {
  let afterLastRow = empty;
  for (;;) {
    const query = sql`
      select * from ${raw(`exported_${section}`)} ${afterLastRow}
      order by sort_key limit ${raw(String(rowsPerPage))}`;
    const rows = await runTransaction((db) => db.queryRows<Row>(query));
    if (rows.length > 0) yield rows.map((row) => omit(row, ['sortKey']));
    if (rows.length < rowsPerPage) return;
    afterLastRow = sql`where sort_key > ${rows.at(-1)?.sortKey}`;
  }
}

async function* addPhotoFiles(
  pages: AsyncIterable<Row[]>,
  photoStore: PhotoStore,
): AsyncGenerator<Row[]> {
  async function addPhotoFile(photo: Row): Promise<Row> {
    // Such a file is kept as evidence alone, and is never handed out again.
    if (photo.rejectionReason === 'childSafety') return { ...photo, jpegBase64: null };
    const bytes = await photoStore.getPhoto(buildStoreKey(photo.id as string, 'full'));
    return { ...photo, jpegBase64: bytes && Buffer.from(bytes).toString('base64') };
  }
  for await (const page of pages) {
    for (const photos of chunk(page, concurrentPhotoReads)) {
      yield await Promise.all(photos.map(addPhotoFile));
    }
  }
}

/** The export's JSON text in pieces, with one row per line. */
export async function* generateExport(
  account: Row,
  runTransaction: RunTransaction,
  photoStore: PhotoStore,
): AsyncGenerator<string> {
  yield `{\n"exportedAt": "${new Date().toISOString()}",\n"account": ${JSON.stringify(account)}`;
  for (const section of sections) {
    yield `,\n"${camelCase(section)}": [`;
    const pages = readPages(runTransaction, section);
    let separator = '\n';
    for await (const rows of section === 'photos' ? addPhotoFiles(pages, photoStore) : pages) {
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '\n}\n';
}
