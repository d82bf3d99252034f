import { beforeAll, describe, expect, test } from 'vitest';
import { setUpWorld } from '../../support/setUpWorld';
import { createScene } from './createScene';
import { accessTables, feedTabsByLetter, outcomes, outcomeTable } from './expectedAccess';
import { observeAsks } from './observeAsks';
import { parseTable } from './parseTable';

const world = await setUpWorld();
const outcomeRows = parseTable(outcomeTable);

/** The notifications that the ask's own history caused, newest first. */
function listExpectedNotificationTypes(viewer, ask, accessLevel, outcomeName) {
  const isAnnounced = ask.state !== 'pending' && accessLevel === 'connected';
  return [
    ask.state === 'removed' && outcomeName === 'own' && 'ask_removed',
    ask.state === 'decided' && outcomeName === 'voted' && 'decision',
    isAnnounced && ask.audience === 'friends' && viewer.isFriend && 'friend_ask',
    isAnnounced && ask.audience === 'circle' && 'circle_ask',
  ].filter(Boolean);
}

function buildExpectedObservation(viewer, ask, accessRow) {
  const [accessLevel, tabLetters = ''] = accessRow[ask.audience].split(' ');
  const outcomeName = outcomeRows.find(({ state }) => state === ask.stateName)[accessLevel];
  const { content, detailStatus, vote } = outcomes[outcomeName];
  const isVisible = content !== 'nothing';
  const feedTabs =
    outcomeName === 'votable' ? [...tabLetters].map((letter) => feedTabsByLetter[letter]) : [];
  // No rule says whether the uploader can read a deleted ask's photo until it is purged.
  const isPhotoUnspecified = accessLevel === 'owner' && ask.state === 'deleted';

  return {
    feed: feedTabs.length > 0 ? 'ask' : 'nothing',
    feedTabs,
    detail: content,
    detailStatus,
    photoStatus: isVisible ? 200 : 404,
    vote,
    socket: content,
    notificationTypes: listExpectedNotificationTypes(viewer, ask, accessLevel, outcomeName),
    notificationQuotesQuestion: isVisible,
    sql: content,
    sqlHasPhoto: isVisible,
    ...(isPhotoUnspecified && { photoStatus: expect.anything(), sqlHasPhoto: expect.anything() }),
  };
}

describe.each(Object.keys(accessTables))('the asks of %s', (ownerName) => {
  const accessRows = parseTable(accessTables[ownerName]);
  let scene;

  beforeAll(async () => {
    scene = await createScene(world, {
      ownerName,
      viewerNames: accessRows.map(({ viewer }) => viewer),
      audiences: Object.keys(accessRows[0]).filter((columnName) => columnName !== 'viewer'),
      stateNames: outcomeRows.map(({ state }) => state),
    });
  });

  test.each(accessRows)('$viewer gets what the table says on every channel', async (accessRow) => {
    const viewer = scene.viewers[accessRow.viewer];

    const observations = await observeAsks(world, viewer, scene.asks);

    for (const [index, ask] of scene.asks.entries()) {
      expect
        .soft(observations[index], `${ask.audience}, ${ask.stateName}`)
        .toEqual(buildExpectedObservation(viewer, ask, accessRow));
    }
  });
});
