export function createFakeUncaughtErrors() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves at the point where a fatal error would end the app. */
    emitError: (error) => Promise.all([...listeners].map((listener) => listener(error))),
  };
}
