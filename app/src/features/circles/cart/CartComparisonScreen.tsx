import { durations, limits, questionField, type CartItem, type Duration } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiMutation, useApiQuery } from '../../../api/queries';
import { useDevice } from '../../../device/DeviceContext';
import { useNavigation } from '../../../navigation/navigation';
import type { RouteParams } from '../../../navigation/routes';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { getValidationMessage } from '../../../ui/getValidationMessage';
import { Column, Row } from '../../../ui/layout';
import { EmptyState, QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Touchable } from '../../../ui/Touchable';
import { storeAsk } from '../../asks/askCache';
import { DurationField } from '../../asks/compose/DurationField';
import { ServerPhoto, useOpenPhotos } from '../../photos/ServerPhoto';
import { CartItemCaption } from './CartItemCaption';
import { comparisonLabels } from './describeCartItem';

const title = 'Compare';

function SideBySide({ items }: { items: CartItem[] }) {
  const openPhotos = useOpenPhotos();
  const photoUrls = items.map(({ photoUrl }) => photoUrl);
  return (
    <Row gap="sm" style={styles.pair}>
      {items.map((item, index) => (
        <Column key={item.id} fills gap="xs">
          <Touchable
            label={`Open photo ${comparisonLabels[index]}`}
            onPress={() => openPhotos(photoUrls, index)}
          >
            <ServerPhoto
              photoUrl={item.photoUrl}
              badge={comparisonLabels[index]}
              style={styles.photo}
            />
          </Touchable>
          <CartItemCaption item={item} />
        </Column>
      ))}
    </Row>
  );
}

function Comparison({ itemA, itemB }: { itemA: CartItem; itemB: CartItem }) {
  const queryClient = useQueryClient();
  const { replaceScreen } = useNavigation();
  const [id] = useState(useDevice().createId);
  const [question, setQuestion] = useState('A or B?');
  const [duration, setDuration] = useState<Duration>('1d');
  const questionError = getValidationMessage(questionField, question);
  const posting = useApiMutation('createAsk', {
    invalidates: ['circleAsks', 'ownAsks'],
    onSuccess: (ask) => storeAsk(queryClient, ask),
  });

  function postAsk(): void {
    const photoIds = { photoAId: itemA.photoId, photoBId: itemB.photoId };
    posting.mutate(
      { id, question, duration, audience: 'circle', circleId: itemA.circleId, ...photoIds },
      { onSuccess: () => replaceScreen({ name: 'ask', askId: id }) },
    );
  }

  return (
    <Screen
      kind="modal"
      title={title}
      footer={
        <Button
          label="Post ask"
          disabled={questionError !== null}
          isBusy={posting.isPending}
          onPress={postAsk}
        />
      }
    >
      <ScrollBody>
        <SideBySide items={[itemA, itemB]} />
        <TextField
          selectTextOnFocus
          label="Your question"
          value={question}
          onChangeText={setQuestion}
          characterLimit={limits.questionLength}
          error={questionError}
        />
        <DurationField durations={durations} value={duration} onChange={setDuration} />
        <Text variant="caption" color="muted">
          Only this circle can vote. Cart photos never leave it.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

export function CartComparisonScreen({ circleId, itemIds }: RouteParams['cartComparison']) {
  const query = useApiQuery('listCartItems', { circleId });
  const [itemA, itemB] = itemIds.map((itemId) => query.data?.items.find(({ id }) => id === itemId));
  if (itemA && itemB) return <Comparison itemA={itemA} itemB={itemB} />;
  return (
    <Screen kind="modal" title={title}>
      <ScrollBody>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={ShoppingBag}
              title="One of these has left the cart"
              detail="Go back and pick another."
            />
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  photo: { aspectRatio: 3 / 4 },
});
