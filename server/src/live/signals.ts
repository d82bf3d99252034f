import type { LiveEvent, Topic } from '@pov/contract';
import pg from 'pg';
import { parseDatabaseUrl } from '../db/connection';

export interface EventSignal {
  kind: 'event';
  topic: Topic;
  event: LiveEvent;
  authorId: string | null;
}

export type Signal =
  EventSignal | { kind: 'recheckUser'; userId: string } | { kind: 'recheckTopic'; topic: Topic };

interface SignalListenerOptions {
  databaseUrl: string;
  onSignal: (signal: Signal) => void;
  /** Signals are missed from now until `isListening` is true again. */
  onConnectionLost: () => void;
  reportError: (error: unknown) => void;
}

const reconnectDelayMs = 1000;

/** Receives what `send_signal` sends, on a connection of its own. */
export class SignalListener {
  isListening = false;
  private isStopped = false;
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: SignalListenerOptions) {}

  async start(): Promise<void> {
    const { databaseUrl, onSignal, reportError } = this.options;
    const client = new pg.Client(parseDatabaseUrl(databaseUrl));
    this.client = client;
    client.on('notification', ({ payload = '' }) => onSignal(JSON.parse(payload) as Signal));
    client.on('error', reportError);
    client.once('end', () => this.handleEnd());
    try {
      await client.connect();
      await client.query('listen live');
      this.isListening = true;
    } catch (error) {
      reportError(error);
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private handleEnd(): void {
    this.isListening = false;
    if (this.isStopped) return;
    this.options.onConnectionLost();
    this.reconnectTimer = setTimeout(() => void this.start(), reconnectDelayMs);
  }
}
