import sql from 'sql-template-tag';
import { createApiError } from '@pov/contract';
import { once } from 'es-toolkit';
import type { Feature } from '../../feature';
import { defineManualRoute } from '../../http/defineRoute';
import { buildOpenApiDocument } from './buildOpenApiDocument';

export const systemFeature: Feature = {
  createRoutes: () => [
    defineManualRoute('getHealth', async ({ runTransaction }) => {
      await runTransaction((db) => db.execute(sql`select`)).catch(() => {
        throw createApiError('unavailable');
      });
      return { status: 'ok' as const };
    }),
    defineManualRoute('getOpenApiDocument', once(buildOpenApiDocument)),
  ],
};
