import { noop } from 'es-toolkit';
import { createContext, use, useEffect } from 'react';

export interface ToastMessage {
  text: string;
  isError?: boolean;
}

const displayMs = 2500;
const errorDisplayMs = 10_000;

export const ShowToastContext = createContext<(message: ToastMessage | null) => void>(noop);

export function Toast({ message }: { message: ToastMessage | null }) {
  const showToast = use(ShowToastContext);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => showToast(null), message.isError ? errorDisplayMs : displayMs);
    return () => clearTimeout(timer);
  }, [message, showToast]);

  return (
    <div role="status">
      {message && (
        <p className="toast" data-error={message.isError}>
          {message.text}
        </p>
      )}
    </div>
  );
}
