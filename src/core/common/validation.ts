import {
  type AnyObjectSchema,
  type AnySchema,
  boolean,
  type BooleanSchema,
  type InferType,
  number,
  type NumberSchema,
  string,
  type StringSchema,
  ValidationError,
} from 'yup';

import { type CalendarDate, getLatestEntryDate, isCalendarDate } from './calendar-date';
import type { CoreContext } from './context';
import type { ErrorCode } from './error-codes';
import { memoise } from './memoise';
import { MAX_AMOUNT } from './money';
import { type AppError, createFailure, createSuccess, type Result, unwrapResult } from './result';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;

/** What a form or a file can supply for `Fields`: any field may be absent or null. */
export type InputOf<Fields> = { [Key in keyof Fields]?: Fields[Key] | null };

export interface ValidationContext {
  /** The latest date that `defineEntryDate` accepts. */
  latestDate: CalendarDate;
}

/** The yup message that `validateInput` converts to an `AppError`. */
export function createMessage(code: ErrorCode, params?: AppError['params']): Record<string, unknown> {
  return params ? { code, params } : { code };
}

const REQUIRED = createMessage('required');
const INVALID_VALUE = createMessage('invalidValue');

/** Trimmed text without NUL characters, at which SQLite's functions and iOS end a text. Blank text becomes null. */
export function defineOptionalText(
  maxLength = MAX_NAME_LENGTH,
): StringSchema<string | null, object, null, 'd'> {
  return string()
    .transform((value: string | null) => value?.replaceAll('\0', '').trim() || null)
    .max(maxLength, createMessage('textTooLong', { maxLength }))
    .nullable()
    .defined()
    .default(null);
}

export function defineRequiredText(maxLength = MAX_NAME_LENGTH): StringSchema<string, object, null, 'd'> {
  return defineOptionalText(maxLength).nonNullable(REQUIRED);
}

export function defineOptionalId(): StringSchema<string | null, object, null, 'd'> {
  return string().nullable().defined().default(null);
}

export function defineRequiredId(): StringSchema<string> {
  return string().required(REQUIRED);
}

export function defineChoice<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string<Value>().required(REQUIRED).oneOf(values, INVALID_VALUE);
}

export function defineFlag(defaultValue: boolean): BooleanSchema<boolean, object, boolean, 'd'> {
  return boolean().defined().default(defaultValue);
}

function defineInteger(): NumberSchema<number> {
  const message = createMessage('invalidNumber');
  return number().typeError(message).required(REQUIRED).integer(message);
}

/** An integer scaled by 10^`decimals`. The error names the limits in unscaled units. */
export function defineRange(minimum: number, maximum: number, decimals = 0): NumberSchema<number> {
  const scale = 10 ** decimals;
  const message = createMessage('numberOutOfRange', { minimum: minimum / scale, maximum: maximum / scale });
  return defineInteger().min(minimum, message).max(maximum, message);
}

export function defineSignedAmount(): NumberSchema<number> {
  const message = createMessage('amountTooLarge', { amount: MAX_AMOUNT });
  return defineInteger().min(-MAX_AMOUNT, message).max(MAX_AMOUNT, message);
}

export function defineAmount(): NumberSchema<number> {
  return defineSignedAmount().min(1, createMessage('amountNotPositive'));
}

export function defineNonNegativeAmount(): NumberSchema<number> {
  return defineSignedAmount().min(0, createMessage('amountNegative'));
}

export function defineDate(): StringSchema<CalendarDate> {
  return string()
    .required(REQUIRED)
    .test('date', createMessage('invalidDate'), (value) => !value || isCalendarDate(value));
}

/** A date no later than `ValidationContext.latestDate`. */
export function defineEntryDate(): StringSchema<CalendarDate> {
  return defineDate().test('latest', createMessage('dateInFuture'), (value, { options }) => {
    return !value || value <= (options.context as ValidationContext).latestDate;
  });
}

/** Returns the first error of each field. */
function convertValidationError(error: ValidationError): AppError[] {
  const errorsByField = new Map<string | undefined, AppError>();
  for (const { path: field, errors } of error.inner) {
    const message = errors[0] as unknown as AppError | string;
    // A string is one of yup's own messages, for a value of the wrong type.
    const appError: AppError = typeof message === 'string' ? { code: 'invalidValue' } : message;
    if (!errorsByField.has(field)) errorsByField.set(field, { ...appError, field });
  }
  return [...errorsByField.values()];
}

/** Returns `input` cast by `schema`, without unknown keys, or one error for each invalid field. */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
  context?: ValidationContext,
): Result<InferType<Schema>> {
  try {
    const options = { abortEarly: false, stripUnknown: true, disableStackTrace: true, context };
    return createSuccess(schema.validateSync(input, options));
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return createFailure(...convertValidationError(error));
  }
}

/** Like `validateInput`, with the date limit of `context.clock`, but rejects invalid input. */
export function requireValidInput<Schema extends AnyObjectSchema>(
  context: CoreContext,
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  return unwrapResult(validateInput(schema, input, { latestDate: getLatestEntryDate(context.clock) }));
}

/**
 * Returns `validateInput` for many inputs, such as the rows of a file. It validates each distinct value of a field
 * only once, so no field of `schema` may refer to another, and `schema` itself may have no test.
 */
export function createCachedValidator<Schema extends AnyObjectSchema>(
  schema: Schema,
  context: ValidationContext,
): (input: Record<string, unknown>) => Result<InferType<Schema>> {
  const fields = Object.entries(schema.fields as Record<string, AnySchema>).map(([name, fieldSchema]) => ({
    name,
    castValue: memoise((value): unknown =>
      fieldSchema.validateSync(value, { disableStackTrace: true, context }),
    ),
  }));
  return (input) => {
    const output: Record<string, unknown> = {};
    try {
      for (const { name, castValue } of fields) output[name] = castValue(input[name]);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return validateInput(schema, input, context);
    }
    return createSuccess(output);
  };
}
