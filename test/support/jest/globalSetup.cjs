const { fork } = require('node:child_process');
const { once } = require('node:events');

/** Starts the real backend in a child process, outside React Native's Jest environment. */
module.exports = async function startBackendProcess() {
  const backendProcess = fork(require.resolve('./serveBackend.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [urls] = await Promise.race([
    once(backendProcess, 'message'),
    once(backendProcess, 'exit'),
  ]);
  if (backendProcess.exitCode !== null) {
    throw new Error(`The backend process exited with code ${backendProcess.exitCode}.`);
  }
  process.env.TEST_SERVER_URL = urls.serverUrl;
  process.env.TEST_AGENCY_URL = urls.agencyUrl;
  globalThis.backendProcess = backendProcess;
};
