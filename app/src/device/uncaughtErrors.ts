export interface UncaughtErrors {
  /**
   * A fatal error ends the app only after the promise of `listener` settles.
   * Returns the function that removes the listener.
   */
  addListener(listener: (error: unknown) => Promise<void>): () => void;
}
