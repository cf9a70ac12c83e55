import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listAccountReconciliationStates } from '@/core/reconciliation/reconciliation-status';
import { useCoreQuery } from '@/features/common/use-core-query';
import { AccountBadge } from '@/features/masters/master-badge';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ImportStatementCard } from './import-statement-card';
import { getReconcileHref } from './reconciliation-href';
import { describeLastReconciliation } from './reconciliation-text';

export function ReconcileAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCoreQuery(['accountReconciliationStates'], listAccountReconciliationStates);
  return (
    <Screen title={t('reconciliation.title')}>
      <Text color="textSecondary">{t('reconciliation.intro')}</Text>
      <QueryView query={query}>
        {(accounts) => (
          <>
            <ListCard>
              {accounts.map(({ id, kind, name, balance, lastReconciledDate, hasDraft }) => (
                <ListRow
                  key={id}
                  leading={<AccountBadge kind={kind} />}
                  title={name}
                  subtitle={describeLastReconciliation(t, lastReconciledDate)}
                  trailing={<Amount amount={balance} />}
                  onPress={() => router.navigate(getReconcileHref(id))}
                >
                  {hasDraft && <Badge label={t('reconciliation.inProgress')} tint="amber" />}
                </ListRow>
              ))}
            </ListCard>
            <ImportStatementCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
