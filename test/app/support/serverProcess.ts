// Runs a test server for a Jest file, whose React Native environment cannot host one.
import { startTestServer } from '../../support/startTestServer';

const { flags = {}, ...options } = JSON.parse(process.argv[2]);
const { serverUrl, databaseUrl, directory, ports, stopServer } = await startTestServer(options);
const { isFlagEnabled } = ports.monitor;
ports.monitor.isFlagEnabled = async (flag, userId) => flags[flag] ?? isFlagEnabled(flag, userId);

process.once('disconnect', stopServer);
process.send({ serverUrl, databaseUrl, directory });
