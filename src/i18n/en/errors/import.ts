import type { ImportErrorCode } from '@/core/common/error-codes';

export const importErrors: Record<ImportErrorCode, string> = {
  importTooLarge:
    'This file is larger than {{megabytes}} MB. Split it into smaller files and import each one.',
  tooManyRows:
    'This file has more than {{maxRowCount, number}} rows. Split it into smaller files and import each one.',
  fileIsWorkbook:
    'This is an Excel workbook, not a CSV file. Open it, choose Save as “CSV UTF-8”, and pick that file.',
  fileIsPdf: 'This is a PDF, not a CSV file. Download or save the table as CSV, and pick that file.',
  fileNotUtf8:
    'This file is not saved as UTF-8 text, so its names could be misread. Open it, choose Save as “CSV UTF-8”, and pick that file.',
  fileEmpty: 'This file is empty. Save or download it again.',
  fileHasNoRows: 'This file has column names but no rows below them. Add the rows and save it again.',
  headerNotFound:
    'No row of column names was found. Put the column names above the first row, separated by commas, semicolons or tabs.',
  columnsMissing:
    'Row {{rowNumber}} has the column names, but lacks: {{columns}}. Add or rename those columns.',
  columnRepeated: 'Two columns in row {{rowNumber}} both mean “{{column}}”. Remove or rename one of them.',
  unclosedQuote:
    'A quotation mark (") in row {{rowNumber}} is not closed at the end of its cell, so the rows after it cannot be read. Close or remove it.',
  tooManyCells:
    'This row has more cells than there are columns. Put any value that contains a comma inside quotation marks.',
  dateUnreadable: '“{{value}}” is not a date. Write it like 28/04/2026.',
  dateDoesNotExist: 'The date “{{value}}” does not exist. Check its day, month and year.',
  dateOrderDiffers: '“{{value}}” has its day and month in a different order from the rest of the file.',
  dateIsSerialNumber:
    '“{{value}}” is a number, not a date. Format the column as dates and save the file again.',
  numberUnreadable: '“{{value}}” cannot be read as a number. Write it in full, like 1200.50.',
  decimalMarkDiffers: '“{{value}}” uses points and commas differently from the rest of the file.',
  cellHasTooManyDecimals: '“{{value}}” has too many decimal places. At most {{decimals}} are allowed.',
  amountSigned:
    'The amount “{{value}}” is below zero. Write it without a sign; the type says whether money came in or went out.',
  choiceUnknown: '“{{value}}” is not one of: {{choices}}.',
  nameUnknown: 'There is no {{noun}} named “{{value}}”.',
  nameAmbiguous: '“{{value}}” could be any of: {{candidates}}. Write the one that you mean in full.',
  nameIndistinct: 'More than one {{noun}} is named “{{value}}”. Tell them apart in Masters first.',
  textLost:
    '“{{value}}” has question marks where Hindi letters or ₹ were. Save the original again as “CSV UTF-8”.',
  digitsLost:
    'The spreadsheet has shortened this number to “{{value}}”. Format the column as text and type it again.',
  wageWithoutWorkerRole: 'Only a worker can have a wage. Add the role “worker”, or leave the wage empty.',
  totalRow: 'This looks like a row of totals.',
  rowVoid: 'This transaction is marked void in the file.',
  investmentCategoryMissing:
    'An investment needs a category: only income and expenses can be Uncategorised. Write one of your investment categories in this row, then choose the file again.',
  nothingToImport: 'There are no rows to import.',
  previewOutdated:
    'Your records changed after this file was checked. Nothing was imported; look at the rows again.',
  importNotUndoable: 'This import can no longer be undone.',
};
