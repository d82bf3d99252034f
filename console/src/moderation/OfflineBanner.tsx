import { CloudOff } from 'lucide-react';
import { useConnection } from './connection';

export function OfflineBanner() {
  const { refreshQueries } = useConnection();
  return (
    <div role="alert" className="offline-banner">
      <CloudOff size={18} />
      <p>Can't connect. What you see may be out of date.</p>
      <button className="chip" onClick={refreshQueries}>
        Reconnect
      </button>
    </div>
  );
}
