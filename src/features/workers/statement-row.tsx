import { type Href, router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isLineUnpaid } from '@/core/labour/payroll/payments';
import { getRunPeriod } from '@/core/labour/payroll/run-commands';
import type { StatementEntry } from '@/core/labour/worker-statement';
import { getAdvanceHref, getSettlementHref } from '@/features/advances/advance-hrefs';
import { RECOVERY_STYLES } from '@/features/advances/entry-rows';
import { getLineHref } from '@/features/payroll/payroll-hrefs';
import { getTransactionHref } from '@/features/transactions/transaction-hrefs';
import { useToday } from '@/services/today';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import type { IconComponent } from '@/ui/icon';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import type { TintName } from '@/ui/theme/colors';

type EntryStyle = { icon: IconComponent; tint: TintName; getHref: (id: string) => Href };

const ADVANCE_STYLE: EntryStyle = { icon: HandCoins, tint: 'violet', getHref: getAdvanceHref };
const ENTRY_STYLES: Record<Exclude<StatementEntry['kind'], 'payroll'>, EntryStyle> = {
  payment: { icon: Banknote, tint: 'green', getHref: getTransactionHref },
  cash: ADVANCE_STYLE,
  opening: ADVANCE_STYLE,
  overpayment: ADVANCE_STYLE,
  repayment: { ...RECOVERY_STYLES.repayment, getHref: getSettlementHref },
  writeOff: { ...RECOVERY_STYLES.writeOff, getHref: getSettlementHref },
};

export function StatementRow({ entry, personId }: { entry: StatementEntry; personId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatShortDate } = useFormatter();
  const today = useToday();
  const amount = <Amount amount={entry.amount} />;
  if (entry.kind === 'payroll') {
    const { line } = entry;
    return (
      <ListRow
        leading={<IconBadge {...RECOVERY_STYLES.payroll} />}
        title={t('workers.entries.payroll', { period: formatDateRange(getRunPeriod(line), today) })}
        subtitle={line.advances > 0 ? t('workers.netCalculation', line) : null}
        trailing={amount}
        onPress={() => router.navigate(getLineHref(line.payrollRunId, personId))}
      >
        {isLineUnpaid(line) && <Badge tint="amber" label={t('workers.unpaid')} />}
      </ListRow>
    );
  }
  const { icon, tint, getHref } = ENTRY_STYLES[entry.kind];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tint={tint} />}
      title={t(`workers.entries.${entry.kind}`)}
      subtitle={formatShortDate(entry.date)}
      trailing={amount}
      onPress={() => router.navigate(getHref(entry.id))}
    />
  );
}
