interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Locator {
  getCoarseLocation(): Promise<Coordinates>;
}
