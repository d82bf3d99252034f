import { screen } from '@testing-library/react-native';
import { fillAskDraft, pressButton } from './actions';
import { setAppState } from './appState';

export const queuedText = "Queued. Sends when you're online.";
export const ownVoteLabel = 'Love it: 1 vote, 100%, your choice';

/** Takes the two results of `setUpApp`. */
export function createFeedFixtures(world, launchApp) {
  /** A user whose feed shows one ask. */
  async function openFeed() {
    const [owner, user] = await world.createUsers(2);
    const ask = await world.createAsk(owner);
    const { device, killApp } = await launchApp({ user });
    await screen.findByText(ask.question);

    async function restartApp() {
      await setAppState('background');
      killApp();
      await launchApp({ device });
      await screen.findByRole('tab', { name: 'Feed' });
      await setAppState('active');
    }
    return { owner, user, ask, device, network: device.network, killApp, restartApp };
  }

  async function queueVote() {
    const scene = await openFeed();
    scene.network.setConnection('offline');
    await pressButton('Love it');
    await screen.findByText(queuedText);
    return scene;
  }

  async function queueAsk() {
    const scene = await openFeed();
    scene.network.setConnection('offline');
    await fillAskDraft();
    await pressButton('Post ask');
    await screen.findByText(queuedText);
    return scene;
  }

  function listVotes(voter) {
    return world.query('select choice from votes where voter_id = $1', [voter.id]);
  }

  return { openFeed, queueVote, queueAsk, listVotes };
}
