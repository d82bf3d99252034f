export interface OpenedPush {
  type: string;
  askId: string | null;
  notificationId: string | null;
}

/** Each `add…Listener` returns the function that removes its listener. */
export interface PushReceiver {
  /** Null in a build that has no push service. */
  getToken(): Promise<string | null>;
  deleteToken(): Promise<void>;
  addTokenListener(listener: (token: string) => void): () => void;
  /** Also reports the push whose tap launched the app. */
  addOpenListener(listener: (push: OpenedPush) => void): () => void;
}
