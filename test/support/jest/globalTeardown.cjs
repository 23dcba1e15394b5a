const { once } = require('node:events');

module.exports = async function stopBackendProcess() {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
};
