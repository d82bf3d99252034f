import type { ModerationItem } from '@pov/contract';
import { Ban, Check, X } from 'lucide-react';
import { getUpholdLabels } from '../labels';
import { ShortcutButton } from '../ui/shortcuts';
import type { DialogAction } from './DecisionDialog';
import type { Decision } from './useDecision';

interface DecisionButtonsProps {
  item: ModerationItem;
  /** False until the photo is on screen, so that none is approved unseen. */
  canApprove: boolean;
  onDecide: (decision: Decision) => void;
  onOpenDialog: (action: DialogAction) => void;
}

export function DecisionButtons({
  item,
  canApprove,
  onDecide,
  onOpenDialog,
}: DecisionButtonsProps) {
  return (
    <>
      <ShortcutButton
        shortcut="s"
        disabled={item.author?.status !== 'active'}
        onPress={() => onOpenDialog('suspend')}
      >
        <Ban size={18} /> Suspend
      </ShortcutButton>
      <ShortcutButton shortcut="r" className="button danger" onPress={() => onOpenDialog('uphold')}>
        <X size={18} /> {getUpholdLabels(item.targetType).command}
      </ShortcutButton>
      {item.targetType === 'photo' ? (
        <ShortcutButton
          shortcut="a"
          className="button primary"
          disabled={!canApprove}
          onPress={() => onDecide({ item, action: 'approve' })}
        >
          <Check size={18} /> Approve
        </ShortcutButton>
      ) : (
        <ShortcutButton shortcut="d" onPress={() => onDecide({ item, action: 'dismiss' })}>
          <Check size={18} /> Dismiss
        </ShortcutButton>
      )}
    </>
  );
}
