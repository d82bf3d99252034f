import { randomUUID } from 'node:crypto';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFaultyPhone, deliveries, outcomes } from '../support/createFaultyPhone';
import { createPhoto } from '../support/photos';
import { setUpWorld } from '../support/setUpWorld';

// Skips the outbox's backoff after a 503.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback) => setTimeout(callback, 0),
  setInterval,
  clearTimeout,
  clearInterval,
});

const world = await setUpWorld();
const faultArbitrary = fc.record({
  delivery: fc.constantFrom(...deliveries),
  outcome: fc.constantFrom(...outcomes),
});
const scheduleArbitrary = fc.array(fc.option(faultArbitrary, { freq: 3 }), {
  minLength: 2,
  maxLength: 8,
});

test('in 200 random fault schedules, a queued vote and ask each count exactly once', async () => {
  const votedAsk = await world.createAsk(await world.createUser());
  const photoBase64 = (await createPhoto()).toString('base64');

  async function runSchedule(faults) {
    const user = await world.createUser();
    const phone = createFaultyPhone(world.serverUrl, user, faults);
    const askId = randomUUID();
    const common = { question: 'Too loud?', queuedAtMs: Date.now() };
    onlineManager.setOnline(false);
    const outbox = await phone.launchApp();
    await outbox.directory.writeFile(`${askId}.jpg`, photoBase64);
    await outbox.enqueueItem({
      ...common,
      kind: 'vote',
      id: randomUUID(),
      askId: votedAsk.id,
      choice: 'yes',
    });
    await outbox.enqueueItem({
      ...common,
      kind: 'ask',
      id: askId,
      photos: [{ id: askId }],
      duration: '1h',
      audience: 'everyone',
    });

    await phone.drainOutbox();

    const rowCounts = await world.query(
      `select (select count(*)::integer from votes where voter_id = $1) as votes,
              (select count(*)::integer from asks where owner_id = $1) as asks,
              (select count(*)::integer from photos where owner_id = $1) as photos,
              (select points from balances where user_id = $1) as points`,
      [user.id],
    );
    expect(rowCounts).toEqual([{ votes: 1, asks: 1, photos: 1, points: 1 }]);
  }

  await fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), { seed: 3, numRuns: 200 });
}, 240_000);
