export * from './findCityAt';
export * from './parseCities';
