import type { Page } from 'playwright-core';
import { phoneViewport, type AppScreen } from './captureScreens';

const styleSheet = `
  body { margin: 0; }
  main { display: flex; gap: 28px; width: max-content; padding: 40px 40px 28px; background: #FBD0DE; }
  figure { margin: 0; }
  img { display: block; width: ${phoneViewport.width}px; border: 8px solid #1B1720; border-radius: 36px; background: #1B1720; }
  figcaption {
    margin-top: 18px; color: #1B1720; text-align: center; letter-spacing: -0.4px;
    font: 700 26px/32px -apple-system, Inter, Roboto, system-ui, sans-serif;
  }`;

function renderFigure({ caption, png }: AppScreen): string {
  const source = `data:image/png;base64,${png.toString('base64')}`;
  return `<figure><img src="${source}"><figcaption>${caption}</figcaption></figure>`;
}

/** Returns one PNG of `screens` side by side, each in a phone's frame. */
export async function renderPhoneStrip(page: Page, screens: AppScreen[]): Promise<Buffer> {
  const figures = screens.map(renderFigure).join('');
  await page.goto('about:blank');
  await page.setContent(`<style>${styleSheet}</style><main>${figures}</main>`);
  return page.getByRole('main').screenshot();
}
