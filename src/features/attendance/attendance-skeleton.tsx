import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/ui/skeleton';
import { Column } from '@/ui/stack';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';

const ROW_HEIGHT = 120;

export function AttendanceSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible aria-busy aria-label={t('common.loading')}>
      <Skeleton height={MIN_TOUCH_SIZE} />
      <Skeleton height={ROW_HEIGHT} />
      <Skeleton height={ROW_HEIGHT} />
    </Column>
  );
}
