export interface SentMessage {
  recipient: string;
  code: string;
  /** The sign-in link of an email. */
  link: string | undefined;
}
