import { limits, unauthorizedCloseCode, type Topic } from '@pov/contract';
import { encodeFrame, type Connection } from './Connection';
import { MultiMap } from './MultiMap';
import type { EventSignal, Signal } from './signals';
import { TallyBroadcaster } from './TallyBroadcaster';
import type { TallyRepairer } from './TallyRepairer';
import type { TopicGuard } from './topicRules';

/** Bounds the checks that one account's change of access puts ahead of everyone's events. */
export const maxSocketsPerUser = 20;

/** This process's subscriptions. It decides who may hold one, and delivers events to them. */
export class Hub {
  private readonly connectionsByUser = new MultiMap<string, Connection>();
  private readonly connectionsByTopic = new MultiMap<Topic, Connection>();
  private readonly tallyBroadcaster = new TallyBroadcaster((topic) =>
    this.connectionsByTopic.get(topic),
  );
  private signalQueue = Promise.resolve();

  constructor(
    private readonly guard: TopicGuard,
    private readonly tallyRepairer: TallyRepairer,
    private readonly onSignalError: (error: unknown) => void,
  ) {}

  // Here and in `subscribe`, registering before checking means that no recheck is missed.
  async addConnection(connection: Connection): Promise<void> {
    const { userId } = connection.session;
    this.connectionsByUser.add(userId, connection);
    for (const { socket } of this.connectionsByUser.get(userId).slice(0, -maxSocketsPerUser)) {
      socket.terminate();
    }
    if (await this.checkSession(connection)) connection.sendEvent({ type: 'ready' });
  }

  removeConnection(connection: Connection): void {
    this.connectionsByUser.delete(connection.session.userId, connection);
    for (const topic of connection.subscriptions.keys()) this.unsubscribe(connection, topic);
  }

  async subscribe(connection: Connection, topic: Topic): Promise<void> {
    const { subscriptions } = connection;
    subscriptions.set(topic, subscriptions.get(topic) ?? 'pending');
    this.connectionsByTopic.add(topic, connection);
    if (subscriptions.size > limits.socketTopics) this.denySubscription(connection, topic);
    else await this.checkSubscription(connection, topic);
    if (!subscriptions.has(topic)) return;

    subscriptions.set(topic, 'active');
    const snapshot = await this.guard.readSnapshot(topic);
    if (!subscriptions.has(topic)) return;
    if (snapshot) {
      this.tallyRepairer.recordSnapshot(topic, snapshot);
      connection.sendEvent(snapshot);
    }
    connection.sendEvent({ type: 'subscribed', topic });
  }

  unsubscribe(connection: Connection, topic: Topic): void {
    connection.subscriptions.delete(topic);
    this.connectionsByTopic.delete(topic, connection);
  }

  hasSubscribers(topic: Topic): boolean {
    return this.connectionsByTopic.has(topic);
  }

  /** Signals are handled one at a time, so an event never overtakes a loss of access. */
  enqueueSignal(signal: Signal): void {
    if (signal.kind !== 'recheckUser' && !this.hasSubscribers(signal.topic)) return;
    this.signalQueue = this.signalQueue
      .then(() => this.handleSignal(signal))
      .catch(this.onSignalError);
  }

  private async handleSignal(signal: Signal): Promise<void> {
    switch (signal.kind) {
      case 'event':
        return this.broadcastEvent(signal);
      case 'recheckTopic':
        return this.recheckTopic(signal.topic);
      case 'recheckUser':
        return this.recheckUser(signal.userId);
    }
  }

  private async broadcastEvent({ topic, event, authorId }: EventSignal): Promise<void> {
    // Only an ask has thousands of subscribers. Later signals do not wait until all have its tally.
    if (event.type === 'tally.changed') {
      this.tallyRepairer.recordBroadcast(topic, event);
      return this.tallyBroadcaster.publishTally(topic, event);
    }

    let recipients = this.connectionsByTopic.get(topic);
    if (authorId) {
      const userIds = recipients.map(({ session }) => session.userId);
      const viewerIds = await this.guard.filterViewersOfPerson(authorId, userIds);
      recipients = recipients.filter(({ session }) => viewerIds.has(session.userId));
    }
    const frame = encodeFrame(event);
    for (const connection of recipients) connection.sendTopicFrame(topic, frame);
  }

  private async recheckTopic(topic: Topic): Promise<void> {
    const connections = this.connectionsByTopic.get(topic);
    await Promise.all(connections.map((connection) => this.checkSubscription(connection, topic)));
  }

  private async recheckUser(userId: string): Promise<void> {
    const connections = this.connectionsByUser.get(userId);
    await Promise.all(connections.map((connection) => this.recheckConnection(connection)));
  }

  private async recheckConnection(connection: Connection): Promise<void> {
    if (!(await this.checkSession(connection))) return;
    const topics = [...connection.subscriptions.keys()];
    await Promise.all(topics.map((topic) => this.checkSubscription(connection, topic)));
    connection.sendEvent({ type: 'access.changed' });
  }

  /** Closes the socket unless its session is valid. */
  private async checkSession(connection: Connection): Promise<boolean> {
    const isValid = await this.guard.isSessionValid(connection.session);
    if (!isValid) {
      this.removeConnection(connection);
      connection.socket.close(unauthorizedCloseCode);
    }
    return isValid;
  }

  private async checkSubscription(connection: Connection, topic: Topic): Promise<void> {
    const isAllowed = await this.guard.isTopicAllowed(topic, connection.session.userId);
    if (!isAllowed) this.denySubscription(connection, topic);
  }

  private denySubscription(connection: Connection, topic: Topic): void {
    this.unsubscribe(connection, topic);
    connection.sendEvent({ type: 'subscription.denied', topic });
  }
}
