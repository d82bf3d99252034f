import axios, { type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { ApiError, createApiError } from './ApiError';
import { hasRequestBody, pathParameterPattern, type Endpoint } from './core/endpoint';
import { endpoints, type EndpointName, type ErrorCode, type Input, type Output } from './registry';

/** Milliseconds since the epoch on the server, from which clients correct their clock. */
export const serverTimeHeader = 'x-server-time';

/** An upload that is repeated with the same value and the same bytes gets the same photo id. */
export const idempotencyKeyHeader = 'idempotency-key';

export type HttpAdapter = AxiosRequestConfig['adapter'];

export interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  adapter?: HttpAdapter;
  timeoutMs?: number;
  /** The delay before the first retry. It doubles for the second. */
  retryDelayMs?: number;
  /** Called for each response of the server, refusals included. */
  onResponse?: (serverTimeMs: number) => void;
  onError?: (error: ApiError) => void;
}

interface RequestOptions {
  timeoutMs?: number;
  idempotencyKey?: string;
  onUploadProgress?: (fraction: number) => void;
}

export type ApiClient = {
  [Name in EndpointName]: (input: Input<Name>, options?: RequestOptions) => Promise<Output<Name>>;
};

const defaultTimeoutMs = 10_000;
/** 400 KB take about 80 seconds at 40 kbit/s. */
const uploadTimeoutFactor = 9;
const retryCount = 2;
const defaultRetryDelayMs = 200;

function buildRequest(
  endpoint: Endpoint,
  input: unknown,
  timeoutMs: number,
  idempotencyKey: string | undefined,
): AxiosRequestConfig {
  const { method, path } = endpoint;
  if (endpoint.input === 'image') {
    // axios sends a view's whole backing buffer, so the bytes get a buffer of their own.
    const data = new Uint8Array(input as Uint8Array).buffer;
    const headers = {
      'content-type': 'application/octet-stream',
      [idempotencyKeyHeader]: idempotencyKey,
    };
    return { method, url: path, data, headers, timeout: timeoutMs * uploadTimeoutFactor };
  }
  const fields: Record<string, unknown> = { ...(input as object | undefined) };
  const url = path.replace(pathParameterPattern, (_, name: string) => {
    const value = fields[name];
    fields[name] = undefined;
    return encodeURIComponent(String(value));
  });
  const payload = hasRequestBody(endpoint) ? { data: fields } : { params: fields };
  return { method, url, timeout: timeoutMs, ...payload };
}

/** One function per endpoint. Each resolves with the output or rejects with an `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: `${options.serverUrl}/api`,
    adapter: options.adapter,
    headers: options.token ? { authorization: `Bearer ${options.token}` } : {},
    validateStatus: null,
  });
  // Every write is idempotent, so any request without a response can be repeated.
  axiosRetry(http, {
    retries: retryCount,
    shouldResetTimeout: true,
    retryCondition: (error) => !error.response,
    retryDelay: (retryNumber, error) =>
      exponentialDelay(retryNumber - 1, error, options.retryDelayMs ?? defaultRetryDelayMs),
  });

  function throwError(error: ApiError): never {
    options.onError?.(error);
    throw error;
  }

  async function callEndpoint(endpoint: Endpoint, input: unknown, request: RequestOptions = {}) {
    const { onUploadProgress, timeoutMs = options.timeoutMs ?? defaultTimeoutMs } = request;
    const response = await http
      .request<unknown>({
        ...buildRequest(endpoint, input, timeoutMs, request.idempotencyKey),
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      })
      .catch(() => null);

    // A response without the header came from a proxy or a captive portal.
    const serverTimeMs = Number(response?.headers[serverTimeHeader]);
    if (!response || !serverTimeMs) throwError(createApiError('unreachable'));
    options.onResponse?.(serverTimeMs);

    if (response.status >= 400) {
      const { code, message } = response.data as { code: ErrorCode; message: string };
      throwError(new ApiError(code, response.status, message));
    }
    return endpoint.output ? response.data : undefined;
  }

  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input: unknown, request?: RequestOptions) => callEndpoint(endpoint, input, request),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
