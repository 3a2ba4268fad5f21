import { AppError } from '../../src/models/common/errors';

interface DatabaseError extends Error {
  code: string;
  severity: string;
  hint?: string;
  constraint?: string;
}

export function isDatabaseError(error: unknown): error is DatabaseError {
  return error instanceof Error && 'severity' in error && 'code' in error;
}

export function violates(error: unknown, constraint: string): boolean {
  return isDatabaseError(error) && error.constraint === constraint;
}

/** SQL refuses with `raise exception 'Message' using errcode = 'PP409', hint = 'code'`. */
export function asRefusal(error: unknown): unknown {
  if (!isDatabaseError(error) || !/^PP\d{3}$/.test(error.code)) return error;
  return new AppError(Number(error.code.slice(2)), error.hint ?? 'refused', error.message);
}
