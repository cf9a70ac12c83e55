import type { ErrorCode } from './error-codes';

/** An expected failure. The screen translates `code` with `params` and shows it at `field`. */
export interface AppError {
  code: ErrorCode;
  field?: string;
  params?: Record<string, string | number>;
}

export interface Failure {
  ok: false;
  errors: AppError[];
}

export type Result<Value> = { ok: true; value: Value } | Failure;

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(...errors: AppError[]): Failure {
  return { ok: false, errors };
}

/** Carries `errors` out of a write, which rolls it back. `runWrite` converts it to a `Failure`. */
export class InvalidInputError extends Error {
  readonly errors: AppError[];

  constructor(errors: AppError[]) {
    super(`invalid input: ${JSON.stringify(errors)}`);
    this.name = 'InvalidInputError';
    this.errors = errors;
  }
}

export function rejectInput(...errors: AppError[]): never {
  throw new InvalidInputError(errors);
}

/** Returns the value of `result`, or throws its errors as an `InvalidInputError`. */
export function unwrapResult<Value>(result: Result<Value>): Value {
  return result.ok ? result.value : rejectInput(...result.errors);
}
