const { once } = require('node:events');

/** Jest's global teardown. */
module.exports = async function stopServerProcess() {
  const child = globalThis.serverProcess;
  if (child.connected) {
    child.disconnect();
    await once(child, 'exit');
  }
  if (child.exitCode !== 0) throw new Error(`serverProcess.ts exited with code ${child.exitCode}.`);
};
