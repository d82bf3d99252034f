import type { DehydratedState } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit';
import type { AccountStorage } from './createAccountStorage';
import type { DocumentFormat } from './documents';

interface DocumentCodec<Document> {
  buildDocument(state: DehydratedState): Document;
  restoreState(document: Document): DehydratedState;
}

/** Keeps part of a query client in one versioned document. A failed write rejects. */
export function createPersister<Document>(
  storage: AccountStorage,
  format: DocumentFormat,
  codec: DocumentCodec<Document>,
): Persister {
  return {
    persistClient: ({ clientState }) =>
      storage.writeDocument(format, codec.buildDocument(clientState)),
    async restoreClient() {
      const document = await storage.readDocument<Document>(format);
      if (document === undefined) return undefined;
      return { timestamp: Date.now(), buster: '', clientState: codec.restoreState(document) };
    },
    // TanStack Query calls this after a failed read, which must not discard a queue.
    removeClient: noop,
  };
}
