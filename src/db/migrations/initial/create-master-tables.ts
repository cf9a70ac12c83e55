import { type SchemaModule, sql } from 'kysely';

import { ACCOUNT_KINDS, ASSET_STATUSES, CATEGORY_TYPES, SYSTEM_CATEGORY_KEYS } from '../../tables/masters';
import {
  allowNull,
  BOOLEAN,
  createEnumType,
  createIndex,
  createRangeType,
  createReferenceType,
  DATE,
  defineTable,
  extendType,
  ID,
  POSITIVE_AMOUNT,
  SIGNED_AMOUNT,
  TEXT,
  UNIQUE_TEXT,
} from '../column-builders';

const MASTER_COLUMNS = {
  id: ID,
  name: TEXT,
  nameKey: TEXT,
  isArchived: BOOLEAN,
  createdAt: TEXT,
  updatedAt: TEXT,
};

/** For the tables that every list of transactions joins: a join then takes one lookup instead of two. */
const WITHOUT_ROW_ID = sql`, without rowid`;

export async function createMasterTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'accounts', {
    ...MASTER_COLUMNS,
    nameKey: UNIQUE_TEXT,
    kind: createEnumType(ACCOUNT_KINDS),
    openingBalance: SIGNED_AMOUNT,
    openingDate: DATE,
  }).execute();

  await defineTable(schema, 'categories', {
    ...MASTER_COLUMNS,
    appliesTo: createEnumType(CATEGORY_TYPES),
    icon: TEXT,
    colour: TEXT,
    isOperating: BOOLEAN,
    isFarmInput: BOOLEAN,
    systemKey: allowNull(extendType(createEnumType(SYSTEM_CATEGORY_KEYS), (column) => column.unique())),
  })
    .addUniqueConstraint('uniqueCategoryName', ['appliesTo', 'nameKey'])
    .modifyEnd(WITHOUT_ROW_ID)
    .execute();

  await defineTable(schema, 'subcategories', {
    ...MASTER_COLUMNS,
    categoryId: createReferenceType('categories', 'cascade'),
  })
    .addUniqueConstraint('uniqueSubcategoryName', ['categoryId', 'nameKey'])
    .execute();

  await defineTable(schema, 'costCentres', { ...MASTER_COLUMNS, code: TEXT, codeKey: UNIQUE_TEXT }).execute();

  await defineTable(schema, 'zones', {
    ...MASTER_COLUMNS,
    nameKey: UNIQUE_TEXT,
    description: allowNull(TEXT),
    acreHundredths: allowNull(createRangeType(1, 1e8)),
    currentCostCentreId: allowNull(createReferenceType('costCentres')),
  }).execute();

  await defineTable(schema, 'assets', {
    ...MASTER_COLUMNS,
    tag: TEXT,
    tagKey: UNIQUE_TEXT,
    categoryText: allowNull(TEXT),
    purchaseDate: DATE,
    cost: POSITIVE_AMOUNT,
    zoneId: allowNull(createReferenceType('zones')),
    status: createEnumType(ASSET_STATUSES),
    disposedDate: allowNull(DATE),
    notes: allowNull(TEXT),
  })
    .addCheckConstraint('disposalHasDate', sql`(status = 'disposed') = (disposedDate is not null)`)
    .execute();

  await defineTable(schema, 'people', {
    ...MASTER_COLUMNS,
    disambiguationLabel: allowNull(TEXT),
    isCustomer: BOOLEAN,
    isSupplier: BOOLEAN,
    isWorker: BOOLEAN,
    isOther: BOOLEAN,
    phone: allowNull(TEXT),
    taxId: allowNull(TEXT),
    zoneId: allowNull(createReferenceType('zones')),
    joinDate: allowNull(DATE),
  })
    .modifyEnd(WITHOUT_ROW_ID)
    .execute();
  await createIndex(schema, 'peopleByName', 'people', ['nameKey']);
}
