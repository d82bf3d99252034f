import { EventEmitter } from 'node:events';
import { heartbeatIntervalMs, LiveClient } from '@pov/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let sockets;
let client;

function createSocket() {
  const emitter = new EventEmitter();
  const socket = {
    createdAtMs: Date.now(),
    sentMessages: [],
    send: (json) => socket.sentMessages.push(JSON.parse(json)),
    close: vi.fn(),
    addEventListener: (type, listener) => emitter.on(type, listener),
    dropConnection: () => emitter.emit('close', {}),
    receiveEvent: (event) => emitter.emit('message', { data: JSON.stringify(event) }),
    acceptConnection() {
      emitter.emit('open');
      socket.receiveEvent({ type: 'ready' });
    },
  };
  sockets.push(socket);
  return socket;
}

function measureReconnectDelayMs() {
  const droppedAtMs = Date.now();
  sockets.at(-1).dropConnection();
  vi.advanceTimersToNextTimer();
  return sockets.at(-1).createdAtMs - droppedAtMs;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  client = new LiveClient({ serverUrl: 'http://127.0.0.1', token: 'token', createSocket });
  client.connect();
});
afterEach(() => {
  client.disconnect();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('the reconnect delay doubles up to 15 seconds', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelayMs);
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a successful connection resets the delay', () => {
  measureReconnectDelayMs();
  measureReconnectDelayMs();
  sockets.at(-1).acceptConnection();
  expect(measureReconnectDelayMs()).toBe(500);
});

test('a new socket subscribes to the topics that are still in use', () => {
  sockets[0].acceptConnection();
  client.subscribe('ask_1');
  const unsubscribe = client.subscribe('ask_2');
  measureReconnectDelayMs();
  unsubscribe();

  sockets[1].acceptConnection();

  expect(sockets[1].sentMessages).toEqual([
    { type: 'authenticate', token: 'token' },
    { type: 'subscribe', topic: 'ask_1' },
  ]);
});

test('a socket that does not answer a ping is replaced', () => {
  sockets[0].acceptConnection();
  vi.advanceTimersByTime(heartbeatIntervalMs + 10_000 + 500);
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a client that receives events all the time still pings', () => {
  sockets[0].acceptConnection();
  for (let elapsedMs = 0; elapsedMs < heartbeatIntervalMs; elapsedMs += 1000) {
    sockets[0].receiveEvent({ type: 'access.changed' });
    vi.advanceTimersByTime(1000);
  }
  expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
});
