import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_KINDS, type AccountKind } from '@/db/tables/masters';
import { AccountBadge } from '@/features/masters/master-badge';
import { NameField, OpeningBalanceField, OpeningDateField } from '@/features/masters/master-fields';
import { useToday } from '@/services/today';
import { Card, ListCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { SectionHeader } from '@/ui/section-header';

import type { StepProps } from './use-first-run-form';

export function AccountsStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { fields: accounts, append, remove } = useFieldArray({ control: form.control, name: 'accounts' });

  function addAccount(kind: AccountKind): void {
    const isNameTaken = accounts.some((account) => account.kind === kind);
    const name = isNameTaken ? '' : t(`firstRun.accounts.suggestions.${kind}.name`);
    append({ name, kind, openingBalance: '', openingDate: today }, { shouldFocus: false });
    form.clearFormError();
  }

  return (
    <>
      {accounts.map(({ id, kind }, index) => (
        <Card key={id}>
          <ListRow
            title={t(`masters.accountKinds.${kind}`)}
            leading={<AccountBadge kind={kind} />}
            trailing={
              <IconButton
                icon={Trash}
                size={20}
                color="textSecondary"
                label={t('common.remove', { name: t(`masters.accountKinds.${kind}`) })}
                onPress={() => remove(index)}
              />
            }
          />
          <NameField form={form} name={`accounts.${index}.name`} />
          <OpeningBalanceField form={form} name={`accounts.${index}.openingBalance`} />
          <OpeningDateField form={form} name={`accounts.${index}.openingDate`} />
        </Card>
      ))}
      {accounts.length > 0 && <SectionHeader title={t('firstRun.accounts.addAnother')} />}
      <ListCard>
        {ACCOUNT_KINDS.map((kind) => {
          const name = t(`firstRun.accounts.suggestions.${kind}.name`);
          return (
            <ListRow
              key={kind}
              title={name}
              subtitle={t(`firstRun.accounts.suggestions.${kind}.description`)}
              accessibilityLabel={t('firstRun.accounts.add', { name })}
              leading={<AccountBadge kind={kind} />}
              trailing={<Icon icon={Plus} size={22} color="link" />}
              onPress={() => addAccount(kind)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
