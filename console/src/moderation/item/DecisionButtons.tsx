import type { ModerationItem } from '@pov/contract';
import { Ban, Check, X } from 'lucide-react';
import { useState } from 'react';
import { getUpholdLabels } from '../labels';
import { ReasonDialog } from '../ui/ReasonDialog';
import { ShortcutButton } from '../ui/shortcuts';
import { suspensionDetail } from '../user/SuspensionButtons';
import type { Decision } from './useDecision';

interface DecisionButtonsProps {
  item: ModerationItem;
  /** False until the photo is on screen, so that none is approved unseen. */
  canApprove: boolean;
  onDecide: (decision: Decision) => void;
}

export function DecisionButtons({ item, canApprove, onDecide }: DecisionButtonsProps) {
  const [dialogAction, setDialogAction] = useState<'uphold' | 'suspend' | null>(null);
  const upholdLabel = getUpholdLabels(item.targetType).command;
  const dialogTexts = {
    uphold: {
      title: `${upholdLabel}: why?`,
      detail: item.author
        ? `@${item.author.username} is told the reason only.`
        : 'The reason goes in the log.',
    },
    suspend: { title: `Suspend @${item.author?.username}`, detail: suspensionDetail },
  };

  return (
    <>
      <ShortcutButton
        shortcut="s"
        disabled={item.author?.status !== 'active'}
        onPress={() => setDialogAction('suspend')}
      >
        <Ban size={18} /> Suspend
      </ShortcutButton>
      <ShortcutButton
        shortcut="r"
        className="button danger"
        onPress={() => setDialogAction('uphold')}
      >
        <X size={18} /> {upholdLabel}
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
      {dialogAction && (
        <ReasonDialog
          {...dialogTexts[dialogAction]}
          suggestedReason={item.reports[0]?.reasonCode}
          onPick={(justification) => onDecide({ item, action: dialogAction, ...justification })}
          onClose={() => setDialogAction(null)}
        />
      )}
    </>
  );
}
