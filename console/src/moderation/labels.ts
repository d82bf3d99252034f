import { reportTargetNouns, type ModerationAction, type ModerationItemType } from '@pov/contract';

export const itemNouns: Record<ModerationItemType, string> = {
  ...reportTargetNouns,
  photo: 'photo',
  unmatched: 'web report',
};

export const suspensionDetail =
  'The user loses access at once and is told the reason. All that they posted is hidden.';

export function getItemTitle(targetType: ModerationItemType): string {
  if (targetType === 'photo') return 'New photo';
  return targetType === 'unmatched' ? 'Web report' : `Reported ${itemNouns[targetType]}`;
}

/** A profile cannot be removed, and an unmatched web report has nothing to remove. */
export function getUpholdLabels(targetType: ModerationItemType): {
  command: string;
  outcome: string;
} {
  if (targetType === 'user') return { command: 'Warn', outcome: 'Warned user' };
  if (targetType === 'unmatched') return { command: 'Mark handled', outcome: 'Handled web report' };
  return { command: 'Remove', outcome: `Removed ${itemNouns[targetType]}` };
}

type ActionSummary = Pick<ModerationAction, 'action' | 'targetType'>;

export function describeAction({ action, targetType }: ActionSummary): string {
  switch (action) {
    case 'approve':
      return 'Approved photo';
    case 'dismiss':
      return 'Dismissed report';
    case 'remove':
    case 'uphold':
      return getUpholdLabels(targetType).outcome;
    case 'suspend':
      return targetType === 'user'
        ? 'Suspended user'
        : `Removed ${itemNouns[targetType]} and suspended user`;
    case 'unsuspend':
      return 'Unsuspended user';
  }
}

export function describeActionOnUser(
  action: ActionSummary,
  user: { username: string } | null,
): string {
  return user ? `${describeAction(action)} (@${user.username})` : describeAction(action);
}
