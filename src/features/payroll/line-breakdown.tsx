import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAttendancePay } from '@/core/labour/calculate-pay';
import type { Earnings } from '@/core/labour/earnings';
import { countDaysWorked } from '@/core/labour/payroll/calculate-line';
import type { LineDetails } from '@/core/labour/payroll/line-details';
import { getAdvanceHref } from '@/features/advances/advance-hrefs';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { SectionHeader } from '@/ui/section-header';

import { describeDays, describeOvertime } from './describe-work';

export function LineEarnings({ details: { work, extraPay } }: { details: LineDetails }): ReactNode {
  const { t } = useTranslation();
  // "0 days" is shown only where it explains a line with no earnings at all.
  const workedRates = work.filter((earnings) => countDaysWorked(earnings) > 0);
  const shownWork = workedRates.length + extraPay.length > 0 ? workedRates : work.slice(0, 1);
  return (
    <>
      <SectionHeader title={t('payroll.line.earnings')} />
      <ListCard>
        {shownWork.map((earnings, index) => (
          <RatedWorkRows key={index} earnings={earnings} showsRateDate={index > 0} />
        ))}
        {extraPay.map(({ id, date, reason, amount }) => (
          <ListRow
            key={id}
            title={reason}
            subtitle={t('payroll.line.extraPay', { date })}
            trailing={<Amount amount={amount} />}
          />
        ))}
      </ListCard>
    </>
  );
}

export function RatedWorkRows({
  earnings,
  showsRateDate,
}: {
  earnings: Earnings;
  showsRateDate: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { rate } = earnings;
  if (!rate) return <ListRow title={describeDays(t, earnings)} value={t('payroll.line.noWage')} />;

  const subtitle = showsRateDate ? t('payroll.line.rateFrom', { date: rate.effectiveFrom }) : null;
  const dayPay = calculateAttendancePay([{ ...earnings, overtimeMinutes: 0 }]);
  return (
    <>
      <ListRow
        title={t('payroll.line.atRate', { work: describeDays(t, earnings), rate: rate.dailyWage })}
        subtitle={subtitle}
        trailing={<Amount amount={dayPay} />}
      />
      {earnings.overtimeMinutes > 0 && (
        <ListRow
          title={t('payroll.line.atRate', { work: describeOvertime(t, earnings), rate: rate.overtimeRate })}
          subtitle={subtitle}
          trailing={<Amount amount={calculateAttendancePay([earnings]) - dayPay} />}
        />
      )}
    </>
  );
}

export function LineDeductions({ details: { line, deductions } }: { details: LineDetails }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (deductions.length === 0) return null;
  const carriedBadge = line.carriedAdvances > 0 && (
    <Badge label={t('payroll.line.stillOwes', { amount: line.carriedAdvances })} tint="amber" />
  );
  return (
    <>
      <SectionHeader title={t('payroll.run.advances')} trailing={carriedBadge} />
      <ListCard>
        {deductions.map(({ advance, amount }) => (
          <ListRow
            key={advance.id}
            title={t('payroll.line.advanceOf', { amount: advance.amount })}
            subtitle={`${t(`advances.kinds.${advance.kind}`)} · ${formatDate(advance.date)}`}
            trailing={<Amount amount={-amount} />}
            onPress={() => router.navigate(getAdvanceHref(advance.id))}
          />
        ))}
      </ListCard>
    </>
  );
}
