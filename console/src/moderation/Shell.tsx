import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ConnectionContext, createConnection } from './connection';
import { EvidencePage } from './EvidencePage';
import { LiveIndicator } from './LiveIndicator';
import { LogPage } from './LogPage';
import { OfflineBanner } from './OfflineBanner';
import { QueuePage } from './queue/QueuePage';
import { SearchForm, SearchPage } from './SearchPage';
import { ShortcutHelp } from './ShortcutHelp';
import { SignOutButton } from './SignOutButton';
import { Brand } from './ui/Brand';
import { ShortcutButton } from './ui/shortcuts';
import { ToastProvider } from './ui/Toast';
import { useView } from './useView';

interface ShellProps {
  token: string;
  onSessionEnded: (message?: string) => void;
}

export function Shell({ token, onSessionEnded }: ShellProps) {
  const queryClient = useQueryClient();
  const [isReachable, setIsReachable] = useState(true);
  const [connection] = useState(() =>
    createConnection(token, queryClient, { onSessionEnded, onReachabilityChange: setIsReachable }),
  );
  const [view, openView] = useView();

  return (
    <ConnectionContext value={connection}>
      <ToastProvider>
        <div className="shell">
          <header className="top-bar">
            <Brand />
            <nav aria-label="Console" className="row">
              <ShortcutButton
                shortcut="q"
                className="tab"
                aria-current={view.name === 'queue' && 'page'}
                onPress={() => openView({ name: 'queue' })}
              >
                Queue
              </ShortcutButton>
              <ShortcutButton
                shortcut="l"
                className="tab"
                aria-current={view.name === 'log' && 'page'}
                onPress={() => openView({ name: 'log' })}
              >
                Log
              </ShortcutButton>
            </nav>
            <SearchForm onSearch={(text) => openView({ name: 'search', text })} />
            <div className="session-controls">
              <LiveIndicator token={token} isReachable={isReachable} />
              <ShortcutHelp />
              <SignOutButton />
            </div>
          </header>
          {!isReachable && <OfflineBanner />}
          {view.name === 'queue' && <QueuePage />}
          {view.name === 'log' && (
            <LogPage onOpenItem={(itemId) => openView({ name: 'evidence', itemId })} />
          )}
          {view.name === 'evidence' && <EvidencePage itemId={view.itemId} />}
          {view.name === 'search' && <SearchPage key={view.text} text={view.text} />}
        </div>
      </ToastProvider>
    </ConnectionContext>
  );
}
