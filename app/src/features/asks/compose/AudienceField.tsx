import { audiences, formatCount, type Audience, type Circle, type User } from '@pov/contract';
import { capitalize } from 'es-toolkit';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useApiQuery } from '../../../api/queries';
import { ChipGroup } from '../../../ui/Chip';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useCurrentUser } from '../../accounts/currentUser';

interface AudienceChoice {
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
      return "Only the circle's members will see this.";
    case 'nearby':
      return `Adults in ${user.city} will see this.`;
    case 'everyone':
      return user.isTeen
        ? 'Everyone means other teens, your friends and people in your circles.'
        : 'Any adult can see this, and so can your friends and people in your circles.';
  }
}

/** Names how many people will see the ask, where that number is known. */
function describeReach(
  audience: Audience,
  friendCount: number | undefined,
  circle: Circle | undefined,
): string | null {
  if (audience === 'friends' && friendCount === 0) {
    return "You haven't added any friends yet, so nobody will see this until you do.";
  }
  if (audience === 'friends' && friendCount !== undefined) {
    return `Your ${formatCount(friendCount, 'friend')} will see this.`;
  }
  if (audience !== 'circle' || !circle) return null;
  return circle.memberCount === 1
    ? `Nobody else has joined ${circle.name} yet.`
    : `The ${formatCount(circle.memberCount - 1, 'other member')} of ${circle.name} will see this.`;
}

interface AudienceFieldProps {
  value: AudienceChoice;
  onChange: (choice: AudienceChoice) => void;
}

function CirclePicker({ value, onChange }: AudienceFieldProps) {
  const query = useApiQuery('listCircles', undefined);
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice
            icon={UsersRound}
            title="You're not in a circle yet"
            detail="Start one on the Circles tab. Your draft is kept."
          />
        ) : (
          <ChipGroup
            label="Which circle"
            options={items.map(({ id, name }) => ({ value: id, label: name }))}
            value={value.circleId}
            onChange={(circleId) => onChange({ audience: 'circle', circleId })}
          />
        )
      }
    </QueryView>
  );
}

export function AudienceField({ value, onChange }: AudienceFieldProps) {
  const user = useCurrentUser();
  const friendCount = useApiQuery('countFriends', undefined).data?.friendCount;
  const circles = useApiQuery('listCircles', undefined).data?.items ?? [];
  const circle = circles.find(({ id }) => id === value.circleId);
  const options = audiences
    .filter((audience) => audience !== 'nearby' || !user.isTeen)
    .map((audience) => ({ value: audience, label: capitalize(audience) }));

  /** With several circles the user must pick one, so that no photo goes to the wrong people. */
  function selectAudience(audience: Audience): void {
    const defaultCircle = circles.length === 1 ? circles[0] : circle;
    onChange({ audience, circleId: audience === 'circle' ? (defaultCircle?.id ?? null) : null });
  }

  return (
    <Column gap="xs">
      <ChipGroup
        label="Who can vote"
        options={options}
        value={value.audience}
        onChange={selectAudience}
      />
      {value.audience === 'circle' && <CirclePicker value={value} onChange={onChange} />}
      <Text variant="caption" color="muted">
        {describeReach(value.audience, friendCount, circle) ??
          describeAudience(value.audience, user)}
      </Text>
    </Column>
  );
}
