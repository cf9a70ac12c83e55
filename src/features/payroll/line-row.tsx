import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isDeductionOverHalf } from '@/core/labour/payroll/calculate-line';
import { isLineUnpaid } from '@/core/labour/payroll/payments';
import type { RunLine } from '@/core/labour/payroll/run-details';
import type { PayrollRun } from '@/db/tables/labour';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import type { RowPosition } from '@/ui/card';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { TintName } from '@/ui/theme/colors';

import { describeLineWork } from './describe-work';
import { getLineHref } from './payroll-hrefs';

type LineRowProps = { run: PayrollRun; line: RunLine; position: RowPosition };

export function LineRow({ run, line, position }: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const { gross, advances, carriedAdvances } = line;

  const badges: { label: string; tint: TintName }[] = [];
  if (!line.hasWage) badges.push({ label: t('payroll.line.noWage'), tint: 'rose' });
  if (run.status === 'paid' && isLineUnpaid(line))
    badges.push({ label: t('payroll.line.unpaid'), tint: 'clay' });
  if (run.status === 'draft' && isDeductionOverHalf(line)) {
    badges.push({ label: t('payroll.line.overHalf'), tint: 'clay' });
  }
  if (carriedAdvances > 0) {
    badges.push({ label: t('payroll.line.stillOwes', { amount: carriedAdvances }), tint: 'amber' });
  }

  return (
    <ListRow
      position={position}
      leading={<Avatar name={line.personName} />}
      title={line.personName}
      subtitle={describeLineWork(t, line)}
      trailing={line.hasWage && <Amount amount={line.net} />}
      onPress={() => router.navigate(getLineHref(run.id, line.personId))}
    >
      {(advances > 0 || badges.length > 0) && (
        <Column gap="xs">
          {advances > 0 && (
            <Text variant="secondary">{t('payroll.line.deduction', { gross, advances })}</Text>
          )}
          {badges.length > 0 && (
            <Row gap="xs" isWrapping>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
      )}
    </ListRow>
  );
}
