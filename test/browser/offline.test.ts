import { expect, test } from 'vitest';
import { createCheckedPhoto, measureBlockContrasts } from '../app/support/pixels';
import { choosePhoto, fillField, pressButton, pressTab, waitForText } from './support/actions';
import { setUpBrowser } from './support/setUpBrowser';

const { world, openPhone } = await setUpBrowser();

test('an ask blurred offline on the preview page is posted, blurred, after a restart', async () => {
  const user = await world.createUser();
  const page = await openPhone(user, { viewport: { width: 1300, height: 1000 } });
  await page.route('**/dev/messages', (route) => route.fulfill({ json: [] }));
  await page.goto('/');
  const controls = page.getByRole('region', { name: 'Phone 1' });
  const phone = controls.frameLocator('iframe');
  const photo = await createCheckedPhoto({ width: 360, height: 480, orientation: 6 });

  await pressButton(phone, 'New ask');
  await controls.getByLabel('Offline').check();
  await choosePhoto(page, photo, () => pressButton(phone, 'Library'));
  await phone.getByRole('img', { name: 'Your photo' }).click();
  await fillField(phone, 'Your question', 'Too loud?');
  await pressButton(phone, 'Post ask');
  await waitForText(phone, "Queued. Sends when you're online.");
  await pressButton(controls, 'Restart');
  await pressButton(phone, '1 waiting');
  await controls.getByLabel('Online').check();
  await waitForText(phone, 'Nothing is waiting');

  const [ask] = (await user.api.listOwnAsks({})).items;
  const storedPhoto = await (await fetch(world.serverUrl + ask.photoAUrl)).arrayBuffer();
  const { blocks } = await measureBlockContrasts(storedPhoto);
  const getContrast = (x, y) => blocks.find((block) => block.x === x && block.y === y).contrast;
  expect(getContrast(180, 236)).toBeLessThan(16);
  expect(getContrast(180, 300)).toBeGreaterThan(200);
});

test('a restarted feed opens on its new first card, despite scroll anchoring', async () => {
  const [owner, user] = await world.createUsers(2);
  for (const question of ['Third?', 'Second?']) await world.createAsk(owner, { question });
  const page = await openPhone(user);
  const getCardTop = async (name) => (await page.getByRole('article', { name }).boundingBox()).y;
  const listTop = await getCardTop('Second?');
  await world.createAsk(owner, { question: 'First?' });

  await pressTab(page, 'Feed');

  expect(await getCardTop('First?')).toBe(listTop);
});
