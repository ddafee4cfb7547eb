import type { CallName, ErrorBody, Reply } from '@aprumo/domain/api/types';
import { ApiError } from './api-error';
import { fillPath, type AnyInput, type CallInput } from './call-input';
import { createIdempotencyKeys } from './idempotency-keys';
import type { HttpReply, HttpRequest, Transport } from './transport';

export const TIMEOUT_MS = 15_000;

interface CallOptions {
  signal?: AbortSignal;
  /** For a sign-in that is not yet the app's own. */
  token?: string;
  /** For a caller that keeps the write's Idempotency-Key itself. */
  key?: string;
}

export interface ApiClient {
  /** Also where the public site's pages are. */
  origin: string;
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    options?: CallOptions,
  ): Promise<Reply<Name>>;
  /** Finds out whether the API answers, and tells `onReachable`. */
  probe(): Promise<void>;
}

export interface ApiSettings {
  baseUrl: string;
  transport: Transport;
  token(): string | null;
  onReachable(reachable: boolean): void;
  onServerTime(now: Date): void;
  onSignedOut(): void;
  onLocked(): void;
}

type Request = Omit<HttpRequest, 'signal'>;

/** A reply that is not the API's comes from a proxy or a Wi-Fi login page. */
function read({ status, text }: HttpReply): unknown {
  if (status === 204) return undefined;
  const json = JSON.parse(text) as { error: ErrorBody };
  if (status < 400) return json;
  throw new ApiError(json.error.code, status, json.error);
}

export function createApiClient(settings: ApiSettings): ApiClient {
  const withKey = createIdempotencyKeys();
  const callsUrl = `${settings.baseUrl}/api/v1`;

  async function send(
    request: Request,
    cancel?: AbortSignal,
  ): Promise<unknown> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    cancel?.addEventListener('abort', abort);
    let timer = setTimeout(abort, TIMEOUT_MS);
    // A slow upload that still moves has not timed out.
    const onProgress = (sent: number): void => {
      clearTimeout(timer);
      timer = setTimeout(abort, TIMEOUT_MS);
      request.onProgress?.(sent);
    };
    try {
      const reply = await settings.transport({
        ...request,
        signal: controller.signal,
        onProgress: typeof request.body === 'object' ? onProgress : undefined,
      });
      const result = read(reply);
      const date = request.url.startsWith(callsUrl) && reply.header('Date');
      if (date) settings.onServerTime(new Date(date));
      settings.onReachable(true);
      return result;
    } catch (error) {
      if (error instanceof ApiError || cancel?.aborted) throw error;
      if (controller.signal.aborted) throw new ApiError('timeout');
      settings.onReachable(false);
      throw new ApiError('offline');
    } finally {
      clearTimeout(timer);
    }
  }

  async function call(
    name: string,
    input: AnyInput,
    options: CallOptions = {},
  ): Promise<unknown> {
    const [method = '', path = ''] = name.split(' ');
    const { bytes, onProgress } = input;
    const token = options.token ?? settings.token();
    const json = input.body ? JSON.stringify(input.body) : undefined;
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(json && { 'Content-Type': 'application/json' }),
      ...(bytes && { 'Content-Type': 'image/jpeg' }),
    };
    const request: Request = {
      method,
      url: callsUrl + fillPath(path, input),
      headers,
      body: bytes ?? json,
      onProgress,
    };
    try {
      if (method === 'GET') return await send(request, options.signal);
      const size = bytes && ('size' in bytes ? bytes.size : bytes.byteLength);
      return await withKey(`${method} ${request.url} ${json ?? size}`, (key) =>
        send({
          ...request,
          headers: { ...headers, 'Idempotency-Key': options.key ?? key },
        }),
      );
    } catch (error) {
      // A late refusal of an earlier sign-in says nothing about this one.
      if (error instanceof ApiError && token && token === settings.token()) {
        if (error.status === 401) settings.onSignedOut();
        if (error.status === 403) settings.onLocked();
      }
      throw error;
    }
  }

  async function probe(): Promise<void> {
    await Promise.allSettled([
      send({ method: 'GET', url: `${settings.baseUrl}/health`, headers: {} }),
    ]);
  }

  // The server checks both ends of a call against the same declaration.
  return { origin: settings.baseUrl, call: call as ApiClient['call'], probe };
}
