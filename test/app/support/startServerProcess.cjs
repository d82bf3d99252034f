const { fork } = require('node:child_process');
const path = require('node:path');

/** Jest's global set-up. */
module.exports = async function startServerProcess() {
  const child = fork(path.join(__dirname, 'serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  process.env.TEST_SERVER_PROCESS_URL = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`serverProcess.ts exited with code ${code}.`)));
  });
};
