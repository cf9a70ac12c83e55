import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrency } from '@/core/common/currency';
import { formatDecimal } from '@/core/common/decimal';
import { MINUTES_PER_HOUR } from '@/core/labour/calculate-pay';
import { findDefaultAccount } from '@/core/ledger/default-account';
import { hasStoredAmounts, MULTIPLIER_DECIMALS, updateOrganisation } from '@/core/settings/organisation';
import { useCommand } from '@/features/common/use-command';
import { useConfirm } from '@/features/common/use-confirm';
import { useCoreQuery } from '@/features/common/use-core-query';
import { MasterPicker } from '@/features/masters/pickers/master-picker';
import { ListCard } from '@/ui/card';
import { useCurrency } from '@/ui/locale';

import { CURRENCY_OPTIONS, useMonthOptions } from './organisation-fields';
import { OptionRow, SettingRow } from './setting-rows';
import { useOrganisation } from './use-organisation';

function CurrencyRow({ onChange }: { onChange: (currencyCode: string) => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const currency = useCurrency();
  const { data: hasAmounts = true } = useCoreQuery(['hasStoredAmounts'], hasStoredAmounts);

  async function changeCurrency(currencyCode: string): Promise<void> {
    // `core` refuses other decimals once amounts exist, so that change gets its error without a question.
    const needsConfirmation = hasAmounts && getCurrency(currencyCode).decimals === currency.decimals;
    const codes = { oldCode: currency.code, newCode: currencyCode };
    const request = {
      title: t('settings.currencyChange.title', codes),
      message: t('settings.currencyChange.message', codes),
      confirmLabel: t('common.change'),
    };
    if (!needsConfirmation || (await confirm(request))) onChange(currencyCode);
  }

  return (
    <OptionRow
      title={t('common.organisation.currency')}
      icon={Banknote}
      tint="amber"
      options={CURRENCY_OPTIONS}
      value={currency.code}
      onChange={changeCurrency}
    />
  );
}

function DefaultAccountRow({ onChange }: { onChange: (accountId: string | null) => void }): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useCoreQuery(['defaultAccount'], findDefaultAccount);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.defaultAccount');
  return (
    <>
      <SettingRow
        title={title}
        icon={Wallet}
        tint="teal"
        currentValue={account?.name ?? t('common.loading')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MasterPicker
          table="accounts"
          title={title}
          value={account?.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FarmSettings(): ReactNode {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const monthOptions = useMonthOptions();
  const { run: saveSettings } = useCommand(updateOrganisation, { successMessage: t('common.saved') });
  return (
    <ListCard>
      <SettingRow
        title={t('settings.organisation.title')}
        icon={Sprout}
        tint="green"
        currentValue={organisation.name}
        onPress={() => router.navigate('/settings/organisation/edit')}
      />
      <CurrencyRow onChange={(currencyCode) => saveSettings({ currencyCode })} />
      <OptionRow
        title={t('common.organisation.fyStartMonth')}
        icon={CalendarRange}
        tint="blue"
        options={monthOptions}
        value={organisation.fyStartMonth}
        onChange={(fyStartMonth) => saveSettings({ fyStartMonth })}
      />
      <DefaultAccountRow onChange={(defaultAccountId) => saveSettings({ defaultAccountId })} />
      <SettingRow
        title={t('settings.overtime.title')}
        icon={Clock}
        tint="violet"
        currentValue={t('settings.overtime.summary', {
          hours: organisation.workingDayMinutes / MINUTES_PER_HOUR,
          multiplier: formatDecimal(organisation.overtimePercent, MULTIPLIER_DECIMALS),
        })}
        onPress={() => router.navigate('/settings/overtime/edit')}
      />
    </ListCard>
  );
}
