import table from './cities.json';

export interface City {
  /** The GeoNames id. */
  id: number;
  name: string;
  /** "Paris, Texas, United States". */
  label: string;
  region: string;
  country: string;
  latitude: number;
  longitude: number;
  population: number;
}

function parseRows(percentEncodedText: string): string[][] {
  return decodeURIComponent(percentEncodedText)
    .split('\n')
    .map((row) => row.split('|'));
}

/** Every city, most populous first. The list is stored as text, so it costs nothing until read. */
export function parseCities(): City[] {
  const regions = parseRows(table.regions);
  return parseRows(table.cities).map(
    ([id, name = '', regionIndex, latitude, longitude, thousands]) => {
      const [regionName = '', countryName, country = ''] = regions[Number(regionIndex)] ?? [];
      return {
        id: Number(id),
        name,
        label: [name, regionName !== name && regionName, countryName].filter(Boolean).join(', '),
        region: regionName,
        country,
        latitude: Number(latitude),
        longitude: Number(longitude),
        population: Number(thousands) * 1000,
      };
    },
  );
}
