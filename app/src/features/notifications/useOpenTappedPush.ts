import { useEffect, useEffectEvent } from 'react';
import { describeError } from '../../api/describeError';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import type { OpenedPush } from '../../device/push';
import { useNavigation } from '../../navigation/navigation';
import { useSheet } from '../../ui/Sheet';
import { useShowToast } from '../../ui/Toast';
import { useOpenSubject } from './useOpenSubject';

/** Opens the subject of each push that the user taps, and marks its notification as read. */
export function useOpenTappedPush(): void {
  const { push } = useDevice();
  const { openScreen } = useNavigation();
  const { closeSheet } = useSheet();
  const openSubject = useOpenSubject();
  const showToast = useShowToast();
  const opening = useApiMutation('openNotification', {
    invalidates: ['notifications'],
    meta: { showsOwnError: true },
  });

  const openPush = useEffectEvent(({ askId, notificationId }: OpenedPush) => {
    closeSheet();
    // An ask opens at once, also offline. Only the server can name any other subject.
    if (askId) {
      openScreen({ name: 'ask', askId });
      if (notificationId) opening.mutate({ notificationId });
      return;
    }
    openScreen({ name: 'notifications' });
    if (notificationId) {
      opening.mutate(
        { notificationId },
        { onSuccess: openSubject, onError: (error) => showToast(describeError(error)) },
      );
    }
  });

  useEffect(() => push.addOpenListener((openedPush) => openPush(openedPush)), [push]);
}
