import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findRateOnDate, listWageRates } from '@/core/labour/wage-rates';
import { saveWorker } from '@/core/labour/workers';
import { ROLE_COLUMNS } from '@/core/masters/people';
import type { WageRate } from '@/db/tables/labour';
import { FormDateField } from '@/features/common/form/form-choice-fields';
import { FormScreen } from '@/features/common/form/form-containers';
import { FormTextField } from '@/features/common/form/form-text-fields';
import { useCommandForm } from '@/features/common/form/use-command-form';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';
import { parseWageChange, WageChangeFields } from '@/features/wages/wage-change-fields';
import { formatWageValues } from '@/features/wages/wage-fields';
import { useToday } from '@/services/today';
import { useCurrency } from '@/ui/locale';
import { SectionHeader } from '@/ui/section-header';

import { convertRolesToColumns, DisambiguationField, NameField, RolesField } from '../master-fields';
import { useMasterParams } from '../master-routes';
import { FormMasterField } from '../pickers/master-picker';
import { type EditorProps, useSaveFeedback } from './editor-props';

export function PersonEditor({ title, record, initialName }: EditorProps<'people'>): ReactNode {
  const query = useCoreQuery(
    ['wageRates', record?.id],
    (context) => listWageRates(context, record?.id ?? ''),
    {
      isEnabled: record !== undefined,
    },
  );
  if (!record || query.data)
    return <PersonForm title={title} record={record} initialName={initialName} rates={query.data ?? []} />;
  return <FallbackScreen query={query} variant="modal" title={title} />;
}

function PersonForm({
  title,
  record,
  initialName,
  rates,
}: EditorProps<'people'> & { rates: WageRate[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const currentRate = findRateOnDate(rates, today);
  const params = useMasterParams();
  const form = useCommandForm({
    defaultValues: {
      name: initialName,
      disambiguationLabel: record?.disambiguationLabel ?? '',
      roles: ROLE_COLUMNS.filter((role) => (record ? record[role] : role === params.role)),
      zoneId: record?.zoneId ?? null,
      joinDate: record?.joinDate ?? null,
      phone: record?.phone ?? '',
      taxId: record?.taxId ?? '',
      ...formatWageValues(currentRate, useCurrency()),
      effectiveFrom: today,
    },
    command: (context, { dailyWage, overtimeRate, effectiveFrom, roles, ...person }, parsers) => {
      const wageValues = { dailyWage, overtimeRate, effectiveFrom };
      const wage = roles.includes('isWorker') ? parseWageChange(wageValues, parsers, currentRate) : {};
      return saveWorker(context, { ...person, ...convertRolesToColumns(roles), ...wage, id: record?.id });
    },
    ...useSaveFeedback(),
  });
  const isWorker = useWatch({ control: form.control, name: 'roles' }).includes('isWorker');
  return (
    <FormScreen form={form} title={title}>
      <NameField form={form} name="name" autoFocus={!record} />
      <DisambiguationField form={form} name="disambiguationLabel" />
      <RolesField form={form} name="roles" />
      {isWorker && (
        <>
          <SectionHeader title={t('masters.sections.work')} />
          <WageChangeFields form={form} rates={rates} currentRate={currentRate} />
          <FormMasterField form={form} name="zoneId" table="zones" isOptional />
          <FormDateField
            form={form}
            name="joinDate"
            label={t('masters.fields.joinDate')}
            placeholder={t('common.optional')}
            maximumDate={null}
            onClear={() => form.setValue('joinDate', null, { shouldDirty: true })}
          />
        </>
      )}
      <SectionHeader title={t('masters.sections.contact')} />
      <FormTextField
        form={form}
        name="phone"
        label={t('masters.fields.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
      />
      <FormTextField
        form={form}
        name="taxId"
        label={t('masters.fields.taxId')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
