import type { Transaction } from 'kysely';

import type { Database, Tables } from '@/db/tables';

export interface Clock {
  now(): Date;
}

export interface CoreContext {
  database: Database;
  clock: Clock;
  generateId(): string;
}

/** The context inside `runWrite`. A function that takes it cannot be called outside a database transaction. */
export interface WriteContext extends CoreContext {
  database: Transaction<Tables>;
}
