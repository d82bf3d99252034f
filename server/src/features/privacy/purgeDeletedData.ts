import { photoSizes } from '@pov/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../../db/createDatabase';
import type { Services } from '../../feature';
import type { PhotoStore } from '../../ports';
import { buildStoreKey } from '../photos/buildStoreKey';

const concurrentPhotoDeletions = 8;

/** Repeats `query`, which returns a row count, until that count is zero. */
async function runAllSlices(db: Queries, query: Sql): Promise<void> {
  let rowCount: number;
  do rowCount = await db.queryValue<number>(query);
  while (rowCount > 0);
}

async function purgeAsks(db: Queries): Promise<void> {
  for (;;) {
    const askIds = await db.queryValue<string[]>(sql`select list_purgeable_ask_ids()`);
    if (askIds.length === 0) return;
    await db.execute(sql`select detach_asks(${askIds})`);
    await db.execute(sql`select purge_asks(${askIds})`);
  }
}

async function purgeAccount(db: Queries, userId: string): Promise<void> {
  await runAllSlices(db, sql`select purge_votes_of_user(${userId})`);
  await db.execute(sql`select purge_account(${userId})`);
}

async function deletePhotoFiles(db: Queries, photoStore: PhotoStore): Promise<void> {
  for (;;) {
    const photoIds = await db.queryValue<string[]>(
      sql`select array(select photo_id from photo_file_deletions limit ${concurrentPhotoDeletions})`,
    );
    if (photoIds.length === 0) return;
    const keys = photoIds.flatMap((id) => photoSizes.map((size) => buildStoreKey(id, size)));
    await Promise.all(keys.map((key) => photoStore.deletePhoto(key)));
    await db.execute(sql`delete from photo_file_deletions where photo_id = any (${photoIds})`);
  }
}

/** Finds its work in the tables, so a run that was interrupted is completed by the next one. */
export async function purgeDeletedData({ database, ports, reportError }: Services): Promise<void> {
  const db = database.system;
  await purgeAsks(db);
  await runAllSlices(db, sql`select purge_circle_messages()`);

  const users = await db.queryRows<{ id: string }>(
    sql`select id from users where status = 'deleted'`,
  );
  // One failing account must not hold up the others.
  for (const { id } of users) await purgeAccount(db, id).catch(reportError);

  await runAllSlices(db, sql`select purge_unused_photos()`);
  await deletePhotoFiles(db, ports.photoStore);
}
