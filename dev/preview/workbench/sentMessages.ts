import type { SentMessage } from '../../server/SentMessage';

/** Newest first. */
export async function fetchSentMessages(): Promise<SentMessage[]> {
  return (await (await fetch('/dev/messages')).json()) as SentMessage[];
}
