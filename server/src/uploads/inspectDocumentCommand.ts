// The child process of `inspectInChildProcess`. It answers one request and exits.
import { inspectDocument } from '@bluewren/contract/documentInspection';
import type { DocumentError } from '@bluewren/contract/documentPages';
import type { InspectionRequest, InspectionResponse } from './inspectionProcess';

process.once('message', async ({ bytes, precedingPageCount }: InspectionRequest) => {
  const response: InspectionResponse = await inspectDocument(bytes, precedingPageCount).then(
    (pageCount) => ({ pageCount }),
    ({ key, params }: DocumentError) => ({ key, params }),
  );
  process.send?.(response, () => process.exit());
});
