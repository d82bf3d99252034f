import { formatCount, type CircleInvitation } from '@pov/contract';
import { useApiMutation } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { AdultStrangersNotice } from './AdultStrangersNotice';

export function InvitationCard({ invitation }: { invitation: CircleInvitation }) {
  const { circleId, name, inviter, memberCount } = invitation;
  const { openScreen } = useNavigation();
  const hasLargeText = useHasLargeText();
  const declining = useApiMutation('declineCircleInvitation', { invalidates: ['circles'] });
  const joining = useApiMutation('joinCircle', {
    invalidates: ['circles', 'chats'],
    onSuccess: () => openScreen({ name: 'circle', circleId }),
  });

  return (
    <Card gap="md" role="article" aria-label={`Invitation to ${name}`}>
      <Row gap="md">
        {!hasLargeText && <Avatar id={circleId} name={name} size={52} />}
        <Column fills gap="xs">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {inviter.displayName} invited you · {formatCount(memberCount, 'member')}
          </Text>
        </Column>
      </Row>
      {invitation.hasAdultStrangers && <AdultStrangersNotice />}
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          isCompact
          isBusy={declining.isPending}
          disabled={joining.isPending}
          onPress={() => declining.mutate({ circleId })}
        />
        <Button
          label="Join"
          isCompact
          isBusy={joining.isPending}
          disabled={declining.isPending}
          onPress={() => joining.mutate({ circleId })}
        />
      </ButtonRow>
    </Card>
  );
}
