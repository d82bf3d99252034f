import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from '../../dev/scripts/launchChromium';
import { buildDatabaseUrl, dropDatabase } from '../../dev/server/databases';
import { waitUntil } from '../support/waitUntil';

async function startDevProcess(databaseUrl) {
  const homeDirectory = await mkdtemp(join(tmpdir(), 'pov-home-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { PATH: process.env.PATH, HOME: homeDirectory, PORT: '0', DATABASE_URL: databaseUrl },
  });
  const devProcess = { output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (data) => (devProcess.output += data));
  onTestFinished(async () => {
    child.kill();
    await devProcess.closed;
    await rm(homeDirectory, { recursive: true });
  });
  return devProcess;
}

test('the dev command creates and seeds a database, and a demo account votes in its preview', async () => {
  const databaseName = `pov_test_${randomUUID().slice(0, 8)}`;
  onTestFinished(() => dropDatabase(databaseName));
  const devProcess = await startDevProcess(buildDatabaseUrl(databaseName));
  const [previewUrl] = await waitUntil(() => devProcess.output.match(/http:\S+/), 120_000);

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 1400, height: 1000 } });
  page.setDefaultTimeout(120_000);
  await page.goto(previewUrl);
  const phone = page.frameLocator('[title="Phone 1"]');
  await phone.getByRole('button', { name: 'Love it' }).first().click();

  expect(await phone.getByLabel(/your choice/).getAttribute('aria-label')).toMatch(
    /^Love it: \d+ votes, \d+%/,
  );
}, 240_000);

test('the dev command names DATABASE_URL in one line when PostgreSQL is out of reach', async () => {
  const closingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void closingServer.close());
  await once(closingServer, 'listening');
  const devProcess = await startDevProcess(
    `postgres://127.0.0.1:${closingServer.address().port}/demo`,
  );

  expect(await devProcess.closed).toEqual([1, null]);
  expect(devProcess.output).toMatch(/^[^\n]*DATABASE_URL[^\n]*\n$/);
});
