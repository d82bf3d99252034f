import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { DownloadError, type Sharing } from '../src/device/sharing';

const downloadDirectory = `${Dirs.CacheDir}/downloads`;

async function deleteDownloads(): Promise<void> {
  if (await FileSystem.exists(downloadDirectory)) await FileSystem.unlink(downloadDirectory);
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareDownload({ url, headers, fileName, mimeType }) {
    await deleteDownloads();
    await FileSystem.mkdir(downloadDirectory);
    const path = `${downloadDirectory}/${fileName}`;
    const response = await FileSystem.fetch(url, { headers, path });
    if (!response.ok) throw new DownloadError(response.status);
    // On Android this resolves before the chosen app has read the file, so the file must stay.
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
  deleteDownloads,
};
