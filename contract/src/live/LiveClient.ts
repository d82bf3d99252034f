import {
  heartbeatIntervalMs,
  livePath,
  unauthorizedCloseCode,
  type ClientMessage,
  type LiveEvent,
  type Topic,
} from './protocol';

/** The part of the WebSocket API that React Native, browsers and `ws` share. */
export interface Socket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
}

export type LiveClientEvent = LiveEvent | { type: 'disconnected'; isUnauthorized: boolean };

interface LiveClientOptions {
  serverUrl: string;
  token: string;
  createSocket: (url: string) => Socket;
}

const responseTimeoutMs = 10_000;
const minBackoffDelayMs = 500;
const maxBackoffDelayMs = 15_000;

/** Doubles with each failure. Its jitter spreads the reconnects that follow a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(minBackoffDelayMs * 2 ** failureCount, maxBackoffDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}

/** A socket that authenticates, reconnects after a ping timeout and restores its subscriptions. */
export class LiveClient {
  isConnected = false;
  private socket: Socket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private readonly subscriberCounts = new Map<Topic, number>();
  private readonly listeners = new Set<(event: LiveClientEvent) => void>();

  constructor(private readonly options: LiveClientOptions) {}

  /** Opens a new socket at once, in place of any current one. */
  connect(): void {
    this.disconnect();
    const { createSocket, serverUrl, token } = this.options;
    const socket = createSocket(serverUrl.replace(/^http/, 'ws') + livePath);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), responseTimeoutMs);

    socket.addEventListener('open', () => {
      if (socket === this.socket) this.sendMessage({ type: 'authenticate', token });
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket === this.socket) this.handleEvent(JSON.parse(String(data)) as LiveEvent);
    });
    socket.addEventListener('close', ({ code }) => {
      if (socket === this.socket) this.scheduleReconnect(code);
    });
    socket.addEventListener('error', () => {
      if (socket === this.socket) this.scheduleReconnect();
    });
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    this.isConnected = false;
    clearTimeout(this.timer);
    socket?.close();
  }

  /** Returns the function that ends this subscription. */
  subscribe(topic: Topic): () => void {
    this.changeSubscriberCount(topic, 1);
    return () => this.changeSubscriberCount(topic, -1);
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: (event: LiveClientEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private changeSubscriberCount(topic: Topic, delta: 1 | -1): void {
    const previousCount = this.subscriberCounts.get(topic) ?? 0;
    const count = previousCount + delta;
    if (count === 0) this.subscriberCounts.delete(topic);
    else this.subscriberCounts.set(topic, count);

    if (!this.isConnected) return;
    if (previousCount === 0) this.sendMessage({ type: 'subscribe', topic });
    if (count === 0) this.sendMessage({ type: 'unsubscribe', topic });
  }

  private handleEvent(event: LiveEvent): void {
    // The server drops a client that sends nothing, so other events must not delay the ping.
    if (event.type === 'ready' || event.type === 'pong')
      this.setTimer(() => this.sendHeartbeat(), heartbeatIntervalMs);
    if (event.type === 'ready') {
      this.isConnected = true;
      this.failureCount = 0;
      for (const topic of this.subscriberCounts.keys()) {
        this.sendMessage({ type: 'subscribe', topic });
      }
    }
    this.emitEvent(event);
  }

  private sendHeartbeat(): void {
    this.sendMessage({ type: 'ping' });
    this.setTimer(() => this.scheduleReconnect(), responseTimeoutMs);
  }

  private scheduleReconnect(closeCode?: number): void {
    this.disconnect();
    this.setTimer(() => this.connect(), getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    this.emitEvent({ type: 'disconnected', isUnauthorized: closeCode === unauthorizedCloseCode });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private emitEvent(event: LiveClientEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
