import type { CartItem } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../../api/queries';
import { useShowConfirmation, useShowMenu, type MenuAction } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { overlayColors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useSafetyActions } from '../../moderation/useSafetyActions';
import { ServerPhoto, useOpenPhotos } from '../../photos/ServerPhoto';
import { useCanManage } from '../useCanManage';
import { CartItemCaption } from './CartItemCaption';
import { describeCartItem } from './describeCartItem';

function CartItemMenuButton({ item }: { item: CartItem }) {
  const { id: itemId, circleId, author } = item;
  const { isOwn, canManage } = useCanManage(item);
  const showMenu = useShowMenu();
  const showConfirmation = useShowConfirmation();
  const buildSafetyActions = useSafetyActions();
  const removal = useApiMutation('removeCartItem', { invalidates: ['cart'] });
  const name = describeCartItem(item);
  const removeAction: MenuAction = {
    label: 'Remove from cart',
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: 'Remove this from the cart?',
        message: 'It goes for everyone. Asks already made from it stay.',
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: () => removal.mutate({ circleId, itemId }),
      }),
  };

  function openMenu(): void {
    const safetyActions = isOwn
      ? []
      : buildSafetyActions({ targetType: 'cartItem', targetId: itemId, author });
    showMenu(name, canManage ? [removeAction, ...safetyActions] : safetyActions);
  }

  return (
    <IconButton icon={Ellipsis} color="muted" label={`Options for ${name}`} onPress={openMenu} />
  );
}

interface CartTileProps {
  item: CartItem;
  /** Width over height of the photo's frame. */
  aspectRatio: number;
  /** "A" or "B" while the item is selected. */
  badge: string | undefined;
  /** Once one item is selected, a tap on a photo selects it instead of opening it. */
  isSelecting: boolean;
  onToggle: () => void;
}

export function CartTile({ item, aspectRatio, badge, isSelecting, onToggle }: CartTileProps) {
  const openPhotos = useOpenPhotos();
  const name = describeCartItem(item);
  const isSelectable = item.photoState === 'approved';
  const isSelected = badge !== undefined;
  const photoAction =
    isSelecting && isSelectable
      ? { label: `${isSelected ? 'Unpick' : 'Pick'} ${name}`, onPress: onToggle }
      : { label: `Open ${name}`, onPress: () => openPhotos([item.photoUrl], 0) };

  return (
    <Column gap="xs" style={styles.tile}>
      <View>
        <Touchable {...photoAction}>
          <ServerPhoto
            photoUrl={item.photoUrl}
            badge={badge}
            isHighlighted={isSelected}
            style={[{ aspectRatio }, !isSelectable && styles.unscreened]}
          />
        </Touchable>
        {isSelectable && (
          <Touchable
            role="checkbox"
            label={`Compare ${name}`}
            aria-checked={isSelected}
            onPress={onToggle}
            style={styles.checkbox}
          >
            {!isSelected && <View style={styles.ring} />}
          </Touchable>
        )}
      </View>
      <Row>
        <Column fills>
          <CartItemCaption item={item} />
        </Column>
        <CartItemMenuButton item={item} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 6 },
  unscreened: { opacity: 0.45 },
  checkbox: { position: 'absolute', alignItems: 'center' },
  ring: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: overlayColors.text,
    backgroundColor: overlayColors.backdrop,
  },
});
