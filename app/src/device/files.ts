/** The app's private files, by name. A name has no directory part. */
export interface FileStore {
  writeFile(name: string, base64: string): Promise<void>;
  /** Resolves with base64, and rejects for an unknown name. */
  readFile(name: string): Promise<string>;
  /** Rejects, and leaves no file of that name, unless `url` answers with a complete image. */
  downloadFile(name: string, url: string): Promise<void>;
  /** A URI that `Image` can show. */
  getFileUri(name: string): Promise<string>;
  /** Does nothing for an unknown name. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
}

/** A captive portal answers 200 too, so the content type is checked as well. */
export function assertImageResponse(status: number, contentType: unknown): void {
  if (status !== 200 || !String(contentType).startsWith('image/'))
    throw new Error(`Download failed with status ${status} and type ${String(contentType)}.`);
}
