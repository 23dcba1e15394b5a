import axios, { type AxiosResponse } from 'axios';
import { ApiError, createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  signal?: AbortSignal;
}

export interface HttpResponse<Body> {
  status: number;
  body: Body;
  headers: Record<string, string | undefined>;
}

export interface TrafficObserver {
  reportResponse(): void;
  reportNetworkError(): void;
}

/** Unauthenticated requests to the server. Every failure is thrown as an `ApiError`. */
export class HttpClient {
  constructor(
    readonly baseUrl: string,
    private readonly observer?: TrafficObserver,
  ) {}

  async sendRequest<Body>(request: HttpRequest): Promise<HttpResponse<Body>> {
    const response = await this.sendWithTimeout<Body>(request);
    this.observer?.reportResponse();
    const { status, data: body } = response;
    const headers = response.headers as HttpResponse<Body>['headers'];
    if (status >= 400) {
      throw createResponseError(status, body, Number(headers['retry-after']) || undefined);
    }
    return { status, body, headers };
  }

  /** Times out with an abort signal, because axios's own timeout may not fire on Android. */
  private async sendWithTimeout<Body>(request: HttpRequest): Promise<AxiosResponse<Body>> {
    if (request.signal?.aborted) {
      throw new ApiError('aborted');
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    try {
      return await axios.request<Body>({
        method: request.method,
        url: this.baseUrl + request.path,
        params: request.query,
        data: request.body,
        // `false` stops axios from labelling an empty POST as a form.
        headers: {
          ...(request.body === undefined && { 'Content-Type': false }),
          ...request.headers,
        },
        signal: controller.signal,
        validateStatus: null,
      });
    } catch {
      if (controller.signal.aborted) {
        throw new ApiError(request.signal?.aborted ? 'aborted' : 'timeout');
      }
      this.observer?.reportNetworkError();
      throw new ApiError('offline');
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }
}
