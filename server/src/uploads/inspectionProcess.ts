import { spawn } from 'node:child_process';
import { DocumentError } from '@bluewren/contract/documentPages';

export interface InspectionRequest {
  bytes: Uint8Array;
  precedingPageCount: number;
}

export type InspectionResponse = { pageCount: number } | Pick<DocumentError, 'key' | 'params'>;

const INSPECTION_TIMEOUT_MS = 8000;

/**
 * Runs `inspectDocument` in a process of its own. A small PDF can decompress to gigabytes, which
 * would otherwise block the server. One that is not parsed within the limits counts as damaged.
 */
export function inspectInChildProcess(
  inspectorArguments: string[],
  request: InspectionRequest,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const child = spawn(process.execPath, ['--max-old-space-size=256', ...inspectorArguments], {
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
      timeout: INSPECTION_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      env: {},
    });
    child.on('error', reject);
    child.on('close', (exitCode, signal) =>
      reject(
        signal
          ? new DocumentError('pages.pdfDamaged')
          : new Error(`The document inspector exited with code ${exitCode}.`),
      ),
    );
    child.on('message', (response: InspectionResponse) =>
      'pageCount' in response
        ? resolve(response.pageCount)
        : reject(new DocumentError(response.key, response.params)),
    );
    child.send(request);
  });
}
