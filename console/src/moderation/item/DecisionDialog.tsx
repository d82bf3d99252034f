import type { ModerationItem } from '@pov/contract';
import { getUpholdLabels, itemNouns, suspensionDetail } from '../labels';
import { ReasonDialog } from '../ui/ReasonDialog';
import type { Decision } from './useDecision';

/** The actions that need a reason. */
export type DialogAction = 'uphold' | 'suspend';

function getDialogText({ targetType, author }: ModerationItem, action: DialogAction) {
  if (action === 'uphold') {
    return {
      title: `${getUpholdLabels(targetType).command}: why?`,
      detail: author
        ? `@${author.username} is told the reason only.`
        : 'The reason goes in the log.',
    };
  }
  return {
    title: author ? `Suspend @${author.username}` : 'Suspend',
    detail:
      targetType === 'user'
        ? suspensionDetail
        : `The ${itemNouns[targetType]} is removed for good. ${suspensionDetail}`,
  };
}

interface DecisionDialogProps {
  item: ModerationItem;
  action: DialogAction;
  /** True if the item was decided or deleted after the dialog opened. */
  isObsolete: boolean;
  onDecide: (decision: Decision) => void;
  onClose: () => void;
}

export function DecisionDialog({
  item,
  action,
  isObsolete,
  onDecide,
  onClose,
}: DecisionDialogProps) {
  return (
    <ReasonDialog
      {...getDialogText(item, action)}
      disabledNotice={isObsolete ? 'This no longer needs a decision.' : undefined}
      suggestedReason={item.reports[0]?.reasonCode}
      onPick={(justification) => onDecide({ item, action, ...justification })}
      onClose={onClose}
    />
  );
}
