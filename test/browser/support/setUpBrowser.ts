import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { afterAll, afterEach, expect } from 'vitest';
import { previewViteConfig } from '../../../dev/preview/viteConfig';
import { launchChromium } from '../../../dev/scripts/launchChromium';
import { inlineScriptRouteOptions, webApps } from '../../../dev/server/serveWebApps';
import { setUpWorld } from '../../support/setUpWorld';
import { storeSession } from './storeSession';

async function serveBuiltWebApps(server) {
  const root = process.env.TEST_WEB_DIRECTORY;
  await server.register(fastifyStatic, { root, wildcard: false });
  for (const { config, entries } of webApps) {
    // The console and the public pages keep their content security policy. The preview has none.
    const routeOptions = config === previewViteConfig ? inlineScriptRouteOptions : {};
    for (const [file, paths] of Object.entries(entries)) {
      const html = await readFile(join(root, config.base, file));
      for (const path of paths)
        server.get(path, routeOptions, (_, reply) => reply.type('text/html').send(html));
    }
  }
}

/** `setUpWorld` with Chromium. A test fails if one of its pages throws. */
export async function setUpBrowser(options = {}) {
  const world = await setUpWorld({ ...options, beforeListen: serveBuiltWebApps });
  const browser = await launchChromium();
  const pageErrors = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors.splice(0)).toEqual([]);
  });
  afterAll(() => browser.close());

  async function openPage(path, contextOptions = {}) {
    const page = await browser.newPage({
      baseURL: world.serverUrl,
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    page.setDefaultTimeout(60_000);
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(path);
    return page;
  }

  /** The app on a phone-sized page, signed in as `user` if one is given. */
  async function openPhone(user = undefined, contextOptions = {}) {
    const page = await openPage('/api/health', {
      viewport: { width: 390, height: 800 },
      ...contextOptions,
    });
    if (user) await storeSession(page, user);
    await page.goto('/phone');
    return page;
  }

  return { world, openPage, openPhone };
}
