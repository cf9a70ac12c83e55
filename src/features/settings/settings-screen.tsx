import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/theme/metrics';

import { DisplaySettings } from './display-settings';
import { FarmSettings } from './farm-settings';
import { LockSettings } from './lock-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen title={t('settings.title')}>
      <SectionHeader title={t('settings.sections.farm')} />
      <FarmSettings />
      <SectionHeader title={t('settings.sections.lock')} />
      <LockSettings />
      <SectionHeader title={t('settings.sections.display')} />
      <DisplaySettings />
      <Column gap="xs" style={{ padding: SPACING.md }}>
        <Text variant="secondary" align="center">
          {t('settings.privacy')}
        </Text>
        <Text variant="secondary" align="center">
          {t('settings.version', { version: appVersion })}
        </Text>
      </Column>
    </Screen>
  );
}
