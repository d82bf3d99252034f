/** The app's private files, by name. A name has no directory part. */
export interface FileStore {
  writeFile(name: string, base64: string): Promise<void>;
  /** Resolves with base64, and rejects for an unknown name. */
  readFile(name: string): Promise<string>;
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
}
