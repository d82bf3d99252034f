import { useState } from 'react';
import type { RouteParams } from '../../../navigation/routes';
import { AskForm } from './AskForm';
import { PostingProgress } from './PostingProgress';

export function NewAskScreen({ circleId }: RouteParams['newAsk']) {
  const [queuedAskId, setQueuedAskId] = useState<string | null>(null);
  if (queuedAskId)
    return <PostingProgress askId={queuedAskId} onWithdrawn={() => setQueuedAskId(null)} />;
  return <AskForm initialCircleId={circleId} onQueued={setQueuedAskId} />;
}
