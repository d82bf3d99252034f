import { noop, union, without } from 'es-toolkit';
import { X } from 'lucide-react';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';

interface ToastMessage {
  text: string;
  isError?: boolean;
}

const confirmationDisplayMs = 2500;

export const ShowToastContext = createContext<(message: ToastMessage) => void>(noop);

/** An error stays until it is closed, since the moderator is already on a later item. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [confirmation, setConfirmation] = useState<ToastMessage | null>(null);
  const [errorTexts, setErrorTexts] = useState<string[]>([]);

  const showToast = useCallback((message: ToastMessage) => {
    if (message.isError) setErrorTexts((texts) => union(texts, [message.text]));
    else setConfirmation(message);
  }, []);

  useEffect(() => {
    if (!confirmation) return undefined;
    const timer = setTimeout(() => setConfirmation(null), confirmationDisplayMs);
    return () => clearTimeout(timer);
  }, [confirmation]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      <div className="toasts">
        {errorTexts.map((text) => (
          <div key={text} role="alert" className="toast error-toast">
            <p className="fill">{text}</p>
            <button
              className="icon-button"
              aria-label="Close the error"
              onClick={() => setErrorTexts(without(errorTexts, text))}
            >
              <X size={20} />
            </button>
          </div>
        ))}
        <div role="status">{confirmation && <p className="toast">{confirmation.text}</p>}</div>
      </div>
    </ShowToastContext>
  );
}
