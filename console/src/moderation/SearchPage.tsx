import { caseNumberField, hasErrorCode, usernameField } from '@pov/contract';
import { useQuery } from '@tanstack/react-query';
import { Search, SearchX } from 'lucide-react';
import { useRef, useState } from 'react';
import { useConnection } from './connection';
import { ItemView } from './item/ItemView';
import { useDecision } from './item/useDecision';
import { UserHistoryCard } from './user/UserHistoryCard';
import { useShortcut } from './ui/shortcuts';
import { EmptyState, QueryFallback } from './ui/states';

export function SearchForm({ onSearch }: { onSearch: (text: string) => void }) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  useShortcut('/', () => inputRef.current?.select());

  function submitSearch(): void {
    // Shortcuts pause while the field has the focus.
    inputRef.current?.blur();
    if (text.trim()) onSearch(text.trim());
  }

  return (
    <form role="search" className="search" action={submitSearch}>
      <Search size={18} />
      <input
        ref={inputRef}
        aria-label="Username or case number"
        placeholder="Username or case number"
        spellCheck={false}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onKeyDown={(event) => event.key === 'Escape' && event.currentTarget.blur()}
      />
      <kbd aria-hidden>/</kbd>
    </form>
  );
}

export function SearchPage({ text }: { text: string }) {
  const { api } = useConnection();
  const decideItem = useDecision();
  const isCaseNumber = caseNumberField.isValidSync(text);
  const isSearchable = isCaseNumber || usernameField.isValidSync(text);
  const query = useQuery({
    queryKey: ['search', text],
    queryFn: async () =>
      isCaseNumber ? api.findCase({ caseNumber: text }) : api.getUserHistory({ username: text }),
    enabled: isSearchable,
  });

  function renderResult() {
    if (!isSearchable || hasErrorCode(query.error, 'not_found')) {
      return (
        <EmptyState
          icon={SearchX}
          title="No match"
          detail="Enter a whole username, or a case number such as 3F9A-07C2-B1D4."
        />
      );
    }
    if (!query.data) return <QueryFallback query={query} />;
    if ('caseId' in query.data)
      return <ItemView itemId={query.data.caseId} onDecide={decideItem} />;
    return (
      <div className="search-result">
        <UserHistoryCard user={query.data} canSuspend />
      </div>
    );
  }

  return (
    <main className="page">
      <h1 className="search-title">Search: {text}</h1>
      {renderResult()}
    </main>
  );
}
