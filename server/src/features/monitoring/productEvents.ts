import type { EndpointName, Input } from '@pov/contract';

/** The input fields whose values come from a fixed list, which excludes user text and ids. */
type EnumFieldName<Fields> = {
  [Name in keyof Fields & string]: string extends Fields[Name] ? never : Name;
}[keyof Fields & string];

type ProductEventDefinitions = {
  [Name in EndpointName]?: { name: string; fields?: EnumFieldName<Input<Name>>[] };
};

/** The event that a successful request emits, and the input fields that become its properties. */
export const productEvents: ProductEventDefinitions = {
  createAsk: { name: 'ask_created', fields: ['audience', 'duration'] },
  castVote: { name: 'vote_cast' },
  setReason: { name: 'reason_set' },
  decideAsk: { name: 'ask_decided' },
  openAskToEveryone: { name: 'ask_opened_to_everyone' },
  spendPoints: { name: 'points_spent', fields: ['kind'] },
  addFriend: { name: 'friend_added' },
  createCircle: { name: 'circle_created' },
  joinCircle: { name: 'circle_joined' },
  sendMessage: { name: 'message_sent' },
  createPoll: { name: 'poll_created' },
  addCartItem: { name: 'cart_item_added' },
};
