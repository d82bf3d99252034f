import { beforeEach, expect, test } from 'vitest';
import { createReportTarget, sendReport } from '../support/reportTargets';
import {
  fillField,
  listAccessibilityViolations,
  pressButton,
  waitForText,
} from './support/actions';
import { pressShortcutOf, signInToConsole, waitForCurrentItem } from './support/console';
import { setUpBrowser } from './support/setUpBrowser';

const { world, openPage } = await setUpBrowser();
const owner = await world.createUser();

const readAskState = async ({ id }) => (await owner.api.getAsk({ askId: id })).state;

async function openConsole() {
  const page = await openPage('/console', { viewport: { width: 1280, height: 800 } });
  await signInToConsole(page, world, (await world.createModerator()).contact);
  await waitForText(page, /^Live$/);
  return page;
}

async function createPendingAsk(question, duration = '1h') {
  const photoAId = await world.uploadPhoto(owner, 'unsure');
  return { ...(await world.createAsk(owner, { photoAId, question, duration })), photoId: photoAId };
}

async function expectNoViolations(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    expect(await listAccessibilityViolations(page)).toEqual([]);
  }
}

beforeEach(() =>
  world.query(
    `delete from moderation_cases; update photos set state = 'approved' where state = 'pending'`,
  ),
);

test('a member who signs in is told that they are no moderator', async () => {
  const page = await openPage('/console');
  await signInToConsole(page, world, owner.contact);
  await waitForText(page, "This account isn't a moderator.");
  await expectNoViolations(page);
});

test.each(['/console', '/delete-account'])(
  'with the server unreachable, sign-in at %s says so',
  async (path) => {
    const page = await openPage(path);
    await page.route('**/api/**', (route) => route.abort());
    await fillField(page, 'Phone number or email', owner.contact);
    await pressButton(page, 'Send me a code');
    expect(await page.getByRole('alert').innerText()).toBe("Can't sign in right now");
  },
);

test('a moderator clears the queue by keyboard, with the next photo preloaded', async () => {
  const [first, second] = [await createPendingAsk('First?'), await createPendingAsk('Second?')];
  const page = await openConsole();
  await waitForCurrentItem(page, 'First?');
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance
          .getEntriesByType('resource')
          .map(({ name }) => name)
          .join(),
      ),
    )
    .toContain(`/photos/${second.photoId}?`);

  await pressShortcutOf(page, 'Approve');
  await waitForCurrentItem(page, 'Second?');
  await pressShortcutOf(page, 'Remove');
  await page.getByRole('dialog').waitFor();
  await expectNoViolations(page);
  await page.keyboard.press('n');
  await page.keyboard.type('a 2nd ad\n');
  await pressShortcutOf(page, 'Spam or a scam');
  await waitForText(page, 'All clear');

  await pressShortcutOf(page, 'Log');
  await waitForText(page, 'a 2nd ad');
  await expectNoViolations(page);
  expect([await readAskState(first), await readAskState(second)]).toEqual(['live', 'removed']);
});

test('a reported photo arrives live, and is blurred until it is wanted', async () => {
  const target = await createReportTarget(world, 'ask');
  const page = await openConsole();
  await sendReport(target.viewer, target, { reasonCode: 'noConsent' });
  const readFilter = () =>
    page.getByAltText('Upload under review').evaluate((image) => getComputedStyle(image).filter);
  expect(await readFilter()).toContain('blur');
  await expectNoViolations(page);

  await pressShortcutOf(page, 'Show photo');
  await expect.poll(readFilter).toBe('none');
});

test("a member's flag, the word check and a web report all show, with markup as text", async () => {
  const markup = '<img src=x onerror=alert(1)><b>hi</b>';
  const flagged = await createReportTarget(world, 'message', markup);
  await flagged.author.api.updateMe({ displayName: markup });
  await sendReport(flagged.viewer, flagged, { note: markup });
  await createReportTarget(world, 'message', 'you stupid bitch');
  await world.signedOutApi.createWebReport({ subject: markup, description: markup });
  const page = await openConsole();
  const reports = page.getByRole('region', { name: 'Reports' });

  await waitForCurrentItem(page, markup);
  await waitForText(reports, markup);
  await waitForText(page.getByRole('region', { name: 'User history' }), markup);
  expect(await page.locator('img, b').count()).toBe(0);
  await expectNoViolations(page);

  await pressShortcutOf(page, 'Dismiss');
  await waitForText(reports, 'Word check');
  await pressShortcutOf(page, 'Dismiss');
  await waitForText(reports, 'Web page');
  await waitForCurrentItem(page, markup);
  expect(await page.locator('img, b').count()).toBe(0);
});

test('"Remove" upholds a reported message', async () => {
  const target = await createReportTarget(world, 'message');
  await sendReport(target.viewer, target);
  const page = await openConsole();

  await pressShortcutOf(page, 'Remove');
  await pressShortcutOf(page, 'Spam or a scam');

  await expect
    .poll(() => world.query('select state from reports where target_id = $1', [target.id]))
    .toEqual([{ state: 'actioned' }]);
  expect((await target.author.api.listMessages({ circleId: target.circleId })).items).toEqual([]);
});

test('"Suspend" on a pending photo suspends its owner', async () => {
  const uploader = await world.createUser();
  await world.createAsk(uploader, { verdict: 'unsure' });
  const page = await openConsole();

  await pressShortcutOf(page, 'Suspend');
  await pressShortcutOf(page, 'Spam or a scam');

  await expect.poll(async () => (await uploader.api.getMe()).status).toBe('suspended');
});

test("the open item shows a colleague's claim and decision, and stays until the moderator moves on", async () => {
  const { photoId } = await createPendingAsk('Shared?');
  const colleague = await world.createModerator('bo@example.com');
  const page = await openConsole();
  await waitForCurrentItem(page, 'Shared?');

  await colleague.api.claimModerationItem({ itemId: photoId });
  await waitForCurrentItem(page, 'bo is looking at this too.');
  await createPendingAsk('Sooner?', '15m');
  await colleague.api.reviewPhoto({ photoId, action: 'approve' });
  await waitForCurrentItem(page, 'Already decided by bo: Approved photo.');

  await page.getByRole('button', { name: /Shared\?/ }).waitFor({ state: 'detached' });
  await page.keyboard.press('j');
  await expect.poll(() => page.getByRole('article').innerText()).toContain('Sooner?');
});

test("a note that is being typed keeps the keyboard after a colleague's decision", async () => {
  const { photoId } = await createPendingAsk('Shared?');
  const colleague = await world.createModerator();
  const page = await openConsole();
  await pressShortcutOf(page, 'Remove');
  const noteField = page.getByLabel('Note for the log');
  await noteField.fill('just ');

  await colleague.api.reviewPhoto({ photoId, action: 'approve' });
  await waitForText(page, 'This no longer needs a decision.');
  await page.keyboard.type('an ad');
  expect(await noteField.inputValue()).toBe('just an ad');
});

test('the second click of a double click does not decide the next item', async () => {
  await createPendingAsk('First?');
  await createPendingAsk('Second?');
  const page = await openConsole();
  await pressButton(page, 'Approve');
  await waitForCurrentItem(page, 'Second?');

  await page.getByRole('button', { name: 'Approve', disabled: false }).hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  expect(await page.getByRole('main').innerText()).toContain('Second?');
});

test('a lost connection shows until the network is back', async () => {
  const page = await openConsole();
  await page.context().setOffline(true);
  expect(await page.getByRole('alert').innerText()).toContain("Can't connect.");
  await page.context().setOffline(false);
  await expect.poll(() => page.getByRole('alert').count()).toBe(0);
});

test('a decision that cannot be sent returns to the queue', async () => {
  const ask = await createPendingAsk('Unsent?');
  const page = await openConsole();
  await page.route('**/api/moderation/photos/*', (route) => route.abort());
  await pressShortcutOf(page, 'Approve');
  await waitForText(page, 'Not saved: Approved photo');
  await waitForCurrentItem(page, 'Unsent?');

  await page.unrouteAll();
  await pressShortcutOf(page, 'Approve');
  await expect.poll(() => readAskState(ask)).toBe('live');
});

test('a moderator finds a user, suspends and unsuspends them by keyboard', async () => {
  const user = await world.createUser();
  const readStatus = async () => (await user.api.getMe()).status;
  const page = await openConsole();
  await page.keyboard.type(`/${user.username}\n`);

  await pressShortcutOf(page, 'Suspend');
  await pressShortcutOf(page, 'Wrong age');
  await expect.poll(readStatus).toBe('suspended');

  await pressShortcutOf(page, 'Unsuspend');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('Age confirmed\n');
  await expect.poll(readStatus).toBe('active');
});
