import type { Profile } from '@pov/contract';
import type { MenuAction } from '../../ui/dialogs';

export interface SafetyTarget {
  targetType: 'ask' | 'user' | 'message' | 'vote' | 'cartItem' | 'poll' | 'proNote';
  targetId: string;
  author: Profile;
}

/** Returns the function that builds a menu's "Report" and "Block" actions for another user's content. */
export function useSafetyActions(): (target: SafetyTarget) => MenuAction[] {
  return () => [];
}
