import type { ErrorGroup } from './endpoint';

export const coreErrors = {
  invalid_input: { status: 400, message: ({ message }) => String(message) },
  invalid_json: { status: 400, message: 'The request body is not valid JSON.' },
  signed_out: { status: 401, message: 'Please sign in again.' },
  forbidden: { status: 403, message: "You can't do that." },
  not_found: { status: 404, message: "This isn't available anymore." },
  id_in_use: { status: 409, message: 'That id already belongs to something else.' },
  body_too_large: { status: 413, message: 'That request is too large.' },
  rate_limited: { status: 429, message: 'Too many tries. Please wait a little and try again.' },
  internal_error: { status: 500, message: 'Something went wrong on our side. Please try again.' },
  unavailable: { status: 503, message: "We're busy right now. Please try again in a moment." },
  // Raised by the client, never sent by the server.
  unreachable: { status: 0, message: "Can't connect. Check your connection and try again." },
} satisfies ErrorGroup;
