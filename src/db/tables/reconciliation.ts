/** What the bank's records, or a cash count, show for an account at the end of `date`. */
export interface StatedBalance {
  accountId: string;
  date: string;
  balance: number;
}

/** The unfinished reconciliation of an account. */
export interface ReconciliationDraft extends StatedBalance {
  /** The statement import that supplied `balance`; null when the user entered it. */
  importBatchId: string | null;
}

export interface Reconciliation extends StatedBalance {
  id: string;
  /** Counts the account's reconciliations from 1, in finishing order. */
  number: number;
  createdAt: string;
}

/**
 * A tick on one side of a transaction. It applies only while the transaction is active and changes the balance
 * of `accountId` by `netAmount`, so the ledger can edit, void and restore without updating this table.
 */
interface Clearance {
  accountId: string;
  /** `transactions.sequence`, which the ledger's balance indexes cover and `id` is not. */
  transactionSequence: number;
  netAmount: number;
  clearedDate: string;
  /**
   * The `number` of the reconciliation that counted the tick, or else of the account's next one. Finishing
   * therefore reconciles the ticks without rewriting them.
   */
  reconciliationNumber: number;
  /** The statement import that set the tick; null when the user did. */
  importBatchId: string | null;
}

/** An imported row of a bank statement, with the transaction that it matched or created. */
export interface StatementLine {
  accountId: string;
  importBatchId: string;
  transactionSequence: number;
  date: string;
  netAmount: number;
  balance: number | null;
  narrationKey: string;
}

interface StatementMapping {
  accountId: string;
  /** Identifies the header row to which `columnIndexes` applies. */
  headerSignature: string;
  /** JSON object that maps each statement field to its column index. */
  columnIndexes: string;
}

export interface ReconciliationTables {
  reconciliationDrafts: ReconciliationDraft;
  reconciliations: Reconciliation;
  clearances: Clearance;
  statementLines: StatementLine;
  statementMappings: StatementMapping;
}
