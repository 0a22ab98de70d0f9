import type { z } from 'zod';
import { createValidationError, type FieldProblem } from './ApiError.ts';

const MAX_REPORTED_PROBLEM_COUNT = 20;
// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function toFieldProblem(issue: z.core.$ZodIssue): FieldProblem {
  const customReason: unknown = issue.code === 'custom' ? issue.params?.reason : undefined;
  const reason = typeof customReason === 'string' ? customReason : issue.code;
  return { path: issue.path.join('.'), reason, message: issue.message };
}

function findUnstorableText(value: unknown, path: string[]): FieldProblem[] {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    return [{ path: path.join('.'), reason: 'invalid_format', message: 'contains NUL or an unpaired surrogate' }];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => findUnstorableText(child, [...path, key]));
}

/** Returns the parsed input, or throws a 400 ApiError that lists each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  const problems = result.success ? findUnstorableText(result.data, []) : result.error.issues.map(toFieldProblem);
  if (result.success && problems.length === 0) return result.data;
  throw createValidationError(problems.slice(0, MAX_REPORTED_PROBLEM_COUNT));
}
