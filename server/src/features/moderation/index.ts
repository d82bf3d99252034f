import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/defineRoute';

export const moderationFeature: Feature = {
  createRoutes: () => [
    defineRoute('reviewPhoto', ({ db, input }) =>
      db.execute(sql`select review_photo(${input.photoId}, ${input.action}, ${input.reasonCode})`),
    ),
  ],
};
