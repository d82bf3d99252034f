import { useQueryClient } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { useState } from 'react';
import { describeError } from '../shared/api';
import { ConnectionContext, createConnection } from './connection';
import { EvidencePage } from './EvidencePage';
import { LiveIndicator } from './LiveIndicator';
import { LogPage } from './LogPage';
import { QueuePage } from './queue/QueuePage';
import { SearchForm, SearchPage } from './SearchPage';
import { ShortcutHelp } from './ShortcutHelp';
import { Brand } from './ui/Brand';
import { ShortcutButton } from './ui/shortcuts';
import { ShowToastContext, Toast, type ToastMessage } from './ui/Toast';

type View =
  | { name: 'queue' | 'log' }
  | { name: 'search'; text: string }
  | { name: 'evidence'; itemId: string };

interface ShellProps {
  token: string;
  onSessionEnded: (message?: string) => void;
}

export function Shell({ token, onSessionEnded }: ShellProps) {
  const queryClient = useQueryClient();
  const [connection] = useState(() => createConnection(token, queryClient, onSessionEnded));
  const [view, setView] = useState<View>({ name: 'queue' });
  const [toast, setToast] = useState<ToastMessage | null>(null);

  function signOut(): void {
    connection
      .signOut()
      .catch((error: unknown) => setToast({ text: describeError(error), isError: true }));
  }

  return (
    <ConnectionContext value={connection}>
      <ShowToastContext value={setToast}>
        <div className="shell">
          <header className="top-bar">
            <Brand />
            <nav aria-label="Console" className="row">
              <ShortcutButton
                shortcut="q"
                className="tab"
                aria-current={view.name === 'queue' && 'page'}
                onPress={() => setView({ name: 'queue' })}
              >
                Queue
              </ShortcutButton>
              <ShortcutButton
                shortcut="l"
                className="tab"
                aria-current={view.name === 'log' && 'page'}
                onPress={() => setView({ name: 'log' })}
              >
                Log
              </ShortcutButton>
            </nav>
            <SearchForm onSearch={(text) => setView({ name: 'search', text })} />
            <LiveIndicator token={token} />
            <ShortcutHelp />
            <button
              className="icon-button"
              aria-label="Sign out"
              title="Sign out"
              onClick={signOut}
            >
              <LogOut size={20} />
            </button>
          </header>
          {view.name === 'queue' && <QueuePage />}
          {view.name === 'log' && (
            <LogPage onOpenItem={(itemId) => setView({ name: 'evidence', itemId })} />
          )}
          {view.name === 'evidence' && <EvidencePage itemId={view.itemId} />}
          {view.name === 'search' && <SearchPage key={view.text} text={view.text} />}
          <Toast message={toast} />
        </div>
      </ShowToastContext>
    </ConnectionContext>
  );
}
