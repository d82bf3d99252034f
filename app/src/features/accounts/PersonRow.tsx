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

interface PersonRowProps {
  person: Profile;
  /** The second line. Defaults to the username and city. */
  detail?: string;
  /** Controls at the right. */
  children?: ReactNode;
}

/** A person's avatar and name, which open their profile. */
export function PersonRow({
  person,
  detail = `@${person.username} · ${person.city}`,
  children,
}: PersonRowProps) {
  const { openScreen } = useNavigation();
  return (
    <Row gap="xs">
      <TouchableRow
        onPress={() => openScreen({ name: 'user', username: person.username })}
        style={styles.person}
      >
        <Avatar id={person.id} name={person.displayName} />
        <Column fills>
          <Row gap="xs">
            <Text variant="strong" numberOfLines={1} style={layoutStyles.shrink}>
              {person.displayName}
            </Text>
            {person.isPro && <ProMark />}
          </Row>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
      </TouchableRow>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
