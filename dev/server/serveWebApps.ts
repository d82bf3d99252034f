import { readFile } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import { join } from 'node:path';
import type { Server } from '@pov/server';
import type { RouteShorthandOptions } from 'fastify';
import { createServer as createViteServer, type InlineConfig } from 'vite';
import { consoleViteConfig } from '../../console/viteConfig';
import { webEntries } from '../../console/webEntries';
import { serveNotFoundPage } from '../../production/src/web/serveNotFoundPage';
import { previewEntries, previewViteConfig } from '../preview/viteConfig';

interface WebApp {
  config: InlineConfig & { root: string; base: string };
  entries: Record<string, string[]>;
}

export const webApps: WebApp[] = [
  { config: previewViteConfig, entries: previewEntries },
  { config: consoleViteConfig, entries: webEntries },
];

/** Vite and the preview use inline scripts, which the content security policy would block. */
export const inlineScriptRouteOptions: RouteShorthandOptions = {
  onRequest(_request, reply, done) {
    reply.raw.removeHeader('content-security-policy');
    done();
  },
};

/**
 * Fastify answers every upgrade on its port, so those outside `/api` are diverted to the returned
 * server, which never listens. Vite takes its hot-reload sockets from there.
 */
function divertHotReloadUpgrades({ server: httpServer }: Server) {
  const hotReloadServer = createHttpServer();
  const apiListeners = httpServer.listeners('upgrade');
  httpServer.removeAllListeners('upgrade');
  httpServer.on('upgrade', (request, socket, head) => {
    if (!request.url?.startsWith('/api/')) hotReloadServer.emit('upgrade', request, socket, head);
    else for (const listener of apiListeners) listener.call(httpServer, request, socket, head);
  });
  return hotReloadServer;
}

/** Serves the preview, the console and the public pages on the API's port, with hot reload. */
export async function serveWebApps(server: Server): Promise<void> {
  const hotReloadServer = divertHotReloadUpgrades(server);

  for (const { config, entries } of webApps) {
    const vite = await createViteServer({
      ...config,
      appType: 'custom',
      logLevel: 'warn',
      server: { middlewareMode: true, hmr: { server: hotReloadServer }, forwardConsole: false },
    });
    server.addHook('preClose', () => vite.close());

    server.get(`${config.base}*`, inlineScriptRouteOptions, (request, reply) => {
      reply.hijack();
      vite.middlewares(request.raw, reply.raw);
    });

    async function readHtml(file: string): Promise<string> {
      return vite.transformIndexHtml(`/${file}`, await readFile(join(config.root, file), 'utf8'));
    }
    for (const [file, paths] of Object.entries(entries)) {
      for (const path of paths) {
        server.get(path, inlineScriptRouteOptions, async (_request, reply) =>
          reply.type('text/html').send(await readHtml(file)),
        );
      }
    }
    if (config === consoleViteConfig) {
      serveNotFoundPage(server, () => readHtml('pages.html'), inlineScriptRouteOptions);
    }
  }
}
