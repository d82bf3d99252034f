import { findCityAt } from '@pov/contract/cities';
import { expect, test } from 'vitest';

test.each([
  ['Times Square', 'New York City, New York, United States', 40.758, -73.985],
  ['Brooklyn', 'New York City, New York, United States', 40.65, -73.95],
  ['Islington', 'London, England, United Kingdom', 51.536, -0.103],
  ['Shibuya', 'Tokyo, Japan', 35.66, 139.7],
  ['Yonkers', 'Yonkers, New York, United States', 40.93, -73.89],
  ['Oakland', 'Oakland, California, United States', 37.8, -122.27],
  ['Paris in Texas', 'Paris, Texas, United States', 33.66, -95.55],
])('%s resolves to %s', (_, expectedLabel, latitude, longitude) => {
  expect(findCityAt({ latitude, longitude }).label).toBe(expectedLabel);
});

test('the open sea resolves to no city', () => {
  expect(findCityAt({ latitude: 0, longitude: -30 })).toBeNull();
});
