import { ArrowLeft } from 'lucide-react';
import { ItemView } from './item/ItemView';
import { useDecision } from './item/useDecision';

export function EvidencePage({ itemId }: { itemId: string }) {
  const decideItem = useDecision();
  return (
    <main className="page">
      <div className="row wrapping">
        <button className="icon-button" aria-label="Back to the log" onClick={() => history.back()}>
          <ArrowLeft size={22} />
        </button>
        <h1>Kept evidence</h1>
      </div>
      <ItemView key={itemId} itemId={itemId} onDecide={decideItem} />
    </main>
  );
}
