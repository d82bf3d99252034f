import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { ItemView } from '../item/ItemView';
import type { Decision } from '../item/useDecision';
import { WithdrawalDialog } from '../item/WithdrawalDialog';
import { getItemTitle } from '../labels';
import { useShortcut } from '../ui/shortcuts';
import { QueryFallback } from '../ui/states';
import { EmptyQueue } from './EmptyQueue';
import { QueueSidebar } from './QueueSidebar';
import { useQueue } from './useQueue';

export function QueuePage() {
  const pageRef = useRef<HTMLElement>(null);
  const queue = useQueue();
  const { query, selectedId, selectedEntry } = queue;
  const [lastApprovedId, setLastApprovedId] = useState<string | null>(null);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  useShortcut('j', queue.selectNext, { allowsRepeat: true });
  useShortcut('k', queue.selectPrevious, { allowsRepeat: true });
  useShortcut('z', () => setIsWithdrawing(true), { isEnabled: lastApprovedId !== null });

  function decideItem(decision: Decision): void {
    if (decision.action === 'approve') setLastApprovedId(decision.item.id);
    flushSync(() => queue.decideItem(decision));
    // In one column, the next item would otherwise open below the list, out of view.
    pageRef.current?.querySelector('article')?.scrollIntoView({ block: 'nearest' });
  }

  function renderSelection() {
    if (!query.data) return <QueryFallback query={query} />;
    if (!selectedId) return <EmptyQueue queue={queue} />;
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
    <main ref={pageRef} className="queue-page">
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
