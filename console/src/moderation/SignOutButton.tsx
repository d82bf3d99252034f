import { LogOut } from 'lucide-react';
import { use } from 'react';
import { describeError } from '../shared/api';
import { useConnection } from './connection';
import { ShowToastContext } from './ui/Toast';

export function SignOutButton() {
  const { signOut } = useConnection();
  const showToast = use(ShowToastContext);

  function showError(error: unknown): void {
    showToast({ text: `You're still signed in. ${describeError(error)}`, isError: true });
  }

  return (
    <button
      className="icon-button"
      aria-label="Sign out"
      title="Sign out"
      onClick={() => void signOut().catch(showError)}
    >
      <LogOut size={20} />
    </button>
  );
}
