import { createSigner } from 'fast-jwt';

/** The fields used from the JSON key file of a Google service account. */
export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
}

const scope = 'https://www.googleapis.com/auth/firebase.messaging';
const expiryMarginSeconds = 60;

/** OAuth 2.0 tokens by the JWT bearer grant. Google's own library needs Node 22. */
export function createAccessTokenCache(account: ServiceAccount, timeoutMs: number) {
  const signAssertion = createSigner({
    key: account.private_key,
    algorithm: 'RS256',
    iss: account.client_email,
    aud: account.token_uri,
    expiresIn: '10m',
  });
  let cachedToken: { value: string; expiresAtMs: number } | null = null;
  let pendingRequest: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: signAssertion({ scope }),
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`The token endpoint answered ${response.status}: ${await response.text()}`);
    }
    const body = (await response.json()) as { access_token: string; expires_in: number };
    const expiresAtMs = Date.now() + (body.expires_in - expiryMarginSeconds) * 1000;
    cachedToken = { value: body.access_token, expiresAtMs };
    return body.access_token;
  }

  return {
    /** Concurrent calls share one request. */
    async getToken(): Promise<string> {
      if (cachedToken && cachedToken.expiresAtMs > Date.now()) return cachedToken.value;
      pendingRequest ??= requestToken().finally(() => (pendingRequest = null));
      return pendingRequest;
    },
    discardToken(): void {
      cachedToken = null;
    },
  };
}
