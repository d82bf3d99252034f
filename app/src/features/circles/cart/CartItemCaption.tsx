import type { CartItem } from '@pov/contract';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function CartItemCaption({ item: { note, author, photoState } }: { item: CartItem }) {
  const status = {
    approved: `Added by ${author.displayName}`,
    pending: 'Being checked. Only you see it.',
    rejected: "Didn't pass our check. Only you see it.",
  }[photoState];
  return (
    <Column>
      {note !== null && (
        <Text variant="label" numberOfLines={3}>
          {note}
        </Text>
      )}
      <Text
        variant="caption"
        color={photoState === 'rejected' ? 'danger' : 'muted'}
        numberOfLines={photoState === 'approved' ? 2 : undefined}
      >
        {status}
      </Text>
    </Column>
  );
}
