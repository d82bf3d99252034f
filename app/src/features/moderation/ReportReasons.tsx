import { reasonCodeLabels, reasonCodes, type ReasonCode } from '@pov/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiMutation } from '../../api/queries';
import { useDevice } from '../../device/DeviceContext';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { reasonIcons } from './reasonIcons';
import { ReportReceipt } from './ReportReceipt';
import type { SafetyTarget } from './SafetyTarget';

/** A tap on a reason sends the report. The note comes afterwards, and is optional. */
export function ReportReasons({ target }: { target: SafetyTarget }) {
  const { targetType, targetId, author } = target;
  const { showSheet } = useSheet();
  const queryClient = useQueryClient();
  const { createId } = useDevice();
  const [reportId] = useState(createId);
  const report = useApiMutation('createReport', {
    // Any cached response may hold the target, and the socket may be down.
    onSuccess: () => void queryClient.invalidateQueries(),
  });

  function sendReport(reasonCode: ReasonCode): void {
    const receipt = <ReportReceipt reportId={reportId} reasonCode={reasonCode} target={target} />;
    report.mutate(
      { id: reportId, targetType, targetId, reasonCode },
      { onSuccess: () => showSheet('Thanks for telling us', receipt) },
    );
  }

  return (
    <>
      <Text color="muted">
        {targetType === 'user'
          ? `This also blocks ${author.displayName}. We won't say who reported them.`
          : `You won't see it again. We won't tell ${author.displayName} who reported it.`}
      </Text>
      <Column>
        {reasonCodes.map((reasonCode) => (
          <ListRow
            key={reasonCode}
            isAction
            label={reasonCodeLabels[reasonCode]}
            icon={reasonIcons[reasonCode]}
            detail={
              report.isPending && report.variables.reasonCode === reasonCode
                ? 'Sending…'
                : undefined
            }
            disabled={report.isPending}
            onPress={() => sendReport(reasonCode)}
          />
        ))}
      </Column>
    </>
  );
}
