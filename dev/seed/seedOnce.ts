import { setTimeout } from 'node:timers/promises';
import { createApiClient, type ApiClient } from '@pov/contract';
import { createServer, setModeratorRole, migrateDatabase, type ServerOptions } from '@pov/server';
import { createLocalMessageSender } from '../server/createLocalMessageSender';
import { runStatement } from '../server/databases';
import type { Demo, DemoUser } from './Demo';
import { demoPeople, moderatorContact, type DemoPerson } from './demoPeople';
import { seedAsks } from './seedAsks';
import { seedCircles } from './seedCircles';
import { seedFriends } from './seedFriends';
import { seedModeration } from './seedModeration';
import { seedPros } from './seedPros';

const steps = [seedFriends, seedPros, seedAsks, seedCircles, seedModeration];
const crowdNames =
  'Ana Ben Cleo Dario Elif Femi Greta Hugo Ines Jun Kofi Luca Mina Noor Otto Pia Rui Sofia Theo'.split(
    ' ',
  );

async function waitForJobs(databaseUrl: string): Promise<void> {
  const statement =
    'select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts';
  while ((await runStatement(databaseUrl, statement)).length > 0) await setTimeout(50);
}

async function signUpPerson(
  api: ApiClient,
  username: string,
  { displayName, age, cityId }: DemoPerson,
): Promise<DemoUser> {
  const birthDate = `${new Date().getFullYear() - age}-01-01`;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const user = await api.signUp({
    birthDate,
    displayName,
    username: `${username}.demo`,
    cityId,
    timeZone,
    acceptsTerms: true,
  });
  return { ...user, api };
}

/** Fills a database that has no accounts, through a private server whose screen approves photos. */
export async function seedOnce({ databaseUrl, settings, ports }: ServerOptions): Promise<void> {
  await migrateDatabase(databaseUrl);
  if ((await runStatement(databaseUrl, 'select from app.accounts limit 1')).length > 0) return;
  console.log('Seeding the demo…');

  const codes = new Map<string, string>();
  const screening = { approvesPhotos: true };
  const server = await createServer({
    databaseUrl,
    settings,
    ports: {
      ...ports,
      messageSender: createLocalMessageSender(({ recipient, code }) => codes.set(recipient, code)),
      photoScreen: {
        screenPhoto: () => Promise.resolve(screening.approvesPhotos ? 'approved' : 'unsure'),
      },
    },
  });
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  async function signIn(contact: string): Promise<ApiClient> {
    const api = createApiClient({ serverUrl, adapter: 'fetch' });
    await api.requestSignInCode({ contact });
    const { token } = await api.verifySignInCode({ contact, code: codes.get(contact) ?? '' });
    return createApiClient({ serverUrl, token, adapter: 'fetch' });
  }

  async function createUser(username: string, person: DemoPerson): Promise<DemoUser> {
    return signUpPerson(await signIn(person.contact), username, person);
  }

  try {
    await signIn(moderatorContact);
    await setModeratorRole(databaseUrl, moderatorContact, true);

    const people = await Promise.all(
      Object.entries(demoPeople).map(async ([name, person]) => [
        name,
        await createUser(name, person),
      ]),
    );
    const crowd = await Promise.all(
      crowdNames.map((displayName) => {
        const username = displayName.toLowerCase();
        return createUser(username, {
          ...demoPeople.sam,
          displayName,
          contact: `${username}.demo@example.com`,
        });
      }),
    );
    const demo: Demo = {
      people: Object.fromEntries(people) as Demo['people'],
      crowd,
      databaseUrl,
      screening,
      waitForJobs: () => waitForJobs(databaseUrl),
    };
    for (const runStep of steps) {
      await runStep(demo);
      await demo.waitForJobs();
    }
  } finally {
    await server.close();
  }
}
