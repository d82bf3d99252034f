import type { AppErrorReport } from '@pov/contract';
import type { Services } from '../../feature';
import { defineManualRoute, type Route } from '../../http/defineRoute';

function buildAppError({ name, origin, platform, frames }: AppErrorReport): Error {
  const message = `${origin} error on ${platform}`;
  const stack = [`${name}: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new Error(message), { name, stack });
}

export function createMonitoringRoutes({ ports: { monitor }, logger }: Services): Route[] {
  return [
    defineManualRoute('getLiveness', () => ({ status: 'ok' as const })),

    defineManualRoute('getFlags', async ({ session, runTransaction }) => {
      // Checks the session, and holds no connection while the monitor answers.
      await runTransaction(() => Promise.resolve());
      return { boost_enabled: await monitor.isFlagEnabled('boost_enabled', session.userId) };
    }),

    defineManualRoute('reportAppError', ({ input }) => {
      const error = buildAppError(input);
      logger.warn({ err: error }, 'app error');
      monitor.captureError(error, 'app');
    }),
  ];
}
