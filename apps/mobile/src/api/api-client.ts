import { errorResponseSchema } from '@social-story/core/api/errors.ts';
import type { z } from 'zod';
import type { Services } from '../platform/services.ts';
import { ApiError, type ApiErrorCode } from './api-error.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiResponse {
  status: number;
  headers: Headers;
  text: string;
}

interface ApiClientOptions {
  services: Pick<Services, 'apiUrl' | 'fetch'>;
  session: { token: string | null; expireSession: () => Promise<void> };
  deviceStatus: { isOnline: boolean };
}

export function parseResponse<Body>(response: ApiResponse, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(response.text));
  } catch (cause) {
    throw new ApiError('invalid_response', `The body of a ${response.status} response is invalid`, { cause });
  }
}

/** Every failure is an `ApiError`. */
export class ApiClient {
  readonly #options: ApiClientOptions;

  constructor(options: ApiClientOptions) {
    this.#options = options;
  }

  async requestJson<Body>(request: ApiRequest, responseSchema: z.ZodType<Body>): Promise<Body> {
    return parseResponse(await this.sendRequest(request), responseSchema);
  }

  /** Resolves for any status below 400. */
  async sendRequest(request: ApiRequest): Promise<ApiResponse> {
    const { session } = this.#options;
    const { token } = session;
    const response = await this.#fetchResponse(request, token);
    if (response.status < 400) {
      return response;
    }
    const { code, message } = parseResponse(response, errorResponseSchema);
    if (code === 'unauthorized' && token !== null && token === session.token) {
      await session.expireSession();
    }
    throw new ApiError(code, message);
  }

  async #fetchResponse(request: ApiRequest, token: string | null): Promise<ApiResponse> {
    const { apiUrl, fetch } = this.#options.services;
    const { method, path, body } = request;
    const headers = { ...request.headers };
    if (token !== null) {
      headers['Authorization'] = `Bearer ${token}`;
    }
    if (body !== undefined) {
      headers['Content-Type'] = 'application/json';
    }
    const timeoutSignal = AbortSignal.timeout(request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    const signal = request.signal ? AbortSignal.any([request.signal, timeoutSignal]) : timeoutSignal;
    try {
      const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body), signal });
      return { status: response.status, headers: response.headers, text: await response.text() };
    } catch (cause) {
      throw new ApiError(this.#classifyFailure(request, timeoutSignal), `${method} ${path} got no response`, { cause });
    }
  }

  // expo/fetch gives aborts and network failures the same error name, so the signals tell them apart.
  #classifyFailure(request: ApiRequest, timeoutSignal: AbortSignal): ApiErrorCode {
    if (request.signal?.aborted) {
      return 'aborted';
    }
    if (!this.#options.deviceStatus.isOnline) {
      return 'offline';
    }
    return timeoutSignal.aborted ? 'timeout' : 'unreachable';
  }
}
