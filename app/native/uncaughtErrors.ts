import type { UncaughtErrors } from '../src/device/uncaughtErrors';

export const uncaughtErrors: UncaughtErrors = {
  addListener(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      void listener(error).finally(() => previousHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
