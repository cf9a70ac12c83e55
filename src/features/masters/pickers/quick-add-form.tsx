import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import type { Result } from '@/core/common/result';
import { saveAccount } from '@/core/masters/accounts';
import { saveAsset } from '@/core/masters/assets';
import { saveCategory } from '@/core/masters/categories';
import { saveCostCentre } from '@/core/masters/cost-centres';
import { type RoleColumn, savePerson } from '@/core/masters/people';
import { saveZone } from '@/core/masters/zones';
import type { AccountKind, CategoryType } from '@/db/tables/masters';
import type { FieldParsers } from '@/features/common/form/field-parsers';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormMoneyField } from '@/features/common/form/form-text-fields';
import { type CommandForm, useCommandForm } from '@/features/common/form/use-command-form';
import { useToday } from '@/services/today';
import { getTintForText } from '@/ui/icon-badge';

import {
  AccountKindField,
  CategoryTypeField,
  convertRolesToColumns,
  DisambiguationField,
  IdentifierField,
  NameField,
  OpeningBalanceField,
  OpeningDateField,
  RolesField,
} from '../master-fields';
import type { AnyMaster, ListedTable } from '../master-items';

/** The essential fields of every table. Each core command ignores those of the others. */
type QuickAddValues = {
  name: string;
  kind: AccountKind;
  openingBalance: string;
  openingDate: string;
  appliesTo: CategoryType;
  disambiguationLabel: string;
  roles: RoleColumn[];
  code: string;
  tag: string;
  cost: string;
  purchaseDate: string;
};

export type QuickAddOptions = {
  table: ListedTable;
  /** Limits categories to this type. */
  categoryType?: CategoryType;
  /** Limits people to this role. */
  role?: RoleColumn;
  /** The preselected role of a new person, when `role` is not given. */
  defaultRole?: RoleColumn;
};

function saveMaster(
  context: CoreContext,
  table: ListedTable,
  values: QuickAddValues,
  { parseMoney }: FieldParsers<QuickAddValues>,
): Promise<Result<AnyMaster>> {
  switch (table) {
    case 'accounts':
      return saveAccount(context, { ...values, openingBalance: parseMoney('openingBalance') ?? 0 });
    case 'categories':
      return saveCategory(context, { ...values, colour: getTintForText(values.name) });
    case 'people':
      return savePerson(context, { ...values, ...convertRolesToColumns(values.roles) });
    case 'zones':
      return saveZone(context, values);
    case 'costCentres':
      return saveCostCentre(context, values);
    case 'assets':
      return saveAsset(context, { ...values, cost: parseMoney('cost') });
  }
}

export function useQuickAddForm(
  { table, categoryType = 'expense', role, defaultRole = 'isOther' }: QuickAddOptions,
  onAdded: (record: AnyMaster) => void,
): CommandForm<QuickAddValues> {
  const today = useToday();
  const defaultValues: QuickAddValues = {
    name: '',
    kind: 'bank',
    openingBalance: '',
    openingDate: today,
    appliesTo: categoryType,
    disambiguationLabel: '',
    roles: [role ?? defaultRole],
    code: '',
    tag: '',
    cost: '',
    purchaseDate: today,
  };
  return useCommandForm({
    defaultValues,
    command: (context, values, parsers) => saveMaster(context, table, values, parsers),
    onSuccess: (record) => onAdded(record),
  });
}

type QuickAddFieldsProps = QuickAddOptions & { form: CommandForm<QuickAddValues> };

export function QuickAddFields({ form, table, categoryType, role }: QuickAddFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NameField form={form} name="name" autoFocus={form.getValues('name') === ''} />
      {table === 'accounts' && (
        <>
          <AccountKindField form={form} name="kind" />
          <OpeningBalanceField form={form} name="openingBalance" />
          <OpeningDateField form={form} name="openingDate" />
        </>
      )}
      {table === 'categories' && !categoryType && <CategoryTypeField form={form} name="appliesTo" />}
      {table === 'people' && <DisambiguationField form={form} name="disambiguationLabel" />}
      {table === 'people' && !role && <RolesField form={form} name="roles" />}
      {table === 'costCentres' && <IdentifierField form={form} name="code" kind="code" />}
      {table === 'assets' && (
        <>
          <IdentifierField form={form} name="tag" kind="tag" />
          <FormMoneyField form={form} name="cost" label={t('masters.fields.cost')} />
          <FormDateField form={form} name="purchaseDate" label={t('masters.fields.purchaseDate')} />
        </>
      )}
    </>
  );
}
