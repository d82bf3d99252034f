import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../../api/queries';
import { useNavigation } from '../../../navigation/navigation';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState, QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { TabLayout } from '../TabLayout';
import { CartTile } from './CartTile';
import { comparisonLabels } from './describeCartItem';

export function CartTab({ circleId }: { circleId: string }) {
  const { openScreen } = useNavigation();
  const hasLargeText = useHasLargeText();
  const query = useApiQuery('listCartItems', { circleId });
  const items = query.data?.items ?? [];
  const approvedIds = items.filter((item) => item.photoState === 'approved').map(({ id }) => id);
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  // Someone else may remove an item while it is selected.
  const selectedIds = tappedIds.filter((id) => approvedIds.includes(id));
  const addItem = () => openScreen({ name: 'newCartItem', circleId });

  /** A third item replaces B, so that A can be compared with each of the others. */
  function toggleItem(itemId: string): void {
    setTappedIds(
      selectedIds.includes(itemId)
        ? selectedIds.filter((id) => id !== itemId)
        : [...selectedIds.slice(0, 1), itemId],
    );
  }

  function renderFooter() {
    if (approvedIds.length < 2) return <Button label="Add to cart" icon={Plus} onPress={addItem} />;
    return (
      <>
        {selectedIds.length < 2 && (
          <Text variant="caption" color="muted" isCentered>
            {selectedIds.length === 0 ? 'Pick two to compare them.' : 'Pick one more.'}
          </Text>
        )}
        <ButtonRow>
          <Button
            label="Add"
            aria-label="Add to cart"
            icon={Plus}
            variant="secondary"
            onPress={addItem}
          />
          {/* Stacked, a disabled button would take the height that the photos need. */}
          {(selectedIds.length === 2 || !hasLargeText) && (
            <Button
              label="Ask: A or B?"
              disabled={selectedIds.length < 2}
              onPress={() => openScreen({ name: 'cartComparison', circleId, itemIds: selectedIds })}
            />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <TabLayout footer={renderFooter()}>
      <QueryView scrollsPlaceholder query={query}>
        {() => (
          <FlashList
            data={items}
            numColumns={hasLargeText ? 1 : 2}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <CartTile
                item={item}
                aspectRatio={hasLargeText ? 4 / 3 : 3 / 4}
                badge={comparisonLabels[selectedIds.indexOf(item.id)]}
                isSelecting={selectedIds.length > 0}
                onToggle={() => toggleItem(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={ShoppingBag}
                title="The cart is empty"
                detail="Add photos of what you're considering, then compare any two."
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </TabLayout>
  );
}

const styles = StyleSheet.create({ content: { padding: 6 } });
