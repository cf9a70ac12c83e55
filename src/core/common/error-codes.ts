// A comment after a code lists the `params` of its message.

export type CommonErrorCode =
  | 'saveFailed'
  | 'fileReadFailed'
  | 'fileWriteFailed'
  | 'fileShareFailed'
  | 'totalTooLarge'
  | 'notFound'
  | 'required'
  | 'invalidValue'
  | 'textTooLong' // maxLength
  | 'invalidNumber'
  | 'tooManyDecimals' // decimals
  | 'numberOutOfRange' // minimum, maximum
  | 'amountNotPositive'
  | 'amountNegative'
  | 'amountTooLarge' // amount
  | 'invalidDate'
  | 'dateInFuture';

export type SettingsErrorCode = 'alreadySetUp' | 'accountRequired' | 'currencyDecimalsDiffer';

export type MasterErrorCode =
  | 'valueTaken'
  | 'masterInUse'
  | 'masterArchived' // name
  | 'systemCategory'
  | 'categoryTypeFixed'
  | 'lastAccount'
  | 'roleRequired'
  | 'disposalBeforePurchase';

export type LedgerErrorCode =
  | 'sameAccount'
  | 'transferHasCategory'
  | 'toAccountWithoutTransfer'
  | 'categoryTypeMismatch'
  | 'subcategoryMismatch'
  | 'unitWithoutQuantity'
  | 'labourCategory'
  | 'ownedByLabour'
  | 'transactionVoid';

export type AttendanceErrorCode =
  | 'notWorker'
  | 'dateFinalised' // start, end
  | 'overtimeWithoutWork'
  | 'wageRateDateTaken'
  | 'repricesFinalisedPay'; // date

export type ImportErrorCode =
  | 'importTooLarge' // megabytes
  | 'tooManyRows' // maxRowCount
  | 'fileIsWorkbook'
  | 'fileIsPdf'
  | 'fileNotUtf8'
  | 'fileEmpty'
  | 'fileHasNoRows'
  | 'headerNotFound'
  | 'columnsMissing' // rowNumber, columns
  | 'columnRepeated' // rowNumber, column
  | 'unclosedQuote' // rowNumber
  | 'tooManyCells'
  | 'dateUnreadable' // value
  | 'dateDoesNotExist' // value
  | 'dateOrderDiffers' // value
  | 'dateIsSerialNumber' // value
  | 'numberUnreadable' // value
  | 'decimalMarkDiffers' // value
  | 'cellHasTooManyDecimals' // value, decimals
  | 'amountSigned' // value
  | 'choiceUnknown' // value, choices
  | 'nameUnknown' // value, noun
  | 'nameAmbiguous' // value, candidates
  | 'nameIndistinct' // value, noun
  | 'textLost' // value
  | 'digitsLost' // value
  | 'wageWithoutWorkerRole'
  | 'totalRow'
  | 'rowVoid'
  | 'investmentCategoryMissing'
  | 'nothingToImport'
  | 'previewOutdated'
  | 'importNotUndoable';

export type PayrollErrorCode =
  | 'recordVoid'
  | 'fixedByLabour'
  | 'fixedByRecovery'
  | 'amountBelowRecovered' // amount
  | 'advanceRecovered' // amount
  | 'advanceCancelled'
  | 'refundFixed'
  | 'noPaidRecovery'
  | 'advanceSettled'
  | 'exceedsOutstanding' // amount, date
  | 'periodReversed'
  | 'periodTooLong' // maximum
  | 'periodOverlaps' // start, end
  | 'periodNotOver'
  | 'runEmpty'
  | 'wageMissing' // name
  | 'runNotDraft'
  | 'runNotFinalised'
  | 'runNotPaid'
  | 'runPaid'
  | 'laterRunFinalised'
  | 'paidBeforePeriod' // date
  | 'linePaidAgain';

export type ReconciliationErrorCode =
  | 'dateBeforeOpening' // date
  | 'dateBeforeReconciliation' // date
  | 'differenceChanged' // amount
  | 'statementRowHasNoDate'
  | 'statementRowHasNoAmount'
  | 'statementRowHasTwoAmounts'
  | 'directionUnreadable' // value
  | 'directionUnknown'
  | 'balanceMismatch' // expected, actual
  | 'statementHasNoMovements';

export type BackupErrorCode =
  | 'backupTooLarge' // gigabytes
  | 'backupUnrecognised'
  | 'backupIsConfiguration'
  | 'configurationIsBackup'
  | 'backupVersionUnknown' // version
  | 'backupTruncated'
  | 'backupNotUtf8'
  | 'backupReformatted' // megabytes
  | 'backupMalformed'
  | 'backupTableMissing' // table
  | 'backupContentUnknown' // name
  | 'backupRowCountDiffers' // table, rowCount, expectedCount
  | 'backupValueChanged' // table
  | 'backupFieldMissing' // table, rowNumber, column
  | 'backupFieldWrongType' // table, rowNumber, column
  | 'backupRowInvalid' // table, rowNumber
  | 'backupRowRepeated' // table
  | 'backupReferenceDangling' // table, parent
  | 'backupRecordMissing' // table
  | 'databaseCorrupt';

export type ErrorCode =
  | BackupErrorCode
  | CommonErrorCode
  | SettingsErrorCode
  | MasterErrorCode
  | LedgerErrorCode
  | ReconciliationErrorCode
  | AttendanceErrorCode
  | PayrollErrorCode
  | ImportErrorCode;
