/** What a `resource.changed` event can name. Each GET endpoint declares the one that it reads. */
export type Resource =
  | 'me'
  | 'ask'
  | 'ownAsks'
  | 'feed'
  | 'reasons'
  | 'notifications'
  | 'points'
  | 'pros'
  | 'friends'
  | 'blocks'
  | 'circles'
  | 'polls'
  | 'cart'
  | 'circleAsks'
  | 'messages'
  | 'chats'
  | 'moderationQueue';
