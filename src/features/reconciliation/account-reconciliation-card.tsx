import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastReconciliation } from '@/core/reconciliation/drafts';
import type { Account } from '@/db/tables/masters';
import { useCoreQuery } from '@/features/common/use-core-query';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

import { getReconcileHref } from './reconciliation-href';
import { describeLastReconciliation } from './reconciliation-text';

/** When `account` was last reconciled. It opens the reconciliation, unless the account is archived. */
export function AccountReconciliationCard({ account: { id, isArchived } }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const query = useCoreQuery(['lastReconciliation', id], (context) => findLastReconciliation(context, id));
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={CheckCheck} tint="teal" />}
        title={t('reconciliation.title')}
        subtitle={query.isSuccess ? describeLastReconciliation(t, query.data?.date) : t('common.loading')}
        hasChevron={!isArchived}
        onPress={isArchived ? undefined : () => router.navigate(getReconcileHref(id))}
      />
    </ListCard>
  );
}
