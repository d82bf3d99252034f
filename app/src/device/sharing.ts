interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** The server answered a download with an error status. */
export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with status ${status}.`);
  }
}

/** The system's share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Streams `url` to a file in the app's cache, then offers that file. */
  shareDownload(download: Download): Promise<void>;
  /** Deletes the files that `shareDownload` left in the cache. */
  deleteDownloads(): Promise<void>;
}
