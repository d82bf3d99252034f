import { randomUUID } from 'node:crypto';
import { endpoints } from '@pov/contract';
import { cityIds } from './createWorld';
import { createPhoto } from './photos';

/** For required fields whose format the schema's type does not reveal. */
const formattedValues = {
  birthDate: '1990-01-01',
  caseNumber: '3F9A-07C2-B1D4',
  cityId: cityIds.lisbon,
  code: '123456',
  contact: 'someone@example.com',
  quietEnd: '07:00',
  quietStart: '22:00',
  timeZone: 'UTC',
};

function generateValue(fieldName, field, index = 0) {
  const { type, oneOf, tests } = field.describe();
  if (fieldName in formattedValues) return formattedValues[fieldName];
  if (oneOf.length > 0) return oneOf[0];
  if (type === 'boolean') return true;
  if (type === 'number') return 1;
  if (type === 'array') {
    const length = tests.find(({ name }) => name === 'min')?.params.min ?? 0;
    return Array.from({ length }, (_, itemIndex) => generateValue('', field.innerType, itemIndex));
  }
  return /^id$|Id$/.test(fieldName) ? randomUUID() : ['Navy', 'Sage'][index];
}

/** An input that passes the endpoint's schema. It takes each field from `knownValues` if it is there. */
export async function buildValidInput(endpointName, knownValues = {}) {
  const schema = endpoints[endpointName].input;
  if (!schema) return undefined;
  if (schema === 'image') return createPhoto();

  const input = {};
  for (const [fieldName, unresolvedField] of Object.entries(schema.fields)) {
    const field = unresolvedField.resolve({ parent: input });
    if (field.describe().optional) continue;
    input[fieldName] = knownValues[fieldName] ?? generateValue(fieldName, field);
  }
  schema.validateSync(input);
  return input;
}
