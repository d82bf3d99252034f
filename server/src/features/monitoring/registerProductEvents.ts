import { pick } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import { startPeriodicTask } from '../../jobs/startPeriodicTask';
import type { ProductEvent } from '../../ports';
import { productEvents } from './productEvents';

const flushIntervalMs = 500;

function buildEvent({ session, routeOptions, body }: FastifyRequest): ProductEvent | null {
  const { endpointName } = routeOptions.config;
  const definition = endpointName && productEvents[endpointName];
  if (!session || !definition) return null;
  const properties = definition.fields && pick(body as Record<string, string>, definition.fields);
  return { userId: session.userId, name: definition.name, properties };
}

/** Emits the events of adults who consented. One query checks a batch, so no request waits for it. */
export function registerProductEvents(
  server: FastifyInstance,
  { database, ports, signer, reportError }: Services,
): void {
  const pendingEvents: ProductEvent[] = [];

  async function flushEvents(): Promise<void> {
    const events = pendingEvents.splice(0);
    if (events.length === 0) return;
    const users = await database.system.queryRows<{ id: string }>(sql`
      select id from users
      where id = any (${events.map(({ userId }) => userId)})
        and allows_analytics and status = 'active' and not is_teen(birth_date, time_zone)`);
    const consentingUserIds = new Set(users.map(({ id }) => id));

    for (const event of events.filter(({ userId }) => consentingUserIds.has(userId))) {
      // Other users can see a user's id, so the monitor gets a pseudonym instead.
      const pseudonym = signer.computeKey('analytics', event.userId);
      ports.monitor.captureEvent({ ...event, userId: pseudonym });
    }
  }

  server.addHook('onResponse', (request, reply, done) => {
    const event = reply.statusCode < 300 && buildEvent(request);
    if (event) pendingEvents.push(event);
    done();
  });

  const stopFlushing = startPeriodicTask(flushEvents, flushIntervalMs, reportError);
  server.addHook('preClose', async () => {
    await stopFlushing();
    await flushEvents().catch(reportError);
  });
}
