import type { MasterErrorCode } from '@/core/common/error-codes';

export const masterErrors: Record<MasterErrorCode, string> = {
  valueTaken: 'This already exists. Choose another, or look among the archived ones.',
  masterInUse: 'This is used in your records, so it cannot be deleted. Archive it instead.',
  masterArchived: '“{{name}}” is archived. Choose another, or unarchive it first.',
  systemCategory: 'The app needs this category, so this change is not possible.',
  categoryTypeFixed: 'The type cannot change once the category has been used.',
  lastAccount: 'Keep at least one active account.',
  roleRequired: 'Choose at least one role.',
  disposalBeforePurchase: 'This cannot be before the purchase date.',
};
