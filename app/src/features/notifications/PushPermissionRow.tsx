import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useDevice } from '../../device/DeviceContext';
import { useShowConfirmation } from '../../ui/dialogs';
import { ListRow } from '../../ui/ListRow';
import { pushPermissionAtom, useRequestPushPermission } from './pushPermission';

export function PushPermissionRow() {
  const { permissions } = useDevice();
  const showConfirmation = useShowConfirmation();
  const isGranted = useAtomValue(pushPermissionAtom) === 'granted';

  const requesting = useMutation({
    mutationFn: useRequestPushPermission(),
    onSuccess(status) {
      if (status !== 'blocked') return;
      showConfirmation({
        title: 'Notifications are off',
        message:
          "You can allow them in your phone's settings. Everything still shows under Alerts.",
        confirmLabel: 'Open settings',
        cancelLabel: 'Not now',
        onConfirm: () => permissions.openSettings(),
      });
    },
  });

  return (
    <ListRow
      icon={isGranted ? Bell : BellOff}
      label="Push notifications"
      detail={isGranted ? 'On' : 'Off. Tap to turn them on.'}
      onPress={() => (isGranted ? permissions.openSettings() : requesting.mutate())}
    />
  );
}
