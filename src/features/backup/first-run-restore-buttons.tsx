import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { EqualColumns } from '@/ui/stack';

export function FirstRunRestoreButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <EqualColumns>
      <Button
        variant="text"
        label={t('restore.backup.title')}
        onPress={() => router.navigate('/first-run/restore')}
      />
      <Button
        variant="text"
        label={t('restore.configuration.title')}
        onPress={() => router.navigate('/first-run/configuration')}
      />
    </EqualColumns>
  );
}
