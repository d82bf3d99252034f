import { formatCount, type Circle } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { buildQueryKey, useApiMutation, useApiQuery } from '../../../api/queries';
import { useNavigation } from '../../../navigation/navigation';
import { Screen, ScrollBody } from '../../../navigation/Screen';
import { Avatar } from '../../../ui/Avatar';
import { Card, Column, Row } from '../../../ui/layout';
import { ListRow, SwitchRow } from '../../../ui/ListRow';
import { useSheet } from '../../../ui/Sheet';
import { QueryView } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { AdultStrangersNotice } from '../AdultStrangersNotice';
import { ExitActions } from './ExitActions';
import { MemberList } from './MemberList';
import { RenameForm } from './RenameForm';

function CircleSettings({ circle }: { circle: Circle }) {
  const circleId = circle.id;
  const queryClient = useQueryClient();
  const { openScreen } = useNavigation();
  const { showSheet } = useSheet();
  const muting = useApiMutation('muteCircle', {
    invalidates: ['circles'],
    onSuccess: (saved) => queryClient.setQueryData(buildQueryKey('getCircle', { circleId }), saved),
  });

  return (
    <>
      <Row gap="md">
        <Avatar id={circleId} name={circle.name} size={64} />
        <Column fills>
          <Text variant="heading">{circle.name}</Text>
          <Text variant="caption" color="muted">
            {formatCount(circle.memberCount, 'member')}
            {circle.invitationCount > 0 && ` · ${circle.invitationCount} invited`}
          </Text>
        </Column>
      </Row>
      {circle.hasAdultStrangers && <AdultStrangersNotice />}
      <Card>
        {circle.role === 'owner' && (
          <>
            <ListRow
              label="Invite friends"
              icon={UserRoundPlus}
              onPress={() => openScreen({ name: 'circleInvite', circleId })}
            />
            <ListRow
              label="Rename"
              icon={Pencil}
              onPress={() => showSheet('Rename circle', <RenameForm circle={circle} />)}
            />
          </>
        )}
        <SwitchRow
          label="Mute"
          detail="No notifications from this circle."
          icon={BellOff}
          value={muting.isPending ? muting.variables.isMuted : circle.isMuted}
          onChange={(isMuted) => muting.mutate({ circleId, isMuted })}
        />
        <ExitActions circle={circle} />
      </Card>
      <MemberList circle={circle} />
    </>
  );
}

export function CircleSettingsScreen({ circleId }: { circleId: string }) {
  const query = useApiQuery('getCircle', { circleId });
  return (
    <Screen title="Members and settings">
      <ScrollBody>
        <QueryView query={query}>{(circle) => <CircleSettings circle={circle} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
