// Writes the README's pictures to docs/images, from the demo seed on a temporary database.
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { createDatabase, dropDatabase } from '../server/databases';
import { startDevServer } from '../server/startDevServer';
import { launchChromium } from '../scripts/launchChromium';
import { captureAppScreens, captureConsole } from './captureScreens';
import { renderPhoneStrip } from './renderPhoneStrip';

const outputDirectory = join(import.meta.dirname, '../../docs/images');

async function writePicture(fileName: string, png: Buffer): Promise<void> {
  const path = join(outputDirectory, fileName);
  // A 256-colour palette keeps each file under 400 KB.
  const { size } = await sharp(png).png({ palette: true, dither: 0.6, effort: 10 }).toFile(path);
  console.log(`Wrote ${path} (${Math.round(size / 1000)} KB)`);
}

async function writePictures(serverUrl: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      baseURL: serverUrl,
      deviceScaleFactor: 1.5,
      reducedMotion: 'reduce',
    });
    // Vite compiles the app during the first page load.
    page.setDefaultTimeout(120_000);
    await mkdir(outputDirectory, { recursive: true });
    await writePicture('app.png', await renderPhoneStrip(page, await captureAppScreens(page)));
    await writePicture('console.png', await captureConsole(page));
  } finally {
    await browser.close();
  }
}

const databaseName = `pov_screenshots_${randomUUID().slice(0, 8)}`;
const databaseUrl = await createDatabase(databaseName);
const dataDirectory = await mkdtemp(join(tmpdir(), 'pov-screenshots-'));
try {
  const { server, serverUrl } = await startDevServer({ databaseUrl, dataDirectory, port: 0 });
  await writePictures(serverUrl).finally(() => server.close());
} finally {
  await dropDatabase(databaseName);
  await rm(dataDirectory, { recursive: true });
}
