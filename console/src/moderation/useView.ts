import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';

type View =
  | { name: 'queue' | 'log' }
  | { name: 'search'; text: string }
  | { name: 'evidence'; itemId: string };

function readView(): View {
  return (history.state as View | null) ?? { name: 'queue' };
}

/**
 * The open view, which Back and a reload restore. It is kept in the history entry's state, since a
 * URL would leave the searched usernames in the browser's history.
 */
export function useView(): [View, (view: View) => void] {
  const [view, setView] = useState(readView);
  useEffect(() => {
    const restoreView = () => setView(readView());
    addEventListener('popstate', restoreView);
    return () => removeEventListener('popstate', restoreView);
  }, []);

  function openView(nextView: View): void {
    if (!isEqual(nextView, readView())) history.pushState(nextView, '');
    setView(nextView);
  }

  return [view, openView];
}
