import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../src/device/location';

export const locator: Locator = {
  getCoarseLocation: () =>
    new Promise((resolve, reject) => {
      Geolocation.setRNConfiguration({ skipPermissionRequests: true });
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        ({ message }) => reject(new Error(message)),
        { enableHighAccuracy: false, timeout: 15_000, maximumAge: 600_000 },
      );
    }),
};
