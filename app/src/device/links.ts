export interface Links {
  /** The link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Returns the function that removes `listener`. */
  addUrlListener(listener: (url: string) => void): () => void;
  openInBrowser(url: string): Promise<void>;
}
