import { Linking } from 'react-native';
import type { Links } from '../src/device/links';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openInBrowser(url) {
    await Linking.openURL(url);
  },
};
