import * as z from 'zod/mini';
import { ERROR_STATUSES, type ErrorCode, PATHS, ProtocolError, RETIRE_REASONS } from './protocol';
import { OfflineError, type SyncTransport } from './transport';

const REQUEST_TIMEOUT_MS = 30_000;

const responseSchema = z.object({ serverTimeMs: z.number() });
const recordsSchema = z.array(z.object({ id: z.string(), ciphertext: z.string() }));
const createAccountSchema = z.extend(responseSchema, { isCreated: z.boolean() });
const pushSchema = z.extend(responseSchema, { cursor: z.string() });
const subscriptionsSchema = z.extend(responseSchema, { records: recordsSchema });
const pullSchema = z.extend(responseSchema, {
  records: recordsSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.number(),
  subscriptionRevision: z.number(),
});
const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  reason: z.optional(z.enum(RETIRE_REASONS)),
  retryAfterMs: z.optional(z.number()),
});

interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token: string;
  body?: object;
  /** How long the server may hold the request. It extends the timeout. */
  waitMs?: number;
  signal?: AbortSignal;
}

interface HttpResponse {
  status: number;
  text: string;
}

async function fetchText(serverUrl: string, request: HttpRequest): Promise<HttpResponse> {
  const { method, path, token, body, waitMs = 0, signal } = request;
  const timeoutMs = REQUEST_TIMEOUT_MS + waitMs;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(serverUrl.replace(/\/+$/, '') + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    if (signal?.aborted) throw new Error('The request was aborted', { cause });
    if (controller.signal.aborted) throw new Error(`No response within ${timeoutMs} ms`, { cause });
    // fetch does not distinguish a missing network from an unreachable server.
    throw new OfflineError('The sync server is unreachable', { cause });
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns `undefined` for a body that is not JSON, such as a proxy's error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseResponse<Body>({ status, text }: HttpResponse, schema: z.ZodMiniType<Body>): Body {
  const json = parseJson(text);
  if (status === 200) {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
  } else {
    const result = errorSchema.safeParse(json);
    if (result.success) {
      const { code, message, ...details } = result.data;
      throw new ProtocolError(code, message, details);
    }
  }
  throw new Error(`The response with status ${status} does not follow the sync protocol`);
}

/** `serverUrl` is the server's origin, with a path prefix if a proxy adds one. */
export function createHttpTransport(serverUrl: string): SyncTransport {
  async function sendRequest<Body>(schema: z.ZodMiniType<Body>, request: HttpRequest) {
    return parseResponse(await fetchText(serverUrl, request), schema);
  }

  return {
    createAccount: (token) =>
      sendRequest(createAccountSchema, { method: 'PUT', path: PATHS.account, token }),
    retireAccount: (token, body) =>
      sendRequest(responseSchema, { method: 'POST', path: PATHS.retire, token, body }),
    push: (token, body) =>
      sendRequest(pushSchema, { method: 'POST', path: PATHS.push, token, body }),
    pull: (token, body, signal) =>
      sendRequest(pullSchema, {
        method: 'POST',
        path: PATHS.pull,
        token,
        body,
        waitMs: body.waitMs,
        signal,
      }),
    listSubscriptions: (token) =>
      sendRequest(subscriptionsSchema, { method: 'GET', path: PATHS.subscriptions, token }),
    putSubscription: (token, body) =>
      sendRequest(responseSchema, { method: 'PUT', path: PATHS.subscriptions, token, body }),
    deleteSubscription: (token, id) =>
      sendRequest(responseSchema, {
        method: 'DELETE',
        path: `${PATHS.subscriptions}/${encodeURIComponent(id)}`,
        token,
      }),
  };
}
