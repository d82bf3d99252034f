import { chromium } from 'playwright-core';
import which from 'which';

/** Chromium reads only its last `--disable-features`, so this list replaces Playwright's. */
const disabledFeatures = [
  // These load hidden pages with each window, which takes about a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // These contact other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // This drops input until a new page's first paint.
  'PaintHolding',
];

/** `CHROMIUM_PATH`, or else the `chromium` on the PATH. */
export async function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${disabledFeatures.join()}`],
  });
}
