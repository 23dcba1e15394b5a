import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { createProxyTable } from '../../dev/preview/vite/proxy';
import { createViteConfig } from '../../dev/preview/vite/viteConfig';

/** Builds the preview for production and serves it on a free loopback port. */
export async function startPreviewServer(serverUrl: string, agencyUrl: string) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bluewren-preview-'));
  const config = mergeConfig(createViteConfig('production'), {
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy: createProxyTable(serverUrl, agencyUrl) },
  });
  await build(config);
  const server = await preview(config);
  return {
    url: `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
