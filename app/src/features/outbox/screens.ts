import { OutboxScreen } from './OutboxScreen';

export const outboxScreens = { outbox: OutboxScreen };
