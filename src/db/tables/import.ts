export const IMPORT_TARGETS = [
  'transactions',
  'people',
  'categories',
  'accounts',
  'costCentres',
  'zones',
] as const;
export const BATCH_TARGETS = [...IMPORT_TARGETS, 'statement'] as const;

export type ImportTarget = (typeof IMPORT_TARGETS)[number];
export type BatchTarget = (typeof BATCH_TARGETS)[number];

export interface ImportBatch {
  id: string;
  target: BatchTarget;
  fileName: string;
  rowsTotal: number;
  rowsImported: number;
  at: string;
  undoneAt: string | null;
}

export interface ImportTables {
  importBatches: ImportBatch;
}
