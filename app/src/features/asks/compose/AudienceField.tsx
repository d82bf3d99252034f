import { audiences, type Audience, type User } from '@pov/contract';
import { capitalize } from 'es-toolkit';
import { ChipGroup } from '../../../ui/Chip';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useCurrentUser } from '../../accounts/currentUser';

export interface AudienceChoice {
  audience: Audience;
  circleId: string | null;
}

export function getDefaultAudience(user: User): Audience {
  return user.isTeen ? 'friends' : 'everyone';
}

export function describeAudience(audience: Audience, user: User): string {
  switch (audience) {
    case 'friends':
      return 'Only your friends will see this.';
    case 'circle':
      return "Only that circle's members will see this.";
    case 'nearby':
      return `Adults in ${user.city} will see this.`;
    case 'everyone':
      return user.isTeen
        ? 'Everyone means other teens, your friends and people in your circles.'
        : 'Any adult can see this, and so can your friends and people in your circles.';
  }
}

export function AudienceField({
  value,
  onChange,
}: {
  value: AudienceChoice;
  onChange: (choice: AudienceChoice) => void;
}) {
  const user = useCurrentUser();
  const options = audiences
    .filter((audience) => audience !== 'nearby' || !user.isTeen)
    .map((audience) => ({ value: audience, label: capitalize(audience) }));
  return (
    <Column gap="xs">
      <ChipGroup
        label="Who can vote"
        options={options}
        value={value.audience}
        onChange={(audience) => onChange({ audience, circleId: null })}
      />
      <Text variant="caption" color="muted">
        {describeAudience(value.audience, user)}
      </Text>
    </Column>
  );
}
