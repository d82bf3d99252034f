interface FormSchema {
  validateSyncAt: (fieldName: string, values: object) => unknown;
}

/** The message of the first rule of `schema` that the field breaks, or null. */
export function getFieldError(
  schema: FormSchema,
  values: object,
  fieldName: string,
): string | null {
  try {
    schema.validateSyncAt(fieldName, values);
    return null;
  } catch (error) {
    return (error as Error).message;
  }
}
