import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdvanceView } from '@/core/labour/advances/advance-details';
import type { Settlement } from '@/core/labour/advances/settlements';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import type { RowPosition } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

import { getAdvanceHref, getSettlementHref } from './advance-hrefs';

export const RECOVERY_STYLES = {
  payroll: { icon: Wallet, tint: 'blue' },
  repayment: { icon: Undo, tint: 'green' },
  writeOff: { icon: Eraser, tint: 'slate' },
} as const;

function AdvanceStatusBadge({ advance }: { advance: AdvanceView }): ReactNode {
  const { t } = useTranslation();
  const amount = advance.amount - advance.recoveredAmount;
  if (advance.status === 'void') return <Badge label={t('transactions.voidBadge')} tint="rose" />;
  if (advance.refundId) return <Badge label={t('advances.cancelled')} tint="slate" />;
  if (amount === 0) return <Badge label={t('advances.recovered')} tint="green" />;
  return <Badge label={t('advances.worker.left', { amount })} tint="amber" />;
}

export function AdvanceRow({
  advance,
  position,
}: {
  advance: AdvanceView;
  position: RowPosition;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { instalment } = advance;
  const details = [
    formatDate(advance.date),
    instalment && t('advances.worker.instalment', { amount: instalment }),
    advance.note,
  ];
  return (
    <ListRow
      position={position}
      leading={<IconBadge icon={HandCoins} tint="violet" />}
      title={t(`advances.kinds.${advance.kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Amount amount={advance.amount} isStruckThrough={advance.status === 'void'} />}
      onPress={() => router.navigate(getAdvanceHref(advance.id))}
    >
      <AdvanceStatusBadge advance={advance} />
    </ListRow>
  );
}

export function SettlementRow({
  settlement,
  position,
}: {
  settlement: Settlement;
  position: RowPosition;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isVoid = settlement.status === 'void';
  return (
    <ListRow
      position={position}
      leading={<IconBadge {...RECOVERY_STYLES[settlement.kind]} />}
      title={t(`advances.recoveryKinds.${settlement.kind}`)}
      subtitle={[formatDate(settlement.date), settlement.note].filter(Boolean).join(' · ')}
      trailing={<Amount amount={-settlement.amount} isStruckThrough={isVoid} />}
      onPress={() => router.navigate(getSettlementHref(settlement.id))}
    >
      {isVoid && <Badge label={t('transactions.voidBadge')} tint="rose" />}
    </ListRow>
  );
}
