import {
  durations,
  getValidationMessage,
  limits,
  questionField,
  type CartItem,
  type Duration,
} from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '../../../api/queries';
import { useDevice } from '../../../device/DeviceContext';
import type { RouteParams } from '../../../navigation/routes';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { Column, Row } from '../../../ui/layout';
import { EmptyState, QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Touchable } from '../../../ui/Touchable';
import { DurationField } from '../../asks/compose/DurationField';
import { PostingProgress } from '../../asks/compose/PostingProgress';
import { enqueueAsk } from '../../outbox/enqueueAsk';
import { useOutbox } from '../../outbox/useOutbox';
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

interface ComparisonProps {
  itemA: CartItem;
  itemB: CartItem;
  onQueued: (askId: string) => void;
}

function Comparison({ itemA, itemB, onQueued }: ComparisonProps) {
  const outbox = useOutbox();
  const [id] = useState(useDevice().createId);
  const [question, setQuestion] = useState('A or B?');
  const [duration, setDuration] = useState<Duration>('1d');
  const questionError = getValidationMessage(questionField, question);
  const posting = useMutation({
    mutationFn: () =>
      enqueueAsk(outbox, {
        kind: 'ask',
        id,
        question,
        duration,
        audience: 'circle',
        circleId: itemA.circleId,
        photos: [],
        cartPhotos: [itemA, itemB].map(({ photoId, photoUrl }) => ({ photoId, photoUrl })),
        queuedAtMs: Date.now(),
      }),
    meta: { showsOwnError: true },
    onSuccess: () => onQueued(id),
  });

  return (
    <Screen
      kind="modal"
      title={title}
      footer={
        <>
          <ErrorText message={posting.error?.message} />
          <Button
            label="Post ask"
            disabled={questionError !== null}
            isBusy={posting.isPending}
            onPress={() => posting.mutate()}
          />
        </>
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
  const [queuedAskId, setQueuedAskId] = useState<string | null>(null);
  if (queuedAskId)
    return <PostingProgress askId={queuedAskId} onWithdrawn={() => setQueuedAskId(null)} />;

  const [itemA, itemB] = itemIds.map((itemId) => query.data?.items.find(({ id }) => id === itemId));
  if (itemA && itemB) return <Comparison itemA={itemA} itemB={itemB} onQueued={setQueuedAskId} />;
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
