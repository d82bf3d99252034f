import type { CartItem } from '@pov/contract';

export const comparisonLabels = ['A', 'B'];

/** What a screen reader calls the item. */
export function describeCartItem({ note, author }: CartItem): string {
  return note ?? `${author.displayName}'s photo`;
}
