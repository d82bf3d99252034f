import pg from 'pg';
import { parseDatabaseUrl } from './connection';

/** `contact` is in canonical form. Resolves with false if no account has it. */
export async function setModeratorRole(
  databaseUrl: string,
  contact: string,
  isModerator: boolean,
): Promise<boolean> {
  const client = new pg.Client(parseDatabaseUrl(databaseUrl));
  await client.connect();
  try {
    const { rowCount } = await client.query(
      'update accounts set is_moderator = $2 where contact = $1',
      [contact, isModerator],
    );
    return rowCount === 1;
  } finally {
    await client.end();
  }
}
