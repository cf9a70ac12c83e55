import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { restoreExtraPay } from '@/core/labour/extra-pay';
import { formatQuantity } from '@/core/ledger/quantity';
import type { ExtraPay, PayrollRun } from '@/db/tables/labour';
import { useCommand } from '@/features/common/use-command';
import { VoidBanner } from '@/features/common/void-banner';
import { FinalisedBanner } from '@/features/labour/finalised-banner';
import { useMasterLabel } from '@/features/masters/master-queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FieldsCard } from '@/ui/fields-card';
import { HeroCard } from '@/ui/hero-card';
import { useFormatter } from '@/ui/locale';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/screen';

type ReadOnlyExtraPayProps = { record: ExtraPay; finalisedRun?: PayrollRun | null; isRefund?: boolean };

/** Extra pay that is void, refunds a cancelled advance or lies in a finalised period. */
export function ReadOnlyExtraPay({ record, finalisedRun, isRefund }: ReadOnlyExtraPayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const restoreCommand = useCommand(restoreExtraPay, {
    successMessage: t('extraPay.restored'),
    onSuccess: goBack,
  });
  const { quantityThousandths, unit, unitRate } = record;
  const restoreButton = record.status === 'void' && !finalisedRun && (
    <Button
      icon={RotateCcw}
      label={t('transactions.restore.action')}
      isLoading={restoreCommand.isPending}
      onPress={() => restoreCommand.run(record.id)}
    />
  );
  return (
    <Screen variant="modal" title={t('extraPay.title')} footer={restoreButton}>
      {record.status === 'void' && <VoidBanner message={t('extraPay.voidNotice')} />}
      {isRefund && <Banner tone="info" message={t('errors.refundFixed')} />}
      {finalisedRun && <FinalisedBanner run={finalisedRun} />}
      <HeroCard label={t(`extraPay.kinds.${record.kind}`)} amount={record.amount} />
      <FieldsCard
        fields={[
          [t('labour.worker'), useMasterLabel('people', record.personId)],
          [t('labour.date'), formatDate(record.date)],
          [t('extraPay.quantity'), formatQuantity(quantityThousandths)],
          [t('extraPay.unit'), unit],
          [t('extraPay.unitRate'), unitRate && formatMoney(unitRate)],
          [t('extraPay.reason'), record.reason],
          [t('masters.tables.zones.singular'), useMasterLabel('zones', record.zoneId)],
          [t('masters.tables.costCentres.singular'), useMasterLabel('costCentres', record.costCentreId)],
        ]}
      />
    </Screen>
  );
}
