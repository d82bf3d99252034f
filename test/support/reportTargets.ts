import { randomUUID } from 'node:crypto';

/** Each builds one thing that `author` posted with `text` and `viewer` can see. */
const targetBuilders = {
  async ask({ world, author, viewer, text }) {
    const { id } = await world.createAsk(author, { question: text });
    return { id, readAsViewer: () => viewer.api.getAsk({ askId: id }) };
  },
  async user({ author, viewer, text }) {
    await author.api.updateMe({ displayName: text });
    return {
      id: author.id,
      readAsViewer: () => viewer.api.getPerson({ username: author.username }),
    };
  },
  async vote({ world, author, viewer, text }) {
    const ask = await world.createAsk(viewer);
    const { vote } = await world.castVote(author, ask, 'yes', { reason: text });
    return {
      id: vote.id,
      askId: ask.id,
      readAsViewer: () => viewer.api.listReasons({ askId: ask.id }),
    };
  },
  async proNote({ world, author, viewer, text }) {
    const [id, ask] = [randomUUID(), await world.createAsk(viewer)];
    await world.query(
      `insert into pro_requests (id, ask_id, asker_id, pro_id, cost, state, verdict, note)
       values ($1, $2, $3, $4, 20, 'answered', 'yes', $5)`,
      [id, ask.id, viewer.id, author.id, text],
    );
    return { id, readAsViewer: () => world.queryAs(viewer, 'select * from pro_request_details') };
  },
  async message({ world, author, viewer, text }) {
    const { id: circleId } = await world.insertCircle(author, [viewer]);
    const { id } = await author.api.sendMessage({ id: randomUUID(), circleId, body: text });
    return { id, circleId, readAsViewer: () => viewer.api.listMessages({ circleId }) };
  },
  async poll({ world, author, viewer, text }) {
    const { id: circleId } = await world.insertCircle(author, [viewer]);
    const poll = { question: text, options: ['Red', 'Blue'], duration: '1d' };
    const { id } = await author.api.createPoll({ id: randomUUID(), circleId, ...poll });
    return { id, readAsViewer: () => viewer.api.listPolls({ circleId }) };
  },
  async cartItem({ world, author, viewer, text }) {
    const { id: circleId } = await world.insertCircle(author, [viewer]);
    const photoId = await world.uploadPhoto(author);
    const { id } = await author.api.addCartItem({
      id: randomUUID(),
      circleId,
      photoId,
      note: text,
    });
    return { id, readAsViewer: () => viewer.api.listCartItems({ circleId }) };
  },
};

/** A reportable thing by a new `author`, which a new `viewer` can see. */
export async function createReportTarget(world, targetType, text = 'Nice colour') {
  const [author, viewer] = await world.createUsers(2);
  const { readAsViewer, ...ids } = await targetBuilders[targetType]({
    world,
    author,
    viewer,
    text,
  });

  async function isShownToViewer() {
    try {
      return JSON.stringify(await readAsViewer()).includes(text);
    } catch (error) {
      if (error.status === 404) return false;
      throw error;
    }
  }
  return { ...ids, targetType, text, author, viewer, isShownToViewer };
}

export function sendReport(reporter, { targetType, id }, fields = {}) {
  return reporter.api.createReport({
    id: randomUUID(),
    targetType,
    targetId: id,
    reasonCode: 'spam',
    ...fields,
  });
}

/** The case of a report's receipt, as the console shows it. */
export async function readCase(moderator, { caseNumber }) {
  const { caseId } = await moderator.api.findCase({ caseNumber });
  return moderator.api.getModerationItem({ itemId: caseId });
}
