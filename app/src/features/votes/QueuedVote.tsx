import { voteLabels, type Choice } from '@pov/contract';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { EntryStatus } from '../outbox/EntryStatus';
import type { OutboxEntry } from '../outbox/outboxItems';

/** A vote that the server has not counted. It is as tall as the buttons, so no card moves. */
export function QueuedVote({ choice, entry }: { choice: Choice; entry: OutboxEntry }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.frame}>
      <Text variant="strong">
        {entry.failure ? 'Not counted' : 'Your vote'}: {voteLabels[choice]}
      </Text>
      <EntryStatus entry={entry} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: radii.control,
  },
}));
