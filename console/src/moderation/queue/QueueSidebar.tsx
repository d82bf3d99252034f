import { formatNumber, queueFilters, queueLimits } from '@pov/contract';
import { upperFirst } from 'es-toolkit';
import { useShortcut } from '../ui/shortcuts';
import { Age } from '../ui/time';
import { QueueRow } from './QueueRow';
import type { Queue } from './useQueue';

export function QueueSidebar({ queue }: { queue: Queue }) {
  const { data } = queue.query;
  const nextFilter = queueFilters[queueFilters.indexOf(queue.filter) + 1] ?? queueFilters[0];
  useShortcut('f', () => queue.changeFilter(nextFilter));

  const statistics = {
    Urgent: data && formatNumber(data.urgentCount),
    Photos: data && formatNumber(data.photoCount),
    Reports: data && formatNumber(data.caseCount),
    Oldest: data?.oldestAt && <Age since={data.oldestAt} />,
  };

  return (
    <div className="queue-sidebar stack compact">
      <h1>Queue</h1>
      <dl className="card statistics" data-urgent={Boolean(data?.urgentCount)}>
        {Object.entries(statistics).map(([label, value]) => (
          <div key={label}>
            <dt className="caption muted">{label}</dt>
            <dd>{value ?? '—'}</dd>
          </div>
        ))}
      </dl>
      <div role="group" aria-label="Filter" className="pills">
        {queueFilters.map((filter) => (
          <button
            key={filter}
            className="chip"
            aria-pressed={filter === queue.filter}
            onClick={() => queue.changeFilter(filter)}
          >
            {upperFirst(filter)}
          </button>
        ))}
        <kbd aria-hidden>F</kbd>
      </div>
      <ul className="plain-list queue-list" aria-label="Waiting items" tabIndex={0}>
        {queue.entries.map((entry) => (
          <QueueRow
            key={entry.id}
            entry={entry}
            isSelected={entry.id === queue.selectedId}
            onSelect={queue.selectItem}
          />
        ))}
        {queue.canLoadMore && (
          <li>
            <button className="button plain" onClick={queue.loadMore}>
              Show more
            </button>
          </li>
        )}
        {data?.items.length === queueLimits.maxItemCount && (
          <li className="queue-end caption muted">
            These are the first {formatNumber(queueLimits.maxItemCount)}. Any others follow as you
            decide.
          </li>
        )}
      </ul>
      <p className="keyboard-hint caption muted">
        <kbd>J</kbd> <kbd>K</kbd> to move · <kbd>?</kbd> for all shortcuts
      </p>
    </div>
  );
}
