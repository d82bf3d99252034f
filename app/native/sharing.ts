import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Sharing } from '../src/device/sharing';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareDownload({ url, headers, fileName }) {
    const path = `${Dirs.CacheDir}/${fileName}`;
    const response = await FileSystem.fetch(url, { headers, path });
    try {
      if (!response.ok) throw new Error(`Download failed with status ${response.status}.`);
      await Share.open({ url: `file://${path}`, failOnCancel: false });
    } finally {
      await FileSystem.unlink(path);
    }
  },
};
