import { reportTargetNouns, type ModerationAction, type ModerationItemType } from '@pov/contract';

export const itemNouns: Record<ModerationItemType, string> = {
  ...reportTargetNouns,
  photo: 'photo',
  unmatched: 'web report',
};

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

export function describeAction({
  action,
  targetType,
}: Pick<ModerationAction, 'action' | 'targetType'>): string {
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
