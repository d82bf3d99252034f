import type { ReactionKind } from '@pov/contract';

/** None of them mocks, since a reaction cannot be reported. */
export const reactionSymbols: Record<ReactionKind, { emoji: string; label: string }> = {
  love: { emoji: '❤️', label: 'Love' },
  wow: { emoji: '✨', label: 'Wow' },
  agree: { emoji: '👍', label: 'Agree' },
  unsure: { emoji: '🤔', label: 'Not sure' },
};
