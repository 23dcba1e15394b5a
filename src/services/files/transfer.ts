import type { TransferRequest, TransferResponse } from '../../device/file';
import { ApiError, createResponseError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/HttpClient';
import type { Services } from '../createServices';
import type { Account } from '../session/account';

export type FileServices = Pick<Services, 'device' | 'config' | 'connectivity'>;

export interface TransferOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

interface Transfer extends TransferOptions {
  sendRequest(request: TransferRequest): Promise<TransferResponse>;
  urlPath: string;
  localPath: string;
}

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
export async function readJsonBody(response: TransferResponse): Promise<unknown> {
  try {
    return JSON.parse(await response.readText());
  } catch {
    return undefined;
  }
}

/** The timeout restarts at each progress event, so a slow transfer can take as long as it needs. */
async function sendWithIdleTimeout(
  { config, connectivity }: FileServices,
  account: Account,
  transfer: Transfer,
  token: string,
): Promise<TransferResponse> {
  const cancelSignals = [account.closeSignal, transfer.signal];
  const isCancelled = (): boolean => cancelSignals.some((signal) => signal?.aborted);
  if (isCancelled()) {
    throw new ApiError('aborted');
  }
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let idleTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  cancelSignals.forEach((signal) => signal?.addEventListener('abort', abortTransfer));
  try {
    return await transfer.sendRequest({
      url: config.apiUrl + transfer.urlPath,
      headers: { Authorization: `Bearer ${token}` },
      path: transfer.localPath,
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        if (totalBytes > 0) {
          transfer.onProgress?.(Math.min(transferredBytes / totalBytes, 1));
        }
      },
    });
  } catch {
    if (controller.signal.aborted) {
      throw new ApiError(isCancelled() ? 'aborted' : 'timeout');
    }
    connectivity.reportNetworkError();
    throw new ApiError('offline');
  } finally {
    clearTimeout(idleTimer);
    cancelSignals.forEach((signal) => signal?.removeEventListener('abort', abortTransfer));
  }
}

/** Runs an authenticated upload or download. Every failure is thrown as an `ApiError`. */
export function runTransfer(
  services: FileServices,
  account: Account,
  transfer: Transfer,
): Promise<TransferResponse> {
  return account.api.runWithToken(async (token) => {
    const response = await sendWithIdleTimeout(services, account, transfer, token);
    services.connectivity.reportResponse();
    if (response.status !== 200) {
      const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
      throw createResponseError(response.status, await readJsonBody(response), retryAfterSeconds);
    }
    return response;
  });
}
