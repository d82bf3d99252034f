import { ApiError, endpoints, exportFileName, type ErrorCode } from '@pov/contract';

/** A plain link cannot carry the session's token, so the file is fetched and then saved. */
export async function downloadExport(token: string): Promise<void> {
  const response = await fetch(`/api${endpoints.exportData.path}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!response.ok) {
    const { code, message } = (await response.json()) as { code: ErrorCode; message: string };
    throw new ApiError(code, response.status, message);
  }
  // The address is released with the page. Safari reads it only after the user confirms the download.
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: exportFileName }).click();
}
