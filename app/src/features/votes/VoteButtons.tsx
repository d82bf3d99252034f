import { voteLabels, type Ask, type Choice } from '@pov/contract';
import { noop } from 'es-toolkit';
import { atom, useSetAtom } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { spacing } from '../../ui/theme';
import type { Outbox } from '../outbox/openOutbox';
import { useOutbox } from '../outbox/useOutbox';

/** Counts taps on vote buttons, so that a feed can keep the card in place. */
export const voteTapCountAtom = atom(0);

function enqueueVote(outbox: Outbox, ask: Ask, vote: { id: string; choice: Choice }): void {
  // A second tap can arrive before the buttons are replaced.
  const isAlreadyQueued = outbox
    .listEntries()
    .some(({ item, failure }) => item.kind === 'vote' && item.askId === ask.id && !failure);
  if (isAlreadyQueued) return;
  // A failure to save shows on the card, as the entry's failure.
  outbox
    .enqueueItem({
      ...vote,
      kind: 'vote',
      askId: ask.id,
      question: ask.question,
      queuedAtMs: Date.now(),
    })
    .catch(noop);
}

export function VoteButtons({ ask }: { ask: Ask }) {
  const { createId } = useDevice();
  const outbox = useOutbox();
  const setVoteTapCount = useSetAtom(voteTapCountAtom);

  function buildButtonProps(choice: Choice) {
    return {
      style: styles.button,
      onPress: () => {
        setVoteTapCount((count) => count + 1);
        enqueueVote(outbox, ask, { id: createId(), choice });
      },
    };
  }

  return ask.kind === 'single' ? (
    <ButtonRow>
      <Button variant="secondary" icon={X} label={voteLabels.no} {...buildButtonProps('no')} />
      <Button icon={Heart} label={voteLabels.yes} {...buildButtonProps('yes')} />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button icon={Heart} label="Love A" {...buildButtonProps('a')} />
      <Button icon={Heart} label="Love B" {...buildButtonProps('b')} />
    </ButtonRow>
  );
}

// Keeps "Not this one" on one line on a screen of 320 points.
const styles = StyleSheet.create({ button: { gap: spacing.xs, paddingHorizontal: spacing.xs } });
