/** The body of an API error response. */
export const buildError = (code, details) => ({ code, message: code, details });

export const buildFieldError = (path, reason) => buildError('validation_failed', { fields: [{ path, reason }] });
