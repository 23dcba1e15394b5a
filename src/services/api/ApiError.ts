export type ApiErrorKind =
  | 'offline'
  | 'timeout'
  | 'aborted'
  | 'unauthorized'
  | 'notFound'
  | 'rateLimited'
  | 'rejected'
  | 'unavailable';

export interface ApiErrorDetails {
  status?: number;
  /** The server's or the agency's text for the customer. */
  reason?: string;
  retryAfterSeconds?: number;
}

const kindsByStatus: Record<number, ApiErrorKind> = {
  400: 'rejected',
  401: 'unauthorized',
  404: 'notFound',
  413: 'rejected',
  422: 'rejected',
  429: 'rateLimited',
  504: 'timeout',
};

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`API request failed: kind=${kind}, status=${details.status}`);
  }
}

/** Maps an HTTP error response. One without `{reason}` came from a proxy, not from the server. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfterSeconds?: number,
): ApiError {
  const reason = (body as { reason?: unknown } | null | undefined)?.reason;
  if (typeof reason !== 'string') {
    return new ApiError('unavailable', { status });
  }
  return new ApiError(kindsByStatus[status] ?? 'unavailable', {
    status,
    reason,
    retryAfterSeconds,
  });
}

export function hasErrorKind(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}
