import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/empty-state';

export function MissingTransaction(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="neutral"
      icon={SearchX}
      title={t('transactions.detail.missingTitle')}
      message={t('transactions.detail.missingMessage')}
      action={{ label: t('transactions.detail.openHistory'), onPress: () => router.dismissTo('/history') }}
    />
  );
}
