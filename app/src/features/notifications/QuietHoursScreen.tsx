import { errors } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import { useApiMutation } from '../../api/queries';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Card, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { storeCurrentUser, useCurrentUser } from '../accounts/currentUser';
import { TimeField } from './TimeField';

const defaultQuietHours = { quietStart: '22:00', quietEnd: '07:00' };
const noQuietHours = { quietStart: null, quietEnd: null };

export function QuietHoursScreen() {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const saving = useApiMutation('setQuietHours', {
    // Quick successive changes reach the server in order.
    scope: { id: 'quietHours' },
    onSuccess: (savedUser) => storeCurrentUser(queryClient, savedUser),
  });
  const { quietStart, quietEnd } = saving.isPending ? saving.variables : user;

  return (
    <Screen title="Quiet hours">
      <ScrollBody>
        <Card>
          <SwitchRow
            icon={user.isTeen ? Lock : Moon}
            label="Quiet hours"
            detail={user.isTeen ? errors.quiet_hours_locked.message : 'No pushes while you rest'}
            value={quietStart !== null}
            disabled={user.isTeen}
            onChange={(isOn) => saving.mutate(isOn ? defaultQuietHours : noQuietHours)}
          />
        </Card>
        {quietStart !== null && quietEnd !== null && (
          <Row gap="sm">
            <TimeField
              label="Quiet from"
              value={quietStart}
              isLocked={user.isTeen}
              onChange={(time) => saving.mutate({ quietStart: time, quietEnd })}
            />
            <TimeField
              label="Quiet until"
              value={quietEnd}
              isLocked={user.isTeen}
              onChange={(time) => saving.mutate({ quietStart, quietEnd: time })}
            />
          </Row>
        )}
        <Text variant="caption" color="muted">
          Pushes wait until quiet hours end. You can still read everything under Alerts.{' '}
          {`Times follow your phone's time zone (${user.timeZone.replace(/_/g, ' ')}).`}
          {user.isTeen && ' When you travel, your night at home stays quiet too.'}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
