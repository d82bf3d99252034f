import { getAdapter } from 'axios';

// `node:http` needs much less CPU than `fetch`. Jest loads the phone's axios, which has only `fetch`.
const sendRequest = getAdapter(['http', 'fetch']);

/** The axios adapter for requests to a test server. */
export function sendHttpRequest(config) {
  return sendRequest({ ...config, proxy: false, maxRedirects: 0 });
}
