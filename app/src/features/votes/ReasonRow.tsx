import { voteLabels, type Reason } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Avatar } from '../../ui/Avatar';
import { useShowMenu } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useSafetyActions } from '../moderation/useSafetyActions';

export function ReasonRow({ reason: { id, author, choice, reason } }: { reason: Reason }) {
  const showMenu = useShowMenu();
  const buildSafetyActions = useSafetyActions();
  const title = `${author.displayName}'s reason`;
  return (
    <Row gap="md">
      <Avatar id={author.id} name={author.displayName} />
      <Column fills>
        <Text variant="caption" color="muted">
          {author.displayName} ·{' '}
          <Text variant="caption" color={choice === 'no' ? 'muted' : 'accent'}>
            {voteLabels[choice]}
          </Text>
        </Text>
        <Text>{reason}</Text>
      </Column>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={`Options for ${title}`}
        onPress={() =>
          showMenu(title, buildSafetyActions({ targetType: 'vote', targetId: id, author }))
        }
      />
    </Row>
  );
}
