import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExtraPayView } from '@/core/labour/extra-pay-views';
import { formatQuantity } from '@/core/ledger/quantity';
import { getExtraPayEditorHref } from '@/features/labour/labour-href';
import { Amount } from '@/ui/amount';
import { Badge } from '@/ui/badge';
import type { RowPosition } from '@/ui/card';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';

type ExtraPayRowProps = { record: ExtraPayView; showsWorker?: boolean; position?: RowPosition };

export function ExtraPayRow({ record, showsWorker = false, position }: ExtraPayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate, formatShortMoney } = useFormatter();
  const { personName, reason, quantityThousandths, unit, unitRate } = record;
  const isVoid = record.status === 'void';
  const basis =
    quantityThousandths && unitRate
      ? [formatQuantity(quantityThousandths), unit, '×', formatShortMoney(unitRate)]
      : [t(`extraPay.kinds.${record.kind}`)];
  const details = `${formatShortDate(record.date)} · ${basis.filter(Boolean).join(' ')}`;
  return (
    <ListRow
      position={position}
      leading={showsWorker && <Avatar name={personName} />}
      title={showsWorker ? personName : reason}
      subtitle={showsWorker ? `${details}\n${reason}` : details}
      trailing={<Amount amount={record.amount} isStruckThrough={isVoid} />}
      onPress={() => router.navigate(getExtraPayEditorHref({ id: record.id }))}
    >
      {isVoid && <Badge label={t('transactions.voidBadge')} tint="rose" />}
    </ListRow>
  );
}
