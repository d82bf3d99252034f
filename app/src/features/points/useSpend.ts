import { ApiError, formatCount, hasErrorCode, type Input } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { atom, useStore } from 'jotai';
import { describeError } from '../../api/describeError';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { useNavigation } from '../../navigation/navigation';
import { useShowConfirmation } from '../../ui/dialogs';
import { useShowToast } from '../../ui/Toast';
import { storeAsk } from '../asks/askCache';

type Spend = Omit<Input<'spendPoints'>, 'id'>;

/** By `buildSpendKey`. An id is reused until the server answers it, so trying again charges once. */
const pendingRequestIdsAtom = atom<Record<string, string>>({});

function buildSpendKey({ kind, askId, proId }: Spend): string {
  return [kind, askId, proId].join(':');
}

const successMessages = {
  extend: 'One hour added.',
  boost: 'Boosted for an hour.',
  pro: 'Request sent.',
};

export function useSpend() {
  const store = useStore();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const showConfirmation = useShowConfirmation();
  const { createId } = useDevice();
  const { openScreen } = useNavigation();

  function releaseId(spend: Spend): void {
    store.set(pendingRequestIdsAtom, (ids) => omit(ids, [buildSpendKey(spend)]));
  }

  function showEarningHint(message: string): void {
    showConfirmation({
      title: 'Not enough points',
      message,
      confirmLabel: 'Vote on some asks',
      cancelLabel: 'Not now',
      onConfirm: () => openScreen({ name: 'feed' }),
    });
  }

  const spending = useApiMutation('spendPoints', {
    invalidates: ['me', 'points', 'pros'],
    meta: { showsOwnError: true },
    onSuccess({ ask, points }, spend) {
      releaseId(spend);
      storeAsk(queryClient, ask);
      showToast(`${successMessages[spend.kind]} You have ${formatCount(points, 'point')} left.`);
    },
    onError(error, spend) {
      if (error instanceof ApiError && !error.isTransient) releaseId(spend);
      if (hasErrorCode(error, 'not_enough_points')) showEarningHint(error.message);
      else showToast(describeError(error));
    },
  });

  /** `onSuccess` is skipped if the calling component has unmounted by then. */
  function spendPoints(spend: Spend, onSuccess?: () => void): void {
    const key = buildSpendKey(spend);
    const id = store.get(pendingRequestIdsAtom)[key] ?? createId();
    store.set(pendingRequestIdsAtom, (ids) => ({ ...ids, [key]: id }));
    spending.mutate({ ...spend, id }, { onSuccess });
  }

  return { spendPoints, isSpending: spending.isPending };
}
