import { cityIds, getBirthDate } from '../../support/createWorld';
import { createPhoto } from '../../support/photos';

/** Each kind's relationships to the owner. Everyone lives in Lisbon unless `cityId` differs. */
const viewerKinds = {
  stranger: {},
  'stranger elsewhere': { cityId: cityIds.leeds },
  // Has an unanswered friend request and an unanswered circle invitation.
  invitee: { isInvited: true },
  friend: { isFriend: true },
  'friend elsewhere': { isFriend: true, cityId: cityIds.leeds },
  'circle member': { isMember: true },
  'in another circle': { isInOtherCircle: true },
  'asked Pro elsewhere': { proRequestState: 'answered', cityId: cityIds.leeds },
  'refunded Pro': { proRequestState: 'refunded' },
  // These have every relationship that would otherwise give access.
  blocker: { isFriend: true, isMember: true, proRequestState: 'answered', blocksOwner: true },
  blocked: { isFriend: true, isMember: true, proRequestState: 'answered', isBlocked: true },
  suspended: { isFriend: true, isMember: true, proRequestState: 'answered', isSuspended: true },
};

const ages = { adult: 30, teen: 17 };

const ownerKinds = {
  'an adult': { age: ages.adult },
  'a teen': { age: ages.teen },
  'a teen who has since turned 18': { age: ages.teen, laterAge: 18 },
  'a suspended adult': { age: ages.adult, isSuspended: true },
};

const listIds = (rows) => rows.map(({ id }) => id);

/** `name` is an age group and a kind, such as `teen circle member`. */
async function createViewer(world, name) {
  const [, ageGroup, kindName] = name.match(/^(\w+) (.+)$/);
  const { cityId = cityIds.lisbon, ...relationships } = viewerKinds[kindName];
  return { ...(await world.createUser({ age: ages[ageGroup], cityId })), ...relationships, name };
}

/** Returns the circle to which the owner posts. */
async function connectViewers(world, owner, viewers) {
  const circle = await world.insertCircle(
    owner,
    viewers.filter(({ isMember }) => isMember),
  );
  await world.insertCircle(
    owner,
    viewers.filter(({ isInOtherCircle }) => isInOtherCircle),
  );

  for (const friend of viewers.filter(({ isFriend }) => isFriend)) {
    await world.insertFriendship(owner, friend);
  }
  for (const invitee of viewers.filter(({ isInvited }) => isInvited)) {
    const [requester, recipient] = invitee.isTeen ? [invitee, owner] : [owner, invitee];
    await requester.api.addFriend({ username: recipient.username });
    await world.query(
      'insert into circle_invites (circle_id, user_id, invited_by) values ($1, $2, $3)',
      [circle.id, invitee.id, owner.id],
    );
  }
  return circle;
}

// Votes, Pro requests and notifications are inserted directly, also where the API would refuse them,
// since such a row can remain from a time when the viewer had access.

async function insertVotes(world, ask, viewers) {
  await world.query(
    `insert into votes (id, ask_id, voter_id, choice)
     select gen_random_uuid(), $1, voter_id, 'yes' from unnest($2::uuid[]) voter_id`,
    [ask.id, listIds(viewers)],
  );
  await world.query('update tallies set count_yes = $2 where ask_id = $1', [
    ask.id,
    viewers.length,
  ]);
}

async function insertProRequests(world, ask, viewers) {
  const pros = viewers.filter(({ proRequestState }) => proRequestState);
  await world.query(
    `insert into pro_requests (id, ask_id, asker_id, pro_id, cost, state, verdict)
     select gen_random_uuid(), $1, $2, pro_id, 20, state, case state when 'answered' then 'yes' end
     from unnest($3::uuid[], $4::text[]) request (pro_id, state)`,
    [ask.id, ask.ownerId, listIds(pros), pros.map(({ proRequestState }) => proRequestState)],
  );
}

export const earlierNotificationType = 'ask_closed';

async function insertEarlierNotifications(world, ask, users) {
  await world.query(
    'insert into notifications (user_id, type, ask_id) select unnest($1::uuid[]), $2, $3',
    [listIds(users), earlierNotificationType, ask.id],
  );
}

const stateTransitions = {
  closed: (world, _owner, { id }) =>
    world.query(`update asks set state = 'closed', ends_at = now() where id = $1`, [id]),
  decided: (_world, owner, { id }) => owner.api.decideAsk({ askId: id, decision: 'yes' }),
  removed: (world, _owner, { id }) => world.query(`select remove_ask($1, 'other')`, [id]),
  deleted: (_world, owner, { id }) => owner.api.deleteAsk({ askId: id }),
};

/** A pending or live ask for `stateName`, which is a row of the outcome table. */
async function postAsk(world, { owner, viewers, circle, audience, stateName }) {
  const [state, voteMarker] = stateName.split('+');
  const verdict = state === 'pending' ? 'unsure' : 'approved';
  const { id: photoId } = await owner.api.uploadPhoto(await createPhoto({ verdict }));
  if (verdict === 'approved') {
    await world.query(`update photos set state = 'approved' where id = $1`, [photoId]);
  }

  const question = `Is ${audience} ${stateName} right?`;
  const circleId = audience === 'circle' ? circle.id : undefined;
  const ask = await world.createAsk(owner, { question, audience, circleId, photoAId: photoId });
  await insertProRequests(world, ask, viewers);
  await insertEarlierNotifications(world, ask, [owner, ...viewers]);
  if (voteMarker) await insertVotes(world, ask, viewers);
  return { id: ask.id, photoId, question, audience, state, stateName };
}

function suspendUser(world, user) {
  return world.query(`update users set status = 'suspended' where id = $1`, [user.id]);
}

/** An owner with one ask per audience and state, and the viewers, keyed by name. */
export async function createScene(world, { ownerName, viewerNames, audiences, stateNames }) {
  const kind = ownerKinds[ownerName];
  const owner = await world.createUser({ age: kind.age });
  const fixedViewers = { owner, 'signed out': {} };
  const viewers = await Promise.all(
    viewerNames.filter((name) => !fixedViewers[name]).map((name) => createViewer(world, name)),
  );
  const circle = await connectViewers(world, owner, viewers);
  const asks = await Promise.all(
    audiences.flatMap((audience) =>
      stateNames.map((stateName) =>
        postAsk(world, { owner, viewers, circle, audience, stateName }),
      ),
    ),
  );

  for (const viewer of viewers) {
    if (viewer.blocksOwner) await viewer.api.blockUser({ userId: owner.id });
    if (viewer.isBlocked) await owner.api.blockUser({ userId: viewer.id });
    if (viewer.isSuspended) await suspendUser(world, viewer);
  }
  if (kind.laterAge) {
    await world.query('update users set birth_date = $2 where id = $1', [
      owner.id,
      getBirthDate(kind.laterAge),
    ]);
  }
  // After the blocks and the birthday, so that a decision's notifications must respect them.
  await Promise.all(asks.map((ask) => stateTransitions[ask.state]?.(world, owner, ask)));
  if (kind.isSuspended) await suspendUser(world, owner);
  await world.waitForJobs();
  const viewersByName = Object.fromEntries(viewers.map((viewer) => [viewer.name, viewer]));
  return { asks, viewers: { ...fixedViewers, ...viewersByName } };
}
