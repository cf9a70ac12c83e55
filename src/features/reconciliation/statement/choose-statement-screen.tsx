import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/db/tables/masters';
import { AccountBadge } from '@/features/masters/master-badge';
import { getMasterEditorHref } from '@/features/masters/master-routes';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';

type ChooseStatementScreenProps = {
  accounts: Account[];
  accountId: string | undefined;
  onChangeAccount: (accountId: string) => void;
  isReading: boolean;
  onPickFile: () => void;
};

export function ChooseStatementScreen({
  accounts,
  accountId,
  onChangeAccount,
  isReading,
  onPickFile,
}: ChooseStatementScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (accounts.length === 0) {
    return (
      <Screen title={t('statement.title')}>
        <EmptyState
          icon={Landmark}
          title={t('statement.guide.noAccountTitle')}
          message={t('statement.guide.noAccountMessage')}
          action={{
            label: t('statement.guide.addAccount'),
            onPress: () => router.navigate(getMasterEditorHref('accounts')),
          }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {isSubmitted && !accountId && <Banner tone="error" message={t('statement.guide.accountRequired')} />}
      <Button
        icon={FileSpreadsheet}
        label={t(isReading ? 'import.reading' : 'import.guide.chooseFile')}
        isLoading={isReading}
        onPress={() => (accountId ? onPickFile() : setIsSubmitted(true))}
      />
    </>
  );
  return (
    <Screen title={t('statement.title')} footer={footer}>
      <Text color="textSecondary">{t('statement.guide.message')}</Text>
      <SectionHeader title={t('statement.guide.account')} />
      <ListCard>
        {accounts.map(({ id, kind, name }) => (
          <ListRow
            key={id}
            leading={<AccountBadge kind={kind} />}
            title={name}
            isSelected={id === accountId}
            trailing={id !== accountId && <Icon icon={Circle} color="textSecondary" />}
            onPress={isReading ? undefined : () => onChangeAccount(id)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
