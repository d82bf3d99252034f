import { Keyboard } from 'lucide-react';
import { useState } from 'react';
import { Dialog } from './ui/Dialog';
import { useShortcut } from './ui/shortcuts';

const shortcuts = [
  ['J', 'Next item'],
  ['K', 'Previous item'],
  ['A', 'Approve the photo'],
  ['D', 'Dismiss the report'],
  ['R', 'Remove, then a digit for the reason'],
  ['S', 'Remove and suspend the author'],
  ['U', 'Unsuspend the author'],
  ['Z', 'Take back your last approval'],
  ['V', 'Show or blur reported photos'],
  ['F', 'Next filter'],
  ['Q', 'Queue'],
  ['L', 'Log'],
  ['/', 'Find a user or a case'],
  ['Esc', 'Close a dialog'],
];

export function ShortcutHelp() {
  const [isOpen, setIsOpen] = useState(false);
  useShortcut('?', () => setIsOpen(true));
  return (
    <>
      <button
        className="icon-button keyboard-hint"
        aria-label="Keyboard shortcuts"
        title="Keyboard shortcuts (?)"
        onClick={() => setIsOpen(true)}
      >
        <Keyboard size={20} />
      </button>
      {isOpen && (
        <Dialog title="Keyboard shortcuts" onClose={() => setIsOpen(false)}>
          <ul className="plain-list shortcut-list">
            {shortcuts.map(([key, description]) => (
              <li key={key}>
                {description} <kbd>{key}</kbd>
              </li>
            ))}
          </ul>
        </Dialog>
      )}
    </>
  );
}
