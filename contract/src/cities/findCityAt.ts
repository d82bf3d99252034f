import { parseCities, type City } from './parseCities';

interface Coordinates {
  latitude: number;
  longitude: number;
}

const earthRadiusKm = 6371;
/** The list has no boundaries, so a city is taken to be a disc of this many people per km². */
const populationDensity = 5000;
const minRadiusKm = 2;
const maxDistanceKm = 100;
/** An entry inside a city of its region that is this many times larger is one of its districts. */
const districtPopulationRatio = 3;

/** The haversine distance. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const latitudeFactor = Math.cos(toRadians(from.latitude)) * Math.cos(toRadians(to.latitude));
  const angle =
    haversine(to.latitude - from.latitude) +
    latitudeFactor * haversine(to.longitude - from.longitude);
  return 2 * earthRadiusKm * Math.asin(Math.sqrt(angle));
}

/** 0 at the city's centre and 1 at its estimated edge. */
function getRelativeDistance(city: City, position: Coordinates): number {
  const radiusKm = Math.sqrt(city.population / populationDensity / Math.PI);
  return getDistanceKm(city, position) / Math.max(minRadiusKm, radiusKm);
}

function isDistrictOf(district: City, city: City): boolean {
  return (
    district.region === city.region &&
    city.population >= district.population * districtPopulationRatio &&
    getRelativeDistance(city, district) <= 1
  );
}

/** The city at `position`, not a district of it. Null if the list has none within 100 km. */
export function findCityAt(position: Coordinates): City | null {
  // Most populous first, so that a district resolves to the largest city around it.
  const nearbyCities = parseCities().filter(
    (city) => getDistanceKm(city, position) <= maxDistanceKm,
  );
  const [closest] = [...nearbyCities].sort(
    (a, b) => getRelativeDistance(a, position) - getRelativeDistance(b, position),
  );
  if (!closest) return null;
  const isDistrict = (entry: City) => nearbyCities.some((city) => isDistrictOf(entry, city));
  return nearbyCities.find((city) => isDistrictOf(closest, city) && !isDistrict(city)) ?? closest;
}
