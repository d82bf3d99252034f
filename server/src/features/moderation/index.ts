import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/defineRoute';
import { createReportRoutes } from './reportRoutes';

export const moderationFeature: Feature = {
  createRoutes: () => [
    ...createReportRoutes(),
    defineRoute('reviewPhoto', ({ db, input }) =>
      db.execute(sql`select review_photo(${input.photoId}, ${input.action}, ${input.reasonCode})`),
    ),
  ],
};
