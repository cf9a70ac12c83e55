import { object } from 'yup';

import { type AppError, createFailure, type Result } from '@/core/common/result';
import {
  createCachedValidator,
  defineAmount,
  defineChoice,
  defineEntryDate,
  defineOptionalId,
  defineOptionalText,
  defineRequiredId,
  type InputOf,
  MAX_NOTE_LENGTH,
  validateInput,
  type ValidationContext,
} from '@/core/common/validation';
import { TRANSACTION_TYPES, type TransactionFields } from '@/db/tables/ledger';

import { defineQuantity, MAX_UNIT_LENGTH } from './quantity';

export type TransactionInput = InputOf<TransactionFields>;

const transactionSchema = object({
  type: defineChoice(TRANSACTION_TYPES),
  amount: defineAmount(),
  date: defineEntryDate(),
  accountId: defineRequiredId(),
  toAccountId: defineOptionalId(),
  categoryId: defineOptionalId(),
  subcategoryId: defineOptionalId(),
  personId: defineOptionalId(),
  costCentreId: defineOptionalId(),
  zoneId: defineOptionalId(),
  assetId: defineOptionalId(),
  reference: defineOptionalText(),
  note: defineOptionalText(MAX_NOTE_LENGTH),
  quantityThousandths: defineQuantity().nullable().default(null),
  unit: defineOptionalText(MAX_UNIT_LENGTH),
});

function checkTransferFields({
  accountId,
  toAccountId,
  categoryId,
  subcategoryId,
}: TransactionInput): AppError[] {
  if (!toAccountId) return [{ code: 'required', field: 'toAccountId' }];
  if (toAccountId === accountId) return [{ code: 'sameAccount', field: 'toAccountId' }];
  if (categoryId || subcategoryId) return [{ code: 'transferHasCategory', field: 'categoryId' }];
  return [];
}

function checkCategorisedFields({ toAccountId, categoryId }: TransactionInput): AppError[] {
  if (toAccountId) return [{ code: 'toAccountWithoutTransfer', field: 'toAccountId' }];
  if (!categoryId) return [{ code: 'required', field: 'categoryId' }];
  return [];
}

function checkQuantityFields({ quantityThousandths, unit }: TransactionInput): AppError[] {
  const isQuantityMissing = unit?.trim() && (quantityThousandths ?? null) === null;
  return isQuantityMissing ? [{ code: 'unitWithoutQuantity', field: 'quantityThousandths' }] : [];
}

function addCrossFieldErrors(
  input: TransactionInput,
  result: Result<TransactionFields>,
): Result<TransactionFields> {
  const errors = [
    ...(result.ok ? [] : result.errors),
    ...(input.type === 'transfer' ? checkTransferFields(input) : checkCategorisedFields(input)),
    ...checkQuantityFields(input),
  ];
  return errors.length > 0 ? createFailure(...errors) : result;
}

/** The rules that need no database. The editor, the importer and labour all use them. */
export function validateTransactionFields(
  input: TransactionInput,
  context: ValidationContext,
): Result<TransactionFields> {
  return addCrossFieldErrors(input, validateInput(transactionSchema, input, context));
}

export type TransactionValidator = (input: TransactionInput) => Result<TransactionFields>;

/** Returns `validateTransactionFields` for the rows of one file. */
export function createTransactionValidator(context: ValidationContext): TransactionValidator {
  const validateFields = createCachedValidator(transactionSchema, context);
  return (input) => addCrossFieldErrors(input, validateFields(input));
}
