import { createApiClient, endpoints, type ApiClient } from '@pov/contract';
import { deepStrictEqual } from 'node:assert';
import { sendHttpRequest } from './sendHttpRequest';

function assertMatchesSchema(name, schema, output) {
  schema.validateSync(output, { strict: true });
  if (Object.keys(schema.fields).length === 0) return;
  const declaredPart = schema.cast(output, { stripUnknown: true });
  const toPlainValue = (value) => JSON.parse(JSON.stringify(value));
  deepStrictEqual({ [name]: toPlainValue(output) }, { [name]: toPlainValue(declaredPart) });
}

/** The real client, which also fails on a response that differs from the contract or exceeds it. */
export function createCheckedClient(serverUrl, token = undefined): ApiClient {
  const client = createApiClient({ serverUrl, token, adapter: sendHttpRequest, timeoutMs: 60_000 });
  const methods = Object.entries(client).map(([name, callEndpoint]) => [
    name,
    async (input) => {
      const output = await callEndpoint(input);
      if (typeof endpoints[name].output === 'object')
        assertMatchesSchema(name, endpoints[name].output, output);
      return output;
    },
  ]);
  return Object.fromEntries(methods);
}
