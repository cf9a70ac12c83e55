import memoizeOne from 'memoize-one';

import type { CoreContext } from '@/core/common/context';
import { groupBy } from '@/core/common/group-by';
import { type ProgressListener, yieldToEventLoop } from '@/core/common/progress';
import { getBaseCurrency } from '@/core/settings/organisation';
import type { ImportTarget } from '@/db/tables/import';

import { AMOUNT_COLUMNS, DATE_COLUMNS, type ImportColumn, QUANTITY_COLUMNS } from './columns';
import type { ImportPlan, ImportPlanner } from './import-plan';
import { planAccounts } from './masters/plan-accounts';
import { planCategories } from './masters/plan-categories';
import { planCostCentres } from './masters/plan-cost-centres';
import { planPeople } from './masters/plan-people';
import { planZones } from './masters/plan-zones';
import { createLookupKey } from './name-index';
import type { PreviewRow, RowStatus } from './preview-row';
import type { FileRow, ImportFile } from './read-import-file';
import { createCellParsers } from './table/cell-parsers';
import { type CellSample, decideFileFormat, type FileFormat, type FormatQuestion } from './table/file-format';
import { planTransactions } from './transactions/plan-transactions';

const PLANNERS: Record<ImportTarget, ImportPlanner> = {
  transactions: planTransactions,
  people: planPeople,
  categories: planCategories,
  accounts: planAccounts,
  costCentres: planCostCentres,
  zones: planZones,
};

export interface PreviewOptions {
  answers?: Partial<FileFormat>;
  createsMissingParties?: boolean;
}

export interface ImportSource {
  file: ImportFile;
  format: FileFormat;
  createsMissingParties: boolean;
}

export interface UnknownName {
  column: ImportColumn;
  name: string;
  rowCount: number;
}

export interface ImportPreview extends ImportSource {
  rows: PreviewRow[];
  counts: Record<RowStatus, number>;
  /** The most frequent first. */
  unknownNames: UnknownName[];
}

export type PreviewOutcome =
  { status: 'ready'; preview: ImportPreview } | { status: 'question'; question: FormatQuestion };

function listSamples(rows: FileRow[], columns: ImportColumn[]): CellSample[] {
  const samples: CellSample[] = [];
  for (const { rowNumber, cells, errors } of rows) {
    for (const column of columns) {
      const text = cells[column];
      if (text && errors.length === 0) samples.push({ rowNumber, text });
    }
  }
  return samples;
}

function listUnknownNames(rows: PreviewRow[]): UnknownName[] {
  const occurrences = rows
    .flatMap(({ errors }) => errors.filter(({ code }) => code === 'nameUnknown'))
    .map(({ field, params }) => ({
      column: (field === 'to_account' ? 'account' : field) as ImportColumn,
      name: String(params?.value),
    }));
  const groups = groupBy(occurrences, ({ column, name }) => `${column} ${createLookupKey(name)}`);
  return [...groups.values()]
    .flatMap((group) => (group[0] ? { ...group[0], rowCount: group.length } : []))
    .sort((first, second) => second.rowCount - first.rowCount);
}

/** A commit has the `format` object of its preview, and so reuses the cells that the preview has parsed. */
const getCellParsers = memoizeOne(createCellParsers);

/** The one path of the preview and the commit. */
export async function planImport(
  context: CoreContext,
  { file, format, createsMissingParties }: ImportSource,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const parsers = getCellParsers(format, await getBaseCurrency(context));
  return PLANNERS[file.target](context, { rows: file.rows, parsers, createsMissingParties, onProgress });
}

/** Returns the status of each row of `file`, or the question to answer first. It writes nothing. */
export async function previewImport(
  context: CoreContext,
  file: ImportFile,
  { answers, createsMissingParties = false }: PreviewOptions = {},
  onProgress?: ProgressListener,
): Promise<PreviewOutcome> {
  const samples = {
    dates: listSamples(file.rows, DATE_COLUMNS),
    amounts: listSamples(file.rows, AMOUNT_COLUMNS),
    quantities: listSamples(file.rows, QUANTITY_COLUMNS),
  };
  const currency = await getBaseCurrency(context);
  await yieldToEventLoop();
  const decision = decideFileFormat(samples, currency, answers);
  if (decision.status === 'question') return decision;

  await yieldToEventLoop();
  const source = { file, format: decision.format, createsMissingParties };
  const { rows } = await planImport(context, source, onProgress);
  const counts = { valid: 0, invalid: 0, duplicate: 0 };
  for (const { status } of rows) counts[status] += 1;
  return { status: 'ready', preview: { ...source, rows, counts, unknownNames: listUnknownNames(rows) } };
}
