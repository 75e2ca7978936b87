import { errorAnswerSchema } from '@cardhaul/domain';
import type { ZodType } from 'zod';
import type { Services } from '../device/services';
import { ApiError, offlineError } from './apiError';
import { withinTime } from './withinTime';

const ANSWER_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 90_000;

type HeaderValues = Record<string, string>;
type Answer = { status: number; body: string; retryAfter?: string | null };
type Transport = (url: string, headers: HeaderValues) => Promise<Answer>;

type ApiOptions = {
  token?: string;
  /** Hears how each call ended: with its error, or with null. */
  onOutcome?: (error: ApiError | null) => void;
};

type RequestOptions = {
  json?: unknown;
  form?: FormData;
  headers?: HeaderValues;
  /** How long the answer may take to begin. */
  timeoutMs?: number;
  /** What a success must look like, since a Wi-Fi login page can answer 200 in JSON too. */
  shape?: ZodType;
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The API's answer. Anyone else's, whatever its status, counts as offline. */
function readAnswer({ status, body, retryAfter }: Answer, shape?: ZodType): unknown {
  const json = parseJson(body);
  if (status >= 200 && status < 300) {
    const isOurs = shape ? shape.safeParse(json).success : status === 204 || json !== undefined;
    if (!isOurs) throw offlineError(status);
    return json;
  }
  const refusal = errorAnswerSchema.safeParse(json);
  if (!refusal.success) throw offlineError(status);
  const { error, current } = refusal.data;
  const retryAfterSeconds = Number(retryAfter) || undefined;
  throw new ApiError(error.code, error.message, { status, current, retryAfterSeconds });
}

export function createApi(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  { token, onOutcome }: ApiOptions = {},
) {
  const sessionHeaders: HeaderValues = token ? { Authorization: `Bearer ${token}` } : {};
  const calls = new Set<AbortController>();

  async function sendWith<Result>(path: string, transport: Transport, shape?: ZodType) {
    try {
      const result = readAnswer(await transport(apiUrl + path, sessionHeaders), shape);
      onOutcome?.(null);
      return result as Result;
    } catch (thrown) {
      const error = thrown instanceof ApiError ? thrown : offlineError();
      onOutcome?.(error);
      throw error;
    }
  }

  // A phone's fetch has no timeout of its own, and on Android an aborted body may never settle.
  async function fetchWithin(timeoutMs: number, url: string, init: RequestInit): Promise<Answer> {
    const call = new AbortController();
    calls.add(call);
    try {
      const response = await withinTime(timeoutMs, fetch(url, { ...init, signal: call.signal }));
      const body = await withinTime(DOWNLOAD_TIMEOUT_MS, response.text());
      return { status: response.status, body, retryAfter: response.headers.get('Retry-After') };
    } catch (error) {
      call.abort();
      throw error;
    } finally {
      calls.delete(call);
    }
  }

  function request<Result>(method: string, path: string, options: RequestOptions = {}) {
    const { json, form, timeoutMs = ANSWER_TIMEOUT_MS, shape } = options;
    const headers = { ...sessionHeaders, ...options.headers };
    if (json !== undefined) headers['Content-Type'] = 'application/json';
    const init = { method, headers, body: form ?? JSON.stringify(json) };
    return sendWith<Result>(path, (url) => fetchWithin(timeoutMs, url, init), shape);
  }

  return {
    get: <Result>(path: string) => request<Result>('GET', path),
    post: <Result>(path: string, json?: unknown) => request<Result>('POST', path, { json }),
    patch: <Result>(path: string, json: unknown) => request<Result>('PATCH', path, { json }),
    delete: <Result>(path: string, json?: unknown) => request<Result>('DELETE', path, { json }),
    request,
    /** For a call that `fetch` cannot make, such as an upload that shows its progress. */
    sendWith,
    /** Ends every call under way, as offline. */
    abortCalls: () => calls.forEach((call) => call.abort()),
    /** An address of ours as an image or audio player takes it. */
    sourceOf: (path: string) => ({ uri: apiUrl + path, headers: sessionHeaders }),
  };
}

export type Api = ReturnType<typeof createApi>;
