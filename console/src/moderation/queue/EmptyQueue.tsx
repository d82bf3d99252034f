import { CheckCheck, ListFilter } from 'lucide-react';
import { EmptyState } from '../ui/states';
import type { Queue } from './useQueue';

export function EmptyQueue({ queue: { query, filter, changeFilter } }: { queue: Queue }) {
  const filteredOutCounts = {
    all: 0,
    photos: query.data?.caseCount,
    reports: query.data?.photoCount,
  };
  if (!filteredOutCounts[filter]) {
    return (
      <EmptyState
        icon={CheckCheck}
        title="All clear"
        detail="New photos and reports appear here as they arrive."
      />
    );
  }
  return (
    <EmptyState icon={ListFilter} title={`No ${filter}`} detail="Other items are still waiting.">
      <button className="button primary" onClick={() => changeFilter('all')}>
        Show all
      </button>
    </EmptyState>
  );
}
