/** A refusal sent as `{ code, message, details? }`. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export interface FieldProblem {
  path: string;
  /** A zod issue code, or a specific reason such as `phone_not_mobile`. */
  reason: string;
  message: string;
}

export function createValidationError(fields: FieldProblem[]): ApiError {
  const message = fields.map((field) => `${field.path}: ${field.message}`).join('; ');
  return new ApiError(400, 'validation_failed', message, { fields });
}

/** Also used for a row that belongs to another user, so that its existence is not disclosed. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `No ${resourceName} with id ${id}`);
}
