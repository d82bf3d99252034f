import { DownloadError, type Sharing } from '../../../app/src/device/sharing';

export const sharing: Sharing = {
  shareText: (text) => Promise.resolve(void prompt('The share sheet would offer this:', text)),
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(response.status);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  // The browser saves the file outside the app.
  deleteDownloads: () => Promise.resolve(),
};
