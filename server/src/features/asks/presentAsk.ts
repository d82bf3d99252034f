import { describeModerationReason, type Ask, type Page } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Queries, Session } from '../../db/createDatabase';
import type { Signer } from '../../http/createSigner';
import { buildPhotoUrl } from '../photos/addresses';

/** A row of `get_ask_details`. */
export interface AskRow {
  fields: Omit<Ask, 'photoAUrl' | 'photoBUrl'>;
  photoAId: string;
  photoBId: string | null;
}

function presentAsk(signer: Signer, session: Session, row: AskRow): Ask {
  const { fields, photoAId, photoBId } = row;
  return {
    ...fields,
    photoAUrl: buildPhotoUrl(signer, session, photoAId),
    photoBUrl: photoBId && buildPhotoUrl(signer, session, photoBId),
    removalReason: fields.removalReason && describeModerationReason(fields.removalReason),
  };
}

export function presentAskPage(signer: Signer, session: Session, page: Page<AskRow>): Page<Ask> {
  return { ...page, items: page.items.map((row) => presentAsk(signer, session, row)) };
}

export async function readAsk(
  signer: Signer,
  { db, session }: { db: Queries; session: Session },
  askId: string,
): Promise<Ask> {
  const row = await db.queryRow<AskRow>(sql`select * from get_ask_details(${askId})`);
  return presentAsk(signer, session, row);
}
