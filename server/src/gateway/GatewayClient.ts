import Joi from 'joi';
import type { Settings } from '../settings';
import { GatewayFailure, GatewayRejection } from './errors';

export interface GatewayRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** When set, `path` is relative to `/customers/{crn}`. Kept apart so that it is never logged. */
  crn?: string;
  path: string;
  /** A `Uint8Array` is sent unchanged; any other value is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

type GatewaySettings = Pick<Settings, 'GATEWAY_URL' | 'GATEWAY_API_KEY' | 'GATEWAY_TIMEOUT_MS'>;

const rejectionSchema = Joi.object<{ reason: string }>({ reason: Joi.string().required() });

function parseResponse<Body>(bytes: Buffer, schema: Joi.Schema<Body>, path: string): Body {
  let json: unknown;
  try {
    json = JSON.parse(bytes.toString());
  } catch {
    throw new GatewayFailure('invalidResponse', `${path} returned malformed JSON`);
  }
  const { value, error } = schema.validate(json, { stripUnknown: { objects: true } });
  if (error) {
    const fields = error.details.map((detail) => detail.path.join('.')).join(', ');
    throw new GatewayFailure('invalidResponse', `${path} returned an invalid body at "${fields}"`);
  }
  return value;
}

/** HTTP client of the agency gateway. Methods throw `GatewayFailure` or `GatewayRejection`. */
export class GatewayClient {
  constructor(private readonly settings: GatewaySettings) {}

  async requestJson<Body>(request: GatewayRequest, schema: Joi.Schema<Body>): Promise<Body> {
    return parseResponse(await this.requestBytes(request), schema, request.path);
  }

  async requestBytes(request: GatewayRequest): Promise<Buffer> {
    const { status, bytes } = await this.sendRequest(request);
    if (status === 404 || status === 422) {
      throw new GatewayRejection(
        status,
        parseResponse(bytes, rejectionSchema, request.path).reason,
      );
    }
    if (status >= 300) {
      throw new GatewayFailure('unavailable', `${request.path} returned HTTP ${status}`);
    }
    return bytes;
  }

  private async sendRequest(request: GatewayRequest): Promise<{ status: number; bytes: Buffer }> {
    const { method = 'GET', crn, path, body, headers } = request;
    const customerPath = crn ? `/customers/${crn}` : '';
    const isJson = body !== undefined && !(body instanceof Uint8Array);
    const signal = AbortSignal.timeout(this.settings.GATEWAY_TIMEOUT_MS);
    try {
      const response = await fetch(`${this.settings.GATEWAY_URL}${customerPath}${path}`, {
        method,
        signal,
        redirect: 'error',
        headers: {
          authorization: `Bearer ${this.settings.GATEWAY_API_KEY}`,
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : (body as Uint8Array<ArrayBuffer> | undefined),
      });
      return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
    } catch (error) {
      const errorCode = (error as { cause?: { code?: string } }).cause?.code ?? 'no response';
      const kind = signal.aborted ? 'timeout' : 'unavailable';
      throw new GatewayFailure(kind, `${method} ${path}: ${errorCode}`);
    }
  }
}
