import type { ProxyOptions } from 'vite';

/** Forwards `/api` to the server and `/control` to the stand-in agency. */
export function createProxyTable(
  serverUrl: string,
  agencyUrl: string,
): Record<string, ProxyOptions> {
  return {
    '/api/': { target: serverUrl, rewrite: (path) => path.replace(/^\/api/, '') },
    '/control/': { target: agencyUrl },
  };
}
