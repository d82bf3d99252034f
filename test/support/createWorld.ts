import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { limits } from '@pov/contract';
import pg from 'pg';
import { computeContactKey } from '../../server/src/features/accounts/contactKeys';
import { createCheckedClient } from './createCheckedClient';
import { openSocket } from './openSocket';
import { createPhoto } from './photos';
import { waitUntil } from './waitUntil';

export const cityIds = {
  lisbon: 2267057,
  leeds: 2644688,
  parisFrance: 2988507,
  parisTexas: 4717560,
};

/** The birth date of someone who turned `age` at least a day ago. */
export function getBirthDate(age) {
  const date = new Date(Date.now() - 3 * 86_400_000);
  date.setUTCFullYear(date.getUTCFullYear() - age);
  return date.toISOString().slice(0, 10);
}

let nameCount = 0;

function createUniqueName() {
  nameCount += 1;
  return `user_${nameCount}`;
}

/** Helpers that build a scene on a running server, for both test runners. `signer` is the server's. */
export function createWorld({ serverUrl, databaseUrl, directory, signer = undefined }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: '-c search_path=app -c jit=off',
    max: 4,
    // A new connection must load the catalogue and compile each function again.
    idleTimeoutMillis: 0,
  });
  // Fault tests cut every connection to the database.
  pool.on('error', () => {});
  const signedOutApi = createCheckedClient(serverUrl);
  const sockets = [];

  /** Runs as the database's owner. Returns the rows. */
  async function query(text, values = []) {
    return (await pool.query(text, values)).rows;
  }

  /** Runs under the request role with `user` (or nobody) as the subject, then rolls back. */
  async function queryAs(user, text, values = []) {
    const client = await pool.connect();
    try {
      await client.query('begin; set local role app_request');
      await client.query(`select set_config('app.user_id', $1, true)`, [user?.id ?? '']);
      return (await client.query(text, values)).rows;
    } finally {
      await client.query('rollback');
      client.release();
    }
  }

  function listMessages(recipient) {
    const path = join(directory, 'messages.jsonl');
    const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').slice(0, -1) : [];
    return lines.map((line) => JSON.parse(line)).filter((message) => message.to === recipient);
  }

  function readSignInCode(recipient) {
    return listMessages(recipient).at(-1)?.text.match(/\d{6}/)[0];
  }

  /** `contact` is in canonical form. */
  async function signIn(contact = `${randomUUID()}@example.com`) {
    await signedOutApi.requestSignInCode({ contact });
    const { token, accountId } = await signedOutApi.verifySignInCode({
      contact,
      code: readSignInCode(contact),
    });
    return { id: accountId, contact, token, api: createCheckedClient(serverUrl, token) };
  }

  /** The result of `signIn` for a new contact, at the cost of one query. */
  async function insertAccount() {
    const contact = `${randomUUID()}@example.com`;
    const [session] = await query(
      `with account as (insert into accounts (contact, contact_key) values ($1, $2) returning id)
       insert into sessions (account_id, expires_at) select id, now() + make_interval(days => $3) from account
       returning account_id as "userId", id as "sessionId"`,
      [contact, computeContactKey(signer, contact), limits.sessionDays],
    );
    const token = signer.sessionTokens.signToken(session);
    return { id: session.userId, contact, token, api: createCheckedClient(serverUrl, token) };
  }

  function buildSignUp({ age = 30, ...fields } = {}) {
    return {
      birthDate: getBirthDate(age),
      displayName: 'Test User',
      username: createUniqueName(),
      cityId: cityIds.lisbon,
      timeZone: 'UTC',
      acceptsTerms: true,
      ...fields,
    };
  }

  /**
   * The signed-up user's fields, with `api`, `token` and `contact`. Pass `contact` where the test
   * needs the user to have signed in with a code.
   */
  async function createUser({ contact = undefined, ...fields } = {}) {
    const account = signer && !contact ? await insertAccount() : await signIn(contact);
    return { ...account, ...(await account.api.signUp(buildSignUp(fields))) };
  }

  function createUsers(count, fields = {}) {
    return Promise.all(Array.from({ length: count }, () => createUser(fields)));
  }

  /** Adults with no session, for scenes with many people. Returns their ids. */
  async function insertUsers(count) {
    const rows = await query(
      `with new_accounts as (
         insert into accounts (id, contact, contact_key)
         select id, id || '@example.com', id from (select gen_random_uuid() as id from generate_series(1, $1)) ids
         returning id
       ), new_users as (
         insert into users (id, display_name, username, birth_date, time_zone, city_id, city, country)
         select id, 'Bulk User', left(md5(id::text), 20), '1990-01-01', 'UTC', $2, 'Lisbon', 'PT' from new_accounts
         returning id
       )
       insert into balances (user_id) select id from new_users returning user_id`,
      [count, cityIds.lisbon],
    );
    return rows.map((row) => row.user_id);
  }

  async function createModerator(contact = undefined) {
    const account = await signIn(contact);
    await query('update accounts set is_moderator = true where id = $1', [account.id]);
    return account;
  }

  /** Resolves once no job is due or running. */
  function waitForJobs() {
    return waitUntil(async () => {
      // The name makes it a prepared statement. Planning it costs more than running it.
      const { rowCount } = await pool.query({
        name: 'list_due_jobs',
        text: 'select from graphile_worker.jobs where run_at <= now() and (attempts < max_attempts or locked_at is not null)',
      });
      return rowCount === 0;
    });
  }

  async function runJob(name) {
    await query('select graphile_worker.add_job($1)', [name]);
    await waitForJobs();
    const [failedJob] = await query(
      'select last_error from graphile_worker.jobs where task_identifier = $1 and last_error is not null',
      [name],
    );
    if (failedJob) throw new Error(`Job ${name} failed: ${failedJob.last_error}`);
  }

  /** Returns the photo's id once it is screened. */
  async function uploadPhoto(user, verdict = 'approved') {
    const { id } = await user.api.uploadPhoto(await createPhoto({ verdict }));
    await waitForJobs();
    return id;
  }

  /** A live single-photo ask to everyone, unless `kind`, `verdict` or other fields say otherwise. */
  async function createAsk(owner, { kind = 'single', verdict = 'approved', ...fields } = {}) {
    return owner.api.createAsk({
      id: randomUUID(),
      question: 'Should I get it?',
      duration: '1h',
      audience: 'everyone',
      photoAId: fields.photoAId ?? (await uploadPhoto(owner, verdict)),
      photoBId: kind === 'ab' ? await uploadPhoto(owner, verdict) : undefined,
      ...fields,
    });
  }

  function castVote(voter, ask, choice = 'yes', fields = {}) {
    return voter.api.castVote({ id: randomUUID(), askId: ask.id, choice, ...fields });
  }

  async function closeAsk(ask) {
    await query('update asks set ends_at = now() where id = $1', [ask.id]);
    await runJob('close_expired_asks');
  }

  async function insertFriendship(user, friend) {
    await query(`insert into friendships (user_a, user_b, state) values ($1, $2, 'accepted')`, [
      user.id,
      friend.id,
    ]);
  }

  async function insertBlock(blocker, blocked) {
    await query('insert into blocks (blocker_id, blocked_id) values ($1, $2)', [
      blocker.id,
      blocked.id,
    ]);
  }

  async function insertCircle(owner, members = [], name = 'Test circle') {
    const id = randomUUID();
    await query('insert into circles (id, owner_id, name) values ($1, $2, $3)', [
      id,
      owner.id,
      name,
    ]);
    for (const user of [owner, ...members]) {
      const role = user === owner ? 'owner' : 'member';
      await query('insert into circle_members (circle_id, user_id, role) values ($1, $2, $3)', [
        id,
        user.id,
        role,
      ]);
    }
    return { id, name };
  }

  async function connectSocket(user) {
    const socket = await openSocket(serverUrl, user.token);
    sockets.push(socket);

    /** Resolves once every event committed so far has arrived, so that a test can assert an absence. */
    socket.flushEvents = async () => {
      const markerId = randomUUID();
      await socket.subscribe(`user_${user.id}`);
      await query(`select publish_change($1, 'me', $2)`, [`user_${user.id}`, markerId]);
      await socket.waitForEvent('resource.changed', (event) => event.id === markerId);
    };
    return socket;
  }

  function closeSockets() {
    for (const socket of sockets.splice(0)) socket.webSocket.terminate();
  }

  /** Asks whose counts differ from their vote rows, and balances that differ from their ledger. */
  function listInconsistencies() {
    return query(`
      select 'ask' as kind, id from asks left join tallies on ask_id = id
      where ask_id is null or (count_yes, count_no, count_a, count_b) <> (
        select count(*) filter (where choice = 'yes'), count(*) filter (where choice = 'no'),
               count(*) filter (where choice = 'a'), count(*) filter (where choice = 'b')
        from votes where ask_id = asks.id)
      union all
      select 'balance', user_id from balances
      where points <> (select coalesce(sum(delta), 0) from point_transactions where user_id = balances.user_id)`);
  }

  async function close() {
    closeSockets();
    await pool.end();
  }

  return {
    serverUrl,
    directory,
    signedOutApi,
    query,
    queryAs,
    listMessages,
    readSignInCode,
    signIn,
    buildSignUp,
    createUser,
    createUsers,
    insertUsers,
    createModerator,
    waitForJobs,
    runJob,
    uploadPhoto,
    createAsk,
    castVote,
    closeAsk,
    insertFriendship,
    insertBlock,
    insertCircle,
    connectSocket,
    closeSockets,
    listInconsistencies,
    close,
  };
}
