import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumMoney } from '@/core/common/money';
import { isLineUnpaid } from '@/core/labour/payroll/payments';
import type { RunDetails, RunLine } from '@/core/labour/payroll/run-details';
import { getMasterEditorHref } from '@/features/masters/master-routes';
import { Banner } from '@/ui/banner';
import { ListCard } from '@/ui/card';
import { Avatar } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

import { getLineHref } from './payroll-hrefs';
import { UnmarkedDaysNotice } from './unmarked-days-notice';

/** What needs attention before a draft is finalised, or after a payment was voided. */
export function RunNotices({ details }: { details: RunDetails }): ReactNode {
  const { run, lines } = details;
  if (run.status === 'paid') return <UnpaidNotice runId={run.id} lines={lines.filter(isLineUnpaid)} />;
  if (run.status === 'finalised') return null;
  return (
    <>
      <MissingWages lines={lines.filter(({ hasWage }) => !hasWage)} />
      <UnmarkedDaysNotice days={details.unmarkedDays} />
    </>
  );
}

function UnpaidNotice({ runId, lines }: { runId: string; lines: RunLine[] }): ReactNode {
  const { t } = useTranslation();
  const [firstLine] = lines;
  if (!firstLine) return null;
  return (
    <Banner
      message={t('payroll.run.unpaid', {
        count: lines.length,
        amount: sumMoney(lines.map(({ net }) => net)),
      })}
      action={{
        label: t('payroll.line.payAgain'),
        onPress: () => router.navigate(getLineHref(runId, firstLine.personId)),
      }}
    />
  );
}

function MissingWages({ lines }: { lines: RunLine[] }): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <>
      <Banner message={t('payroll.run.missingWages')} />
      <ListCard>
        {lines.map(({ personId, personName }) => (
          <ListRow
            key={personId}
            leading={<Avatar name={personName} />}
            title={personName}
            actionLabel={t('payroll.run.setWage')}
            onPress={() => router.navigate(getMasterEditorHref('people', { id: personId }))}
          />
        ))}
      </ListCard>
    </>
  );
}
