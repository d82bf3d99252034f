import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { IsInDialogContext } from './shortcuts';

interface DialogProps {
  title: string;
  isFullScreen?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Modal for as long as it is mounted. The child with `data-autofocus="true"` gets the focus. A live
 * update must not unmount it, or the rest of a note that is being typed would act as shortcuts.
 */
export function Dialog({ title, isFullScreen, onClose, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('[data-autofocus="true"]')?.focus({ preventScroll: true });
    // Closing before the element is removed gives the focus back.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className="dialog card"
      data-full-screen={isFullScreen}
      aria-labelledby={titleId}
      onCancel={onClose}
    >
      <div className="stack compact">
        <div className="row">
          <h2 id={titleId} className="fill">
            {title}
          </h2>
          <button className="icon-button" aria-label="Close" onClick={onClose}>
            <X size={20} />
          </button>
        </div>
        <IsInDialogContext value>{children}</IsInDialogContext>
      </div>
    </dialog>
  );
}
