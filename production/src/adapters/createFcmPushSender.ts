import type { Push, PushResult, PushSender } from '@pov/server';
import { buildFcmMessage } from './buildFcmMessage';
import { createAccessTokenCache, type ServiceAccount } from './createAccessTokenCache';

export interface FcmOptions {
  apiUrl: string;
  serviceAccount: ServiceAccount;
  timeoutMs?: number;
}

interface FcmResponseBody {
  error?: { status?: string; details?: { errorCode?: string }[] };
}

const quotaDelaySeconds = 60;
const outageDelaySeconds = 10;

/** `Retry-After` is a number of seconds or an HTTP date. */
function readRetryDelay({ headers }: Response, defaultSeconds: number): number {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return seconds > 0 ? Math.ceil(seconds) : defaultSeconds;
}

async function readResult(response: Response): Promise<PushResult> {
  const { status } = response;
  // A gateway's error page is not JSON.
  const { error } = (await response.json().catch(() => ({}))) as FcmResponseBody;
  const errorCode = error?.details?.find((detail) => detail.errorCode)?.errorCode;

  if (response.ok) return { status: 'sent' };
  if (errorCode === 'UNREGISTERED') return { status: 'unregistered' };
  if (status === 400) return { status: 'rejected' };
  if (status === 429 || status >= 500) {
    const defaultSeconds = status === 429 ? quotaDelaySeconds : outageDelaySeconds;
    return { status: 'retry', delaySeconds: readRetryDelay(response, defaultSeconds) };
  }
  throw new Error(`FCM answered ${status} (${errorCode ?? error?.status}).`);
}

/** FCM's HTTP v1 API. A network failure or a refusal of the operator's credentials is thrown. */
export function createFcmPushSender(options: FcmOptions): PushSender {
  const { apiUrl, serviceAccount, timeoutMs = 10_000 } = options;
  const tokenCache = createAccessTokenCache(serviceAccount, timeoutMs);

  async function postMessage(push: Push): Promise<Response> {
    return fetch(`${apiUrl}/v1/projects/${serviceAccount.project_id}/messages:send`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await tokenCache.getToken()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ message: buildFcmMessage(push) }),
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  return {
    async sendPush(push) {
      const response = await postMessage(push);
      if (response.status !== 401) return readResult(response);
      await response.body?.cancel();
      tokenCache.discardToken();
      return readResult(await postMessage(push));
    },
  };
}
