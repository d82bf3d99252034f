import { CheckCheck } from 'lucide-react';
import { useState } from 'react';
import { ItemView } from '../item/ItemView';
import type { Decision } from '../item/useDecision';
import { WithdrawalDialog } from '../item/WithdrawalDialog';
import { getItemTitle } from '../labels';
import { useShortcut } from '../ui/shortcuts';
import { EmptyState, QueryFallback } from '../ui/states';
import { QueueSidebar } from './QueueSidebar';
import { useQueue } from './useQueue';

export function QueuePage() {
  const queue = useQueue();
  const { query, selectedId, selectedEntry } = queue;
  const [lastApprovedId, setLastApprovedId] = useState<string | null>(null);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  useShortcut('j', queue.selectNext, { allowsRepeat: true });
  useShortcut('k', queue.selectPrevious, { allowsRepeat: true });
  useShortcut('z', () => setIsWithdrawing(true), { isEnabled: lastApprovedId !== null });

  function decideItem(decision: Decision): void {
    if (decision.action === 'approve') setLastApprovedId(decision.item.id);
    queue.decideItem(decision);
  }

  function renderSelection() {
    if (!query.data) return <QueryFallback query={query} />;
    if (!selectedId) {
      return (
        <EmptyState
          icon={CheckCheck}
          title="All clear"
          detail="New photos and reports appear here as they arrive."
        />
      );
    }
    return (
      <ItemView
        key={selectedId}
        itemId={selectedId}
        claimedBy={selectedEntry?.claimedBy}
        onDecide={decideItem}
        decidedFooter={
          <button className="button primary" onClick={queue.selectNext}>
            Next item <kbd aria-hidden>J</kbd>
          </button>
        }
      />
    );
  }

  return (
    <main className="queue-page">
      <QueueSidebar queue={queue} />
      {renderSelection()}
      <p aria-live="polite" className="visually-hidden">
        {selectedEntry &&
          `${getItemTitle(selectedEntry.targetType)}: ${selectedEntry.summary ?? ''}`}
      </p>
      {isWithdrawing && lastApprovedId && (
        <WithdrawalDialog photoId={lastApprovedId} onClose={() => setIsWithdrawing(false)} />
      )}
    </main>
  );
}
