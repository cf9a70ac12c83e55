import type { BackupErrorCode } from '@/core/common/error-codes';

export const backupErrors: Record<BackupErrorCode, string> = {
  backupTooLarge: 'This file is larger than {{gigabytes}} GB, the most that the app can restore.',
  backupUnrecognised:
    'This is not a backup or configuration made by this app. Look for a file whose name starts with “farm-” and ends in “.json”.',
  backupIsConfiguration:
    'This is a configuration file, not a backup: it has no transactions or attendance. Choose a file whose name starts with “farm-backup”.',
  configurationIsBackup: 'This is a full backup, not a configuration file. Use “Restore a backup” for it.',
  backupVersionUnknown:
    'This file has format version {{version}}, which this app cannot read. Update the app and try again.',
  backupTruncated:
    'This file stops before its end. It may not have been copied fully. Download or copy it again.',
  backupNotUtf8: 'This file was saved again in another text encoding. Use the original, or save it as UTF-8.',
  backupReformatted:
    'Another program has changed the layout of this file, and above {{megabytes}} MB the app can read only the original. Use the file as it was exported.',
  backupMalformed: 'Part of this file is damaged and cannot be read. Use another copy of it.',
  backupTableMissing: 'The list “{{table}}” is missing from this file. Use another copy of it.',
  backupContentUnknown:
    'This file contains “{{name}}”, which this app does not know. Use the file as it was exported.',
  backupRowCountDiffers:
    'The list “{{table}}” should have {{expectedCount, number}} records but has {{rowCount, number}}. Use another copy of this file.',
  backupValueChanged:
    'This file has been edited or damaged: an amount, number or date in its list “{{table}}” is not the original one. Use another copy of it.',
  backupFieldMissing:
    'Record {{rowNumber}} in “{{table}}” has no “{{column}}”. Use another copy of this file.',
  backupFieldWrongType:
    'Record {{rowNumber}} in “{{table}}” has the wrong kind of value in “{{column}}”. Use another copy of this file.',
  backupRowInvalid:
    'Record {{rowNumber}} in “{{table}}” has a value that is not allowed or that another record already uses. Use another copy of this file.',
  databaseCorrupt:
    'The books on this phone are damaged, so you could not go back to them after a restore. You can set them aside and restore your backup in their place. They are not deleted.',
  backupRowRepeated: 'A record appears twice in “{{table}}”. Use another copy of this file.',
  backupReferenceDangling:
    'A record in “{{table}}” refers to one in “{{parent}}” that is not in this file. Use another copy of it.',
  backupRecordMissing:
    'The list “{{table}}” lacks a record that the app needs. Use another copy of this file.',
};
