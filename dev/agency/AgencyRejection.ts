/** Thrown by a route to respond with `{reason}`. */
export class AgencyRejection extends Error {
  constructor(
    reason: string,
    readonly statusCode: number = 422,
  ) {
    super(reason);
  }
}
