import { ItemView } from './item/ItemView';
import { useDecision } from './item/useDecision';

export function EvidencePage({ itemId }: { itemId: string }) {
  const decideItem = useDecision();
  return (
    <main className="page">
      <h1>Kept evidence</h1>
      <ItemView itemId={itemId} onDecide={decideItem} />
    </main>
  );
}
