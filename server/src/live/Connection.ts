import type { LiveEvent, Topic } from '@pov/contract';
import type { WebSocket } from 'ws';
import type { Session } from '../db/createDatabase';

const maxBufferedBytes = 256 * 1024;

export function encodeFrame(event: LiveEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

/** A client that stopped reading is dropped. It catches up when it reconnects. */
export function dropIfStalled(socket: WebSocket): void {
  if (socket.bufferedAmount > maxBufferedBytes) socket.terminate();
}

/** An authenticated socket. */
export class Connection {
  /** A `pending` subscription is being authorised, and receives nothing yet. */
  readonly subscriptions = new Map<Topic, 'pending' | 'active'>();

  constructor(
    readonly socket: WebSocket,
    readonly session: Session,
  ) {}

  sendEvent(event: LiveEvent): void {
    this.sendFrame(encodeFrame(event));
  }

  sendTopicFrame(topic: Topic, frame: Buffer): void {
    if (this.subscriptions.get(topic) === 'active') this.sendFrame(frame);
  }

  private sendFrame(frame: Buffer): void {
    this.socket.send(frame, { binary: false });
    dropIfStalled(this.socket);
  }
}
