export type GatewayFailureKind = 'timeout' | 'unavailable' | 'invalidResponse';

/** The gateway gave no usable response, so the outcome of the request is unknown. */
export class GatewayFailure extends Error {
  override readonly name = 'GatewayFailure';

  constructor(
    readonly kind: GatewayFailureKind,
    detail: string,
  ) {
    super(`Gateway request failed (${kind}): ${detail}`);
  }
}

/** The gateway refused the request with HTTP 404 or 422. `reason` is the agency's own text. */
export class GatewayRejection extends Error {
  override readonly name = 'GatewayRejection';

  constructor(
    readonly status: 404 | 422,
    readonly reason: string,
  ) {
    super(`Gateway rejected the request with HTTP ${status}`);
  }
}
