import type { Ask } from '@pov/contract';
import Rocket from 'lucide-react-native/icons/rocket';
import { useServerTime } from '../../api/useServerTime';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PersonRow } from '../accounts/PersonRow';
import { VotePanel } from '../votes/VotePanel';
import { AskMenuButton } from './AskMenuButton';
import { AskPhotos } from './AskPhotos';
import { AskStatus } from './AskStatus';

function BoostLabel({ boostedUntil }: { boostedUntil: string }) {
  const nowMs = useServerTime(10_000);
  if (Date.parse(boostedUntil) <= nowMs) return null;
  return (
    <Row gap="xs">
      <Icon source={Rocket} size={14} color="accent" />
      <Text variant="label" color="accent">
        Boosted
      </Text>
    </Row>
  );
}

interface AskCardProps {
  ask: Ask;
  onOpen?: () => void;
  onReasonFocus?: () => void;
}

/** Another user's ask, with the vote buttons or the split. */
export function AskCard({ ask, onOpen, onReasonFocus }: AskCardProps) {
  return (
    <Card gap="sm" role="article" aria-label={ask.question}>
      <PersonRow person={ask.owner} detail={[ask.city, ask.circleName].filter(Boolean).join(' · ')}>
        <AskStatus ask={ask} />
        <AskMenuButton ask={ask} />
      </PersonRow>
      {ask.state === 'live' && ask.boostedUntil !== null && (
        <BoostLabel boostedUntil={ask.boostedUntil} />
      )}
      <Text role={onOpen ? 'link' : 'heading'} variant="heading" onPress={onOpen}>
        {ask.question}
      </Text>
      <AskPhotos ask={ask} />
      {/* Lists reuse a card for another ask, which must not inherit a half-typed reason. */}
      <VotePanel key={ask.id} ask={ask} onReasonFocus={onReasonFocus} />
    </Card>
  );
}
