import { readFile } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import type { Server } from '@pov/server';
import { webAssetBase, webEntries } from '../../../console/webEntries';
import { serveNotFoundPage } from './serveNotFoundPage';

/** In development, the phone preview has `/`. */
const pageRoutes = { ...webEntries, 'pages.html': ['/', ...webEntries['pages.html']] };

/** Serves the console and the public pages from `directory`, Vite's output. */
export async function serveWebPages(server: Server, directory: URL): Promise<void> {
  // Each asset's name holds a hash of its content.
  await server.register(fastifyStatic, {
    root: new URL('assets/', directory),
    prefix: `${webAssetBase}assets/`,
    index: false,
    wildcard: false,
    immutable: true,
    maxAge: '1y',
  });

  for (const [fileName, paths] of Object.entries(pageRoutes)) {
    const html = await readFile(new URL(fileName, directory), 'utf8');
    for (const path of paths) {
      server.get(path, (_request, reply) =>
        reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html),
      );
    }
  }

  const pagesHtml = await readFile(new URL('pages.html', directory), 'utf8');
  serveNotFoundPage(server, () => pagesHtml);
}
