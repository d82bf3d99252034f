import { reasonCodeLabels, type ModerationAction } from '@pov/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ScrollText } from 'lucide-react';
import { useState } from 'react';
import { useConnection } from './connection';
import { WithdrawalDialog } from './item/WithdrawalDialog';
import { describeAction } from './labels';
import { ShortcutButton } from './ui/shortcuts';
import { EmptyState, QueryFallback } from './ui/states';
import { Timestamp } from './ui/time';

function describeReason({ action, reasonCode }: ModerationAction): string | null {
  if (reasonCode) return reasonCodeLabels[reasonCode];
  return action === 'unsuspend' ? null : 'Within the rules';
}

interface LogPageProps {
  onOpenItem: (itemId: string) => void;
}

function LogTable({ actions, onOpenItem }: LogPageProps & { actions: ModerationAction[] }) {
  const [withdrawnPhotoId, setWithdrawnPhotoId] = useState<string | null>(null);
  if (actions.length === 0) {
    return (
      <EmptyState
        icon={ScrollText}
        title="No actions yet"
        detail="Every decision made in the queue is listed here."
      />
    );
  }
  return (
    <section className="card log" aria-label="Actions" tabIndex={0}>
      <table>
        <thead>
          <tr>
            {['When', 'Moderator', 'Action', 'User', 'Why'].map((heading) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {actions.map((action) => (
            <tr key={action.id}>
              <td className="muted">
                <Timestamp value={action.createdAt} />
              </td>
              <td>{action.moderatorName}</td>
              <td>
                <strong>{describeAction(action)}</strong>
                {action.hasEvidence && (
                  <button
                    className="link-button"
                    onClick={() => action.itemId && onOpenItem(action.itemId)}
                  >
                    Evidence
                  </button>
                )}
                {action.canWithdraw && (
                  <button
                    className="link-button"
                    onClick={() => setWithdrawnPhotoId(action.itemId)}
                  >
                    Take back
                  </button>
                )}
              </td>
              <td>{action.username ? `@${action.username}` : '—'}</td>
              <td>
                {describeReason(action)}
                {action.note && <p className="muted user-text">{action.note}</p>}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
      {withdrawnPhotoId && (
        <WithdrawalDialog photoId={withdrawnPhotoId} onClose={() => setWithdrawnPhotoId(null)} />
      )}
    </section>
  );
}

export function LogPage({ onOpenItem }: LogPageProps) {
  const { api } = useConnection();
  // The cursors of the pages after the first, up to the one shown.
  const [cursors, setCursors] = useState<string[]>([]);
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: ['log', cursor],
    queryFn: () => api.listModerationActions({ cursor }),
    placeholderData: keepPreviousData,
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.cursor;

  return (
    <main className="page">
      <div className="row wrapping">
        <h1>Log</h1>
        <div className="pills">
          <ShortcutButton
            shortcut="k"
            allowsRepeat
            disabled={!cursor}
            onPress={() => setCursors(cursors.slice(0, -1))}
          >
            Newer
          </ShortcutButton>
          <ShortcutButton
            shortcut="j"
            allowsRepeat
            disabled={!nextCursor}
            onPress={() => nextCursor && setCursors([...cursors, nextCursor])}
          >
            Older
          </ShortcutButton>
        </div>
      </div>
      {query.data ? (
        <LogTable actions={query.data.items} onOpenItem={onOpenItem} />
      ) : (
        <QueryFallback query={query} />
      )}
    </main>
  );
}
