/** An error whose `reason` is written for the customer and is sent as the response body. */
export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly reason: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(`HTTP ${statusCode}`);
  }
}

/** The response for both a missing resource and another customer's, so neither is disclosed. */
export function createNotFoundError(): HttpError {
  return new HttpError(404, 'We could not find that.');
}
