import { rejectInput } from '@/core/common/result';

// A document is a backup or a configuration: one JSON object, written so that it can be read line by line.
//
//   {"format":"fms-backup","version":1,"exportedAt":"…","controlTotals":{…},"rowCounts":{"accounts":2,…},
//   "organisation":{…},
//   "accounts":[
//   {…},
//   {…}
//   ],
//   …
//   ]
//   }

export const BACKUP_FORMAT = 'fms-backup';
export const CONFIGURATION_FORMAT = 'fms-configuration';
export type DocumentFormat = typeof BACKUP_FORMAT | typeof CONFIGURATION_FORMAT;

export const FORMAT_VERSION = 1;

/** The one table that is written as an object instead of an array. */
export const ORGANISATION_TABLE = 'organisation';

/** The form of `toISOString`. The app compares timestamps as text, which an offset would break. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export type JsonObject = Record<string, unknown>;

export interface DocumentHeader {
  format: DocumentFormat;
  version: number;
  exportedAt: string;
  /** Absent from a configuration, and from a backup that was repaired by hand. */
  controlTotals?: Record<string, number>;
  rowCounts: Record<string, number>;
}

/** Receives the header, then each member of a document. A table's array may arrive in several parts. */
export interface DocumentVisitor {
  visitHeader(header: JsonObject): void;
  visitMember(name: string, value: unknown): Promise<void>;
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isTimestamp(value: unknown): value is string {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return rejectInput({ code: 'backupMalformed' });
  }
}

export function checkFormatAndVersion({ format, version }: JsonObject, expectedFormat: DocumentFormat): void {
  if (format !== expectedFormat) {
    if (format === CONFIGURATION_FORMAT) rejectInput({ code: 'backupIsConfiguration' });
    rejectInput({ code: format === BACKUP_FORMAT ? 'configurationIsBackup' : 'backupUnrecognised' });
  }
  if (version !== FORMAT_VERSION) {
    rejectInput({ code: 'backupVersionUnknown', params: { version: JSON.stringify(version ?? '?') } });
  }
}

export function checkHeader(header: JsonObject, expectedFormat: DocumentFormat): DocumentHeader {
  checkFormatAndVersion(header, expectedFormat);
  const { exportedAt, controlTotals = {}, rowCounts } = header;
  if (!isTimestamp(exportedAt) || !isJsonObject(controlTotals) || !isJsonObject(rowCounts)) {
    rejectInput({ code: 'backupMalformed' });
  }
  return header as unknown as DocumentHeader;
}
