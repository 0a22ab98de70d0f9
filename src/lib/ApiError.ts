interface FieldProblem {
  path: string;
  reason: string;
}

/** A failed request. Without a response, `status` is 0 and `code` is `offline` or `canceled`. It keeps no request data. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get fieldProblems(): FieldProblem[] {
    return this.code === 'validation_failed' ? (this.details.fields as FieldProblem[]) : [];
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
