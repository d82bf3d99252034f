import { createApiError, endpoints, errors, exportFileName, type ErrorCode } from '@pov/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useServerConnection } from '../../api/ApiContext';
import { useSession } from '../../api/session';
import { useDevice } from '../../device/DeviceContext';
import { DownloadError } from '../../device/sharing';

const mutationKey = ['exportData'];
const refusalCodes = ['signed_out', 'rate_limited'] as const;

function toErrorCode(error: unknown): ErrorCode {
  if (!(error instanceof DownloadError)) return 'unreachable';
  return refusalCodes.find((code) => errors[code].status === error.status) ?? 'internal_error';
}

/** True while a download runs, whichever screen started it. */
export function useIsDownloadingData(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

/** The export goes straight to a file, since the API client would hold all of it in memory. */
export function useDownloadData() {
  const { sharing } = useDevice();
  const { serverUrl } = useServerConnection();
  const { session } = useSession();
  return useMutation({
    mutationKey,
    meta: { showsOwnError: true },
    async mutationFn() {
      try {
        await sharing.shareDownload({
          url: `${serverUrl}/api${endpoints.exportData.path}`,
          headers: { authorization: `Bearer ${session?.token}` },
          fileName: exportFileName,
          mimeType: 'application/json',
        });
      } catch (error) {
        throw createApiError(toErrorCode(error));
      }
    },
  });
}
