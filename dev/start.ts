import path from 'node:path';
import { createServer } from 'vite';
import { SAMPLE_PASSWORD, sampleFamilies } from './agency/sampleFamilies';
import { startBackend } from './backend';
import { ensureDatabase, loadDatabaseUrl } from './database';
import { createProxyTable } from './preview/vite/proxy';
import { createViteConfig } from './preview/vite/viteConfig';

const AGENCY_PROCESSING_DELAY_MS = 20_000;

function readPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] || defaultPort);
}

async function startDevelopmentStack(): Promise<void> {
  const databaseUrl = loadDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const { server, agencyUrl } = await startBackend({
    databaseUrl,
    stateDirectory: path.join(import.meta.dirname, '.state'),
    processingDelayMs: AGENCY_PROCESSING_DELAY_MS,
    ports: {
      server: readPort('PORT', 4000),
      agency: readPort('AGENCY_PORT', 4100),
      smtp: readPort('SMTP_PORT', 2525),
    },
    environment: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' },
  });
  const previewPort = readPort('PREVIEW_PORT', 5173);
  const previewServer = await createServer({
    ...createViteConfig('development'),
    server: {
      host: '127.0.0.1',
      port: previewPort,
      strictPort: true,
      proxy: createProxyTable(server.url, agencyUrl),
      warmup: { clientFiles: ['./main.tsx'] },
    },
  });
  await previewServer.listen();

  console.log(`
Bluewren is running at http://127.0.0.1:${previewPort}

  Customer reference number  ${sampleFamilies.typical.crn}
  Password                   ${SAMPLE_PASSWORD}

  Server                     ${server.url}
  Stand-in agency            ${agencyUrl}

Press Ctrl-C to stop.`);
}

// Every service runs in this process, so the default SIGINT handling stops them all.
startDevelopmentStack().catch((error: Error) => {
  const portHint = /in use/.test(error.message)
    ? ' Free that port, or set PORT, AGENCY_PORT, SMTP_PORT or PREVIEW_PORT in .env.'
    : '';
  console.error(`Bluewren did not start. ${error.message}${portHint}`);
  process.exit(1);
});
