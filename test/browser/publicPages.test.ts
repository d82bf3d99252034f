import { readFile } from 'node:fs/promises';
import { publicPages } from '@pov/contract';
import { expect, test } from 'vitest';
import {
  fillField,
  listAccessibilityViolations,
  pressButton,
  waitForText,
} from './support/actions';
import { signInToConsole } from './support/console';
import { setUpBrowser } from './support/setUpBrowser';

const markup = '<img src=x onerror=alert(1)><b>Bo</b>';
const operatorName = `Acme ${markup}`;
const { world, openPage } = await setUpBrowser({
  settings: { operatorName, operatorEmail: 'help@acme.example' },
});

function openOnSmallPhone(path) {
  return openPage(path, { viewport: { width: 320, height: 640 } });
}

/** No axe violation in either colour scheme, and no sideways scrolling. */
async function expectUsablePage(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    expect(await listAccessibilityViolations(page), `${page.url()} ${colorScheme}`).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test("every public page is accessible and shows the operator's name as text", async () => {
  const page = await openOnSmallPhone('/support');
  const emailLink = page.getByRole('link', { name: 'help@acme.example' });
  expect(await emailLink.getAttribute('href')).toBe('mailto:help@acme.example');

  // Chromium logs an error for whatever the content security policy blocks.
  const loggedErrors = [];
  page.on('console', (entry) => entry.type() === 'error' && loggedErrors.push(entry.text()));
  for (const { path, title } of Object.values(publicPages)) {
    await page.goto(path);
    await waitForText(page, `Run by ${operatorName}`);
    expect(await page.title()).toBe(`${title} · Should I?`);
    await expectUsablePage(page);
  }
  expect(loggedErrors).toEqual([]);
});

test('the not-found page leads to the home page', async () => {
  const page = await openOnSmallPhone('about:blank');
  // The release serves these two paths. This server has the phone preview at `/`.
  const response = await page.request.get('/support');
  for (const path of ['/', '/asks/1/unknown']) {
    await page.route(path, (route) => route.fulfill({ response }));
  }
  const heading = page.getByRole('heading', { level: 1 });

  await page.goto('/asks/1/unknown');
  expect(await heading.textContent()).toBe('Page not found');
  await page.getByRole('link', { name: 'Go to the home page' }).click();
  await expect.poll(() => heading.textContent()).toBe('Ask before you buy');
  await expectUsablePage(page);
});

test('a signed-out visitor corrects a report, sends it again after a failure and gets its case number', async () => {
  const user = await world.createUser();
  const page = await openOnSmallPhone('/report');
  await fillField(page, 'What happened?', markup);
  await pressButton(page, 'Send report');
  await waitForText(page, 'Enter a link or a username.');
  await page.getByRole('radio', { name: 'Child safety' }).check();
  await expectUsablePage(page);

  await fillField(page, 'Link or username', `@${user.username}`);
  await page.route('**/api/web-reports', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await pressButton(page, 'Send report');
  await waitForText(page, "Can't connect");
  await pressButton(page, 'Send report');
  await waitForText(page, 'Your case number');

  expect(
    await world.query('select case_number, target_id, reason_code, note from reports'),
  ).toEqual([
    {
      case_number: await page.locator('.case-number strong').textContent(),
      target_id: user.id,
      reason_code: 'childSafety',
      note: markup,
    },
  ]);
});

test('a user signs in with a code, downloads their data and deletes their account', async () => {
  const user = await world.createUser({ displayName: markup });
  const page = await openOnSmallPhone('/delete-account');
  await signInToConsole(page, world, 'nobody@example.com');
  await waitForText(page, "There's no account to delete");
  await pressButton(page, 'Try another');
  await signInToConsole(page, world, user.contact);
  await waitForText(page, markup);
  await expectUsablePage(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.id).toBe(user.id);

  expect(await page.getByRole('button', { name: 'Delete for good' }).isDisabled()).toBe(true);
  await page.getByRole('checkbox', { name: "can't be undone" }).check();
  await pressButton(page, 'Delete for good');
  await waitForText(page, 'Your account is deleted');
  await expect(user.api.getMe()).rejects.toMatchObject({ code: 'signed_out' });
});

test('a sign-in link opened in a browser offers the app and leaves the code unspent', async () => {
  const contact = 'linked@example.com';
  await world.signedOutApi.requestSignInCode({ contact });
  const { pathname, hash } = new URL(world.listMessages(contact)[0].text.match(/https:\S+/)[0]);

  const page = await openOnSmallPhone(pathname + hash);
  await waitForText(page, `Run by ${operatorName}`);

  const appLink = page.getByRole('link', { name: 'Open the app' });
  expect(await appLink.getAttribute('href')).toBe(`shouldi://open/sign-in${hash}`);
  await expectUsablePage(page);
  await expect(
    world.signedOutApi.verifySignInCode({ contact, code: world.readSignInCode(contact) }),
  ).resolves.toHaveProperty('token');
});

test('a link to an ask or a user reads the same whether or not its subject exists', async () => {
  const owner = await world.createUser();
  const ask = await world.createAsk(owner);
  const page = await openOnSmallPhone('/users/nobody');
  const expectedText = await page.getByRole('main').textContent();
  expect(expectedText).toContain('This opens in the app');

  for (const path of [`/asks/${ask.id}`, `/users/${owner.username}`]) {
    await page.goto(path);
    await waitForText(page, `Run by ${operatorName}`);
    expect(await page.getByRole('main').textContent()).toBe(expectedText);
  }
});

// The address is the only text of a user that any mail holds.
test("quotes and entities in an address reach the mail's link unchanged", async () => {
  const contact = "o'x'onclick='y&lt&#60@example.com";
  await world.signedOutApi.requestSignInCode({ contact });
  const page = await openPage('about:blank');
  await page.setContent(world.listMessages(contact)[0].html);

  const link = page.getByRole('link');
  const { hash } = new URL(await link.getAttribute('href'));
  expect(new URLSearchParams(hash.slice(1)).get('contact')).toBe(contact);
  expect(await link.getAttribute('onclick')).toBeNull();
});
