import { setImmediate } from 'node:timers/promises';
import { limits, unauthorizedCloseCode, type Topic } from '@pov/contract';
import { chunk } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Queries } from '../db/createDatabase';
import { encodeFrame, type Connection } from './Connection';
import { MultiMap } from './MultiMap';
import type { EventSignal, Signal } from './signals';
import type { TopicGuard } from './topicRules';

/** Requests get a turn on the event loop between two slices of a broadcast. */
const socketsPerSlice = 100;

function listUserIds(connections: Connection[]): string[] {
  return connections.map(({ session }) => session.userId);
}

/** This process's subscriptions. It decides who may hold one, and delivers events to them. */
export class Hub {
  private readonly connectionsByUser = new MultiMap<string, Connection>();
  private readonly connectionsByTopic = new MultiMap<Topic, Connection>();
  private readonly newestTallySignals = new Map<Topic, EventSignal>();
  private signalQueue = Promise.resolve();

  constructor(
    private readonly db: Queries,
    private readonly guard: TopicGuard,
    private readonly onSignalError: (error: unknown) => void,
  ) {}

  // Here and in `subscribe`, registering before checking means that no recheck is missed.
  async addConnection(connection: Connection): Promise<void> {
    this.connectionsByUser.add(connection.session.userId, connection);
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
    else await this.checkSubscriptions(topic, [connection]);
    if (!subscriptions.has(topic)) return;

    subscriptions.set(topic, 'active');
    const snapshot = await this.guard.readSnapshot(topic);
    if (!subscriptions.has(topic)) return;
    if (snapshot) connection.sendEvent(snapshot);
    connection.sendEvent({ type: 'subscribed', topic });
  }

  unsubscribe(connection: Connection, topic: Topic): void {
    connection.subscriptions.delete(topic);
    this.connectionsByTopic.delete(topic, connection);
  }

  /** Signals are handled one at a time, so an event never overtakes a loss of access. */
  enqueueSignal(signal: Signal): void {
    if (signal.kind !== 'recheckUser' && !this.connectionsByTopic.has(signal.topic)) return;
    if (signal.kind === 'event' && signal.event.type === 'tally.changed') {
      const queuedEvent = this.newestTallySignals.get(signal.topic)?.event;
      const queuedVersion = queuedEvent?.type === 'tally.changed' ? queuedEvent.tally.version : 0;
      if (signal.event.tally.version <= queuedVersion) return;
      this.newestTallySignals.set(signal.topic, signal);
    }
    this.signalQueue = this.signalQueue
      .then(() => this.handleSignal(signal))
      .catch(this.onSignalError);
  }

  private async handleSignal(signal: Signal): Promise<void> {
    switch (signal.kind) {
      case 'event':
        return this.broadcastEvent(signal);
      case 'recheckTopic':
        return this.checkSubscriptions(signal.topic, this.connectionsByTopic.get(signal.topic));
      case 'recheckUser':
        for (const connection of this.connectionsByUser.get(signal.userId)) {
          await this.recheckConnection(connection);
        }
    }
  }

  private async broadcastEvent(signal: EventSignal): Promise<void> {
    const { topic, event, authorId } = signal;
    if (event.type === 'tally.changed') {
      if (this.newestTallySignals.get(topic) !== signal) return;
      this.newestTallySignals.delete(topic);
    }

    let recipients = this.connectionsByTopic.get(topic);
    if (authorId) {
      const viewerIds = await this.guard.filterViewersOfPerson(authorId, listUserIds(recipients));
      recipients = recipients.filter(({ session }) => viewerIds.has(session.userId));
    }

    const frame = encodeFrame(event);
    for (const [index, slice] of chunk(recipients, socketsPerSlice).entries()) {
      if (index > 0) await setImmediate();
      for (const connection of slice) {
        if (connection.subscriptions.get(topic) === 'active') connection.sendFrame(frame);
      }
    }
  }

  private async recheckConnection(connection: Connection): Promise<void> {
    if (!(await this.checkSession(connection))) return;
    for (const topic of [...connection.subscriptions.keys()]) {
      await this.checkSubscriptions(topic, [connection]);
    }
    connection.sendEvent({ type: 'access.changed' });
  }

  /** Closes the socket unless its session is a member's or a moderator's. */
  private async checkSession(connection: Connection): Promise<boolean> {
    const { userId, sessionId } = connection.session;
    const isValid = await this.db.queryValue<boolean>(sql`
      select get_session_refusal(${userId}, ${sessionId}, 'member') is null
          or get_session_refusal(${userId}, ${sessionId}, 'moderator') is null`);
    if (!isValid) {
      this.removeConnection(connection);
      connection.socket.close(unauthorizedCloseCode);
    }
    return isValid;
  }

  private async checkSubscriptions(topic: Topic, connections: Connection[]): Promise<void> {
    const allowedUserIds = await this.guard.filterAllowedUsers(topic, listUserIds(connections));
    for (const connection of connections) {
      if (!allowedUserIds.has(connection.session.userId)) this.denySubscription(connection, topic);
    }
  }

  private denySubscription(connection: Connection, topic: Topic): void {
    this.unsubscribe(connection, topic);
    connection.sendEvent({ type: 'subscription.denied', topic });
  }
}
