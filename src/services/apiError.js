const CONNECTION_CODES = ['offline', 'timeout', 'unreachable'];

/**
 * A failed call. `code` is the server's error code, or a connection code with
 * no `status`: "offline", "timeout" or "unreachable".
 */
export class ApiError extends Error {
  constructor({ code, message = code, status, fields, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}

export function isConnectionError(error) {
  return CONNECTION_CODES.includes(error.code);
}

/** Whether the server read the request and refused it, so that a retry cannot succeed. */
export function isRejection(error) {
  return (
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 429].includes(error.status)
  );
}
