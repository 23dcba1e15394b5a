import type { Connect, Plugin } from 'vite';

const dropApiRequests: Connect.NextHandleFunction = (request, _response, next) => {
  if (request.headers.cookie?.includes('airplaneMode=true')) {
    request.socket.destroy();
  } else {
    next();
  }
};

/** Cuts API connections in airplane mode, while the app's own files still load, as on a phone. */
export const airplaneModePlugin: Plugin = {
  name: 'airplane-mode',
  configureServer: (server) => void server.middlewares.use('/api', dropApiRequests),
  configurePreviewServer: (server) => void server.middlewares.use('/api', dropApiRequests),
};
