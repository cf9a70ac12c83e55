import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayrollStatus } from '@/db/tables/labour';
import { Badge } from '@/ui/badge';

export const RUN_STATUS_TINTS = { draft: 'amber', finalised: 'blue', paid: 'green' } as const;

export function RunStatusBadge({ status }: { status: PayrollStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`payroll.statuses.${status}`)} tint={RUN_STATUS_TINTS[status]} />;
}
