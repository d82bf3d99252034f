import { createApiError, foldText, limits } from '@pov/contract';
import { parseCities, type City } from '@pov/contract/cities';
import { once, sortBy } from 'es-toolkit';

/** Starts with a space, so that `includes` on two results matches at word starts only. */
function toSearchText(text: string): string {
  const words = foldText(text)
    .replace(/['’‘ʻ]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  return words
    .map((word) => ` ${word}`)
    .join('')
    .replace(/ st(?= )/g, ' saint');
}

const loadCities = once(() =>
  parseCities().map((city) => ({
    city,
    searchText: toSearchText(`${city.label} ${city.country}`),
  })),
);

export function getCity(cityId: number): City {
  const entry = loadCities().find(({ city }) => city.id === cityId);
  if (!entry) throw createApiError('unknown_city');
  return entry.city;
}

/** Whole-name matches first, then name prefixes, then other matches. Larger cities break ties. */
export function searchCities(query: string): City[] {
  const queryText = toSearchText(query);
  const words = queryText.split(/(?= )/);
  const matches = loadCities().filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );

  function rankMatch({ searchText }: { searchText: string }): number {
    if (searchText.startsWith(`${queryText} `)) return 0;
    return searchText.startsWith(queryText) ? 1 : 2;
  }
  return sortBy(matches, [rankMatch])
    .slice(0, limits.pageSize)
    .map(({ city }) => city);
}
