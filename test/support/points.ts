import { randomUUID } from 'node:crypto';

/** Credits the points through the ledger. */
export async function grantPoints(world, user, points) {
  await world.query(`select add_points($1, $2, 'vote', gen_random_uuid())`, [user.id, points]);
}

export async function getPoints(user) {
  return (await user.api.getMe()).points;
}

export async function setVotingRecord(
  world,
  user,
  { votesCast = 200, correctCalls = 80, decidedCalls = 100 } = {},
) {
  await world.query(
    'update balances set votes_cast = $2, correct_calls = $3, decided_calls = $4 where user_id = $1',
    [user.id, votesCast, correctCalls, decidedCalls],
  );
}

/** A Pro whose record also passes the daily check. */
export async function createPro(world, { correctCalls = 80, ...fields } = {}) {
  const pro = await world.createUser(fields);
  await setVotingRecord(world, pro, { correctCalls });
  await world.query('update users set is_pro = true where id = $1', [pro.id]);
  return pro;
}

/** A live ask whose photo has a row but no file, which spares the upload and the screening. */
export async function createLiveAsk(world, owner, fields = {}) {
  const [photo] = await world.query(
    `insert into photos (owner_id, state, width, height) values ($1, 'approved', 3, 4) returning id`,
    [owner.id],
  );
  return world.createAsk(owner, { photoAId: photo.id, ...fields });
}

export function spendPoints(owner, ask, kind, fields = {}) {
  return owner.api.spendPoints({ id: randomUUID(), kind, askId: ask.id, ...fields });
}

/** Returns the request's id. */
export async function requestVerdict(owner, ask, pro) {
  const id = randomUUID();
  await spendPoints(owner, ask, 'pro', { id, proId: pro.id });
  return id;
}

/** `age` is a PostgreSQL interval. */
export async function setRequestAge(world, requestId, age) {
  await world.query('update pro_requests set created_at = now() - $2::interval where id = $1', [
    requestId,
    age,
  ]);
}
