import type { Page } from 'playwright-core';
import { moderatorContact } from '../seed/demoPeople';
import type { SentMessage } from '../server/SentMessage';

export const phoneViewport = { width: 390, height: 780 };
const consoleViewport = { width: 1360, height: 800 };
const captureIntervalMs = 700;

export interface AppScreen {
  caption: string;
  png: Buffer;
}

/** Repeats the screenshot until two in a row are equal, so that no photo is still loading. */
async function captureStablePage(page: Page): Promise<Buffer> {
  let previousPng: Buffer = Buffer.alloc(0);
  for (;;) {
    await page.waitForTimeout(captureIntervalMs);
    const png = await page.screenshot();
    if (png.equals(previousPng)) return png;
    previousPng = png;
  }
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function openMainTab(page: Page, name: string): Promise<void> {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

async function scrollToCard(page: Page, question: string): Promise<void> {
  await page.getByRole('article', { name: question }).evaluate((card) => {
    card.style.scrollMarginTop = '12px';
    card.scrollIntoView();
  });
}

export async function captureAppScreens(page: Page): Promise<AppScreen[]> {
  const screens: AppScreen[] = [];
  async function captureScreen(caption: string, colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    screens.push({ caption, png: await captureStablePage(page) });
  }

  // The workbench signs phone 1 in as Sam before it shows the phone.
  await page.goto('/');
  await page.getByTitle('Phone 1').waitFor();
  await page.setViewportSize(phoneViewport);
  await page.goto('/phone?id=1');

  await scrollToCard(page, 'Too loud for the office?');
  await captureScreen('Vote in one tap', 'light');

  const question = 'Which bag for the wedding?';
  await page.getByRole('article', { name: question }).getByLabel('Love A').click();
  await page.getByLabel(/your choice/).waitFor();
  await scrollToCard(page, question);
  await captureScreen('Then see the split', 'dark');

  await openMainTab(page, 'Profile');
  await pressButton(page, 'My asks');
  await pressButton(page, /^Worth it at full price/);
  await page.getByText('They only get better with wear').waitFor();
  await captureScreen('Watch your votes arrive', 'light');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openMainTab(page, 'Circles');
  await pressButton(page, /^June wedding/);
  await page.getByRole('tab', { name: 'Cart' }).click();
  await page.getByRole('checkbox', { name: 'Compare Navy floral' }).click();
  await page.getByRole('checkbox', { name: 'Compare Red floral' }).click();
  await captureScreen('Shop with your circle', 'dark');
  return screens;
}

export async function captureConsole(page: Page): Promise<Buffer> {
  await page.setViewportSize(consoleViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/console');
  await page.getByLabel('Phone number or email').fill(moderatorContact);
  await pressButton(page, 'Send me a code');

  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  const response = await page.request.get('/dev/messages');
  const [latestMessage] = (await response.json()) as [SentMessage];
  await codeField.fill(latestMessage.code);
  await pressButton(page, 'Sign in');

  await pressButton(page, /^Nothing ever suits you/);
  await page.getByText('Patches sound great').waitFor();
  return captureStablePage(page);
}
