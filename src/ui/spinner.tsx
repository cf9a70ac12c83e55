import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme/theme';

/** Shows that a query of unknown length is running. */
export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator color={useTheme().colors.primary} aria-label={t('common.loading')} />;
}
