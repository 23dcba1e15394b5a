import { startPreviewServer } from '../../support/previewServer';
import { startTestBackend } from '../../support/testBackend';

export default async function startStack() {
  const backend = await startTestBackend();
  const previewServer = await startPreviewServer(backend.server.url, backend.agencyUrl);
  process.env.TEST_SERVER_URL = backend.server.url;
  process.env.TEST_AGENCY_URL = backend.agencyUrl;
  process.env.TEST_PREVIEW_URL = previewServer.url;
  return async () => {
    await previewServer.stop();
    await backend.stop();
  };
}
