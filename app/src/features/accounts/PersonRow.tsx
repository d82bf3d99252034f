import type { Profile } from '@pov/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '../../navigation/navigation';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Column, layoutStyles, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TouchableRow } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';

export function ProMark() {
  return (
    <Row>
      <Icon source={BadgeCheck} size={16} color="accent" />
      <Text variant="tiny" color="accent">
        {' Pro'}
      </Text>
    </Row>
  );
}

interface PersonSummaryProps {
  person: Pick<Profile, 'id' | 'displayName'> & { isPro?: boolean };
  /** The second line. */
  detail: ReactNode;
}

/** A person's avatar and name. It fills the row that holds it. */
export function PersonSummary({ person, detail }: PersonSummaryProps) {
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;
  return (
    <Row fills style={styles.summary}>
      {!hasLargeText && <Avatar id={person.id} name={person.displayName} />}
      <Column fills>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={lineCount} style={layoutStyles.shrink}>
            {person.displayName}
          </Text>
          {person.isPro && <ProMark />}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={lineCount}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

interface PersonRowProps {
  person: Profile;
  /** The second line. Defaults to the username and city. */
  detail?: ReactNode;
  /** Controls at the right. They move below the name when they would crowd it out. */
  children?: ReactNode;
}

/** A person's avatar and name, which open their profile. */
export function PersonRow({
  person,
  detail = `@${person.username} · ${person.city}`,
  children,
}: PersonRowProps) {
  const { openScreen } = useNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText} gap="xs">
      <TouchableRow
        onPress={() => openScreen({ name: 'user', username: person.username })}
        style={[layoutStyles.row, hasLargeText ? styles.wideSummary : layoutStyles.fill]}
      >
        <PersonSummary person={person} detail={detail} />
      </TouchableRow>
      <Row gap="xs" style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  wideSummary: { flexGrow: 1, flexBasis: 220 },
  controls: { marginLeft: 'auto' },
});
