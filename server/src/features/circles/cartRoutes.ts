import type { CartItem } from '@pov/contract';
import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Session } from '../../db/createDatabase';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { buildPhotoUrl } from '../photos/addresses';
import { defineCircleRoute } from './defineCircleRoute';

/** A row of the `cart_item_details` view. */
type CartItemRow = Omit<CartItem, 'photoUrl'> & { position: number };

export function createCartRoutes({ signer }: Services): Route[] {
  function presentCartItem(session: Session, row: CartItemRow): CartItem {
    return { ...omit(row, ['position']), photoUrl: buildPhotoUrl(signer, session, row.photoId) };
  }

  return [
    defineRoute('addCartItem', async ({ db, session, input: { circleId, id, photoId, note } }) => {
      await db.execute(sql`select add_cart_item(${circleId}, ${id}, ${photoId}, ${note})`);
      const row = await db.queryRow<CartItemRow>(
        sql`select * from cart_item_details where id = ${id}`,
      );
      return presentCartItem(session, row);
    }),

    defineCircleRoute('listCartItems', async ({ db, session, input }) => {
      const rows = await db.queryRows<CartItemRow>(
        sql`select * from cart_item_details where circle_id = ${input.circleId} order by position desc`,
      );
      return { items: rows.map((row) => presentCartItem(session, row)) };
    }),

    defineRoute('removeCartItem', ({ db, input }) =>
      db.execute(sql`select remove_cart_item(${input.circleId}, ${input.itemId})`),
    ),
  ];
}
