import { ErrorText } from './ErrorText';

interface InvalidFieldsHintProps {
  /** By the name that the user knows each field by. A truthy value marks the field as invalid. */
  fieldErrors: Record<string, string | boolean | null>;
}

/** Names a form's invalid fields beside its button, since their errors may be scrolled out of view. */
export function InvalidFieldsHint({ fieldErrors }: InvalidFieldsHintProps) {
  const fieldNames = Object.keys(fieldErrors).filter((name) => fieldErrors[name]);
  if (fieldNames.length === 0) return null;
  return <ErrorText message={`Please check: ${fieldNames.join(', ')}.`} />;
}
