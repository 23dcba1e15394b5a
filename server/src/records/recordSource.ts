import type Joi from 'joi';
import type { Database } from '../database/connection';

/** A customer record at the gateway, of which the server keeps a copy. */
export interface RecordSource<Copy, Response = Copy> {
  /** Gateway path below `/customers/{crn}/`, and the key of the copy. */
  resource: string;
  responseSchema: Joi.Schema<Response>;
  /** Derives the copy from the response. It may write other tables in the same `transaction`. */
  createCopy(
    response: Response,
    transaction: Database,
    customerId: string,
    fetchedAt: Date,
  ): Promise<Copy>;
}

export type AnyRecordSource = RecordSource<unknown, unknown>;

/** Defines a record whose copy is the validated gateway response. */
export function defineRecordSource<Copy>(
  resource: string,
  responseSchema: Joi.Schema<Copy>,
): RecordSource<Copy> {
  return { resource, responseSchema, createCopy: async (response) => response };
}
