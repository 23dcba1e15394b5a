import { startTestBackend } from '../testBackend';

const backend = await startTestBackend();
process.send?.({ serverUrl: backend.server.url, agencyUrl: backend.agencyUrl });
process.once('disconnect', async () => {
  await backend.stop();
  process.exit();
});
