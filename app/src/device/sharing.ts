/** The system's share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Downloads `url` to a temporary file, offers that file and then deletes it. */
  shareDownload(download: {
    url: string;
    headers: Record<string, string>;
    fileName: string;
  }): Promise<void>;
}
