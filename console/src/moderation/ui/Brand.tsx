import { appName } from '@pov/contract';
import { ShieldCheck } from 'lucide-react';

export function Brand() {
  return (
    <p className="brand row">
      <span className="brand-mark">
        <ShieldCheck size={20} />
      </span>
      {appName}
    </p>
  );
}
