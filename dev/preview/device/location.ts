import type { Locator } from '../../../app/src/device/location';

/** Preview phones are in central Lisbon. */
export const locator: Locator = {
  getCoarseLocation: () => Promise.resolve({ latitude: 38.71, longitude: -9.14 }),
};
