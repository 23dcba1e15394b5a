import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/errors';
import { GatewayFailure, GatewayRejection, type GatewayFailureKind } from '../gateway/errors';
import { createNotFoundError, HttpError } from './HttpError';

const errorsByGatewayFailure: Record<GatewayFailureKind, HttpError> = {
  invalidResponse: new HttpError(502, 'The agency sent an answer we could not read. Try again.'),
  unavailable: new HttpError(503, 'The agency’s system is not available right now. Try again.'),
  timeout: new HttpError(504, 'The agency took too long to answer. Try again.'),
};

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof GatewayRejection) {
    return error.status === 404 ? createNotFoundError() : new HttpError(422, error.reason);
  }
  if (error instanceof GatewayFailure) {
    return errorsByGatewayFailure[error.kind];
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode === 413 ? 413 : 400, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'Bluewren is not available right now. Try again.');
  }
  return new HttpError(500, 'Something went wrong on our side. Try again.');
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, headers, reason } = toHttpError(error);
  if (statusCode >= 500) {
    request.log[statusCode === 500 ? 'error' : 'warn']({ err: error }, 'Request failed');
  }
  reply.status(statusCode).headers(headers).type('application/json').send({ reason });
}
