import { type ColumnDefinitionBuilder, type CreateTableBuilder, type SchemaModule, sql } from 'kysely';

type ColumnModifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
export type TableBuilder = CreateTableBuilder<string, string>;

/** A column type with its constraints. */
export interface ColumnType {
  dataType: 'text' | 'integer';
  modify(column: ColumnDefinitionBuilder, name: string): ColumnDefinitionBuilder;
  isNullable?: boolean;
}

export const TEXT: ColumnType = { dataType: 'text', modify: (column) => column };
export const INTEGER: ColumnType = { dataType: 'integer', modify: (column) => column };
export const ID = extendType(TEXT, (column) => column.primaryKey());
export const SEQUENCE = extendType(INTEGER, (column) => column.primaryKey());
export const UNIQUE_TEXT = extendType(TEXT, (column) => column.unique());
export const BOOLEAN = createRangeType(0, 1);
export const POSITIVE_AMOUNT = createRangeType(1, 1e12);
export const NON_NEGATIVE_AMOUNT = createRangeType(0, 1e12);
export const SIGNED_AMOUNT = createRangeType(-1e12, 1e12);

export const DATE: ColumnType = {
  dataType: 'text',
  modify: (column, name) => column.check(sql`${sql.ref(name)} is date(${sql.ref(name)})`),
};

export function extendType(type: ColumnType, modify: ColumnModifier): ColumnType {
  return { ...type, modify: (column, name) => modify(type.modify(column, name)) };
}

export function allowNull(type: ColumnType): ColumnType {
  return { ...type, isNullable: true };
}

export function createRangeType(minimum: number, maximum: number): ColumnType {
  return {
    dataType: 'integer',
    modify: (column, name) =>
      column.check(sql`${sql.ref(name)} between ${sql.lit(minimum)} and ${sql.lit(maximum)}`),
  };
}

/** The check uses OR, because SQLite builds a temporary index of an IN list for each row that it checks. */
export function createEnumType(values: readonly string[]): ColumnType {
  return {
    dataType: 'text',
    modify: (column, name) =>
      column.check(
        sql.join(
          values.map((value) => sql`${sql.ref(name)} = ${sql.lit(value)}`),
          sql` or `,
        ),
      ),
  };
}

export function createReferenceType(
  table: string,
  onDelete: 'no action' | 'cascade' | 'set null' = 'no action',
): ColumnType {
  return extendType(TEXT, (column) => column.references(`${table}.id`).onDelete(onDelete));
}

/** Returns the builder of a STRICT table whose columns are NOT NULL unless wrapped in `allowNull`. */
export function defineTable(
  schema: SchemaModule,
  table: string,
  columns: Record<string, ColumnType>,
): TableBuilder {
  let builder: TableBuilder = schema.createTable(table).modifyEnd(sql`strict`);
  for (const [name, type] of Object.entries(columns)) {
    builder = builder.addColumn(name, type.dataType, (column) =>
      type.modify(type.isNullable ? column : column.notNull(), name),
    );
  }
  return builder;
}

/** Creates an index. `condition` is the SQL text of a partial index's WHERE clause. */
export async function createIndex(
  schema: SchemaModule,
  name: string,
  table: string,
  columns: string[],
  condition?: string,
): Promise<void> {
  const index = schema.createIndex(name).on(table).columns(columns);
  await (condition ? index.where(sql.raw<boolean>(condition)) : index).execute();
}
