import type { UncaughtErrors } from '../../../app/src/device/uncaughtErrors';

export const uncaughtErrors: UncaughtErrors = {
  addListener(listener) {
    const handleError = (event: ErrorEvent) => void listener(event.error);
    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};
