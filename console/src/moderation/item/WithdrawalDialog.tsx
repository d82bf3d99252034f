import { useConnection } from '../connection';
import { ReasonDialog, type Justification } from '../ui/ReasonDialog';
import { useModerationMutation } from '../useModerationMutation';

export function WithdrawalDialog({ photoId, onClose }: { photoId: string; onClose: () => void }) {
  const { api } = useConnection();
  const withdrawApproval = useModerationMutation<Justification>({
    sendRequest: (justification) => api.withdrawPhotoApproval({ photoId, ...justification }),
    describeRequest: () => 'Took back the approval',
  });
  return (
    <ReasonDialog
      title="Take back your approval"
      detail="The photo and its ask are removed, and the owner is told the reason."
      onPick={withdrawApproval}
      onClose={onClose}
    />
  );
}
