const sensitivePatterns = [
  // A session token.
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // A photo grant.
  /(?<=grant=)[\w.-]+/g,
  // An email address, or a URL with a password.
  /\S+@\S+/g,
  // A phone number or sign-in code. Digits inside a UUID stay.
  /(?<![\w-])\+?\d{6,}(?![\w-])/g,
];
const maxMessageLength = 1000;

function redactText(text: string): string {
  return sensitivePatterns.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text.slice(0, maxMessageLength),
  );
}

/**
 * A copy of `thrown` that is safe for logs and the monitor. It keeps the name, code and stack
 * frames, and drops the other fields, in which drivers quote rows, recipients and headers.
 */
export function redactError(thrown: unknown): NodeJS.ErrnoException {
  const error: NodeJS.ErrnoException = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { name, code, stack = '' } = error;
  const message = redactText(error.message);
  const frames = stack.replace(error.message, '').match(/^ +at .+$/gm) ?? [];
  return Object.assign(new Error(message), {
    name,
    code,
    stack: [`${name}: ${message}`, ...frames].join('\n'),
  });
}
