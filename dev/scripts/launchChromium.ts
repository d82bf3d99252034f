import { chromium } from 'playwright-core';
import which from 'which';

/** `CHROMIUM_PATH`, or else the `chromium` on the PATH. */
export async function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
