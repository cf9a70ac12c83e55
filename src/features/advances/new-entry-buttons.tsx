import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EqualColumns } from '@/ui/stack';

import { getAdvanceEditorHref, getSettlementEditorHref } from './advance-hrefs';

export function NewEntryButtons({ personId, hasDebt }: { personId?: string; hasDebt: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      {hasDebt && (
        <Button
          variant="secondary"
          style={{ flexGrow: 1 }}
          label={t('advances.repay')}
          onPress={() => router.navigate(getSettlementEditorHref('repayment', { personId }))}
        />
      )}
      <Button
        icon={hasDebt ? undefined : Plus}
        label={t('advances.give')}
        onPress={() => router.navigate(getAdvanceEditorHref({ personId }))}
      />
    </EqualColumns>
  );
}
