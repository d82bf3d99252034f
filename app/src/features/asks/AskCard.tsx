import type { Ask } from '@pov/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Rocket from 'lucide-react-native/icons/rocket';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useServerTime } from '../../api/useServerTime';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { TouchableRow } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { PersonRow } from '../accounts/PersonRow';
import { OverlayLabel } from '../photos/OverlayLabel';
import { VotePanel } from '../votes/VotePanel';
import { AskMenuButton } from './AskMenuButton';
import { AskPhotos } from './AskPhotos';
import { AskStatus, AskStatusText } from './AskStatus';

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

/** Drawn over the photo, so that no card changes height when the connection does. */
function OfflineLabel() {
  if (useIsOnline()) return null;
  return (
    <View style={styles.offlineLabel}>
      <OverlayLabel icon={CloudOff} text="offline" />
    </View>
  );
}

/** On a narrow screen the time left moves below the name, which a pill would crowd out. */
function CardHeader({ ask }: { ask: Ask }) {
  const isNarrow = useIsNarrow();
  const origin = [ask.city, ask.circleName].filter(Boolean).join(' · ');
  const detail = isNarrow ? (
    <>
      <AskStatusText ask={ask} /> · {origin}
    </>
  ) : (
    origin
  );
  return (
    <PersonRow person={ask.owner} detail={detail}>
      {!isNarrow && <AskStatus ask={ask} />}
      <AskMenuButton ask={ask} />
    </PersonRow>
  );
}

interface AskCardProps {
  ask: Ask;
  onOpen?: () => void;
}

/** Another user's ask, with the vote buttons or the split. */
export function AskCard({ ask, onOpen }: AskCardProps) {
  return (
    <Card gap="sm" role="article" aria-label={ask.question}>
      <CardHeader ask={ask} />
      {ask.state === 'live' && ask.boostedUntil !== null && (
        <BoostLabel boostedUntil={ask.boostedUntil} />
      )}
      {onOpen ? (
        <TouchableRow role="link" onPress={onOpen} style={styles.questionLink}>
          <Text variant="heading">{ask.question}</Text>
        </TouchableRow>
      ) : (
        <Text role="heading" variant="heading">
          {ask.question}
        </Text>
      )}
      <View>
        <AskPhotos ask={ask} />
        <OfflineLabel />
      </View>
      {/* Lists reuse a card for another ask, which must not inherit a half-typed reason. */}
      <VotePanel key={ask.id} ask={ask} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's gaps.
  questionLink: { marginVertical: -spacing.sm, paddingVertical: spacing.sm },
  offlineLabel: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
});
