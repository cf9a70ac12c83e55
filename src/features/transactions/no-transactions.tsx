import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/empty-state';

import { getTransactionEditorHref } from './transaction-hrefs';

export function NoTransactions({ isCompact }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact={isCompact}
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message')}
      action={{
        label: t('dashboard.empty.action'),
        icon: Plus,
        onPress: () => router.navigate(getTransactionEditorHref()),
      }}
      secondaryAction={{ label: t('import.fromFile'), onPress: () => router.navigate('/import') }}
    />
  );
}
