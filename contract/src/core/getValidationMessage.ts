import { ValidationError, type Schema } from 'yup';

/** The first message of `schema` for `value`, or null if it is valid. */
export function getValidationMessage(schema: Schema, value: unknown): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
