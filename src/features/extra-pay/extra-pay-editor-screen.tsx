import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoreContext } from '@/core/common/context';
import { requireRecord } from '@/core/labour/audited-records';
import { resolveCostAllocation } from '@/core/labour/cost-allocation';
import { isAdvanceRefund } from '@/core/labour/extra-pay';
import { findFinalisedRun } from '@/core/labour/finalised-runs';
import type { ExtraPay, PayrollRun } from '@/db/tables/labour';
import { FallbackScreen } from '@/features/common/query-screen';
import { useCoreQuery } from '@/features/common/use-core-query';

import { ExtraPayForm } from './extra-pay-form';
import { ReadOnlyExtraPay } from './read-only-extra-pay';

type EditorParams = { id?: string; personId?: string };
type EditorData = {
  defaults: Partial<ExtraPay>;
  record?: ExtraPay;
  finalisedRun?: PayrollRun | null;
  isRefund?: boolean;
};

async function loadEditorData(context: CoreContext, { id, personId }: EditorParams): Promise<EditorData> {
  if (!id)
    return { defaults: personId ? { personId, ...(await resolveCostAllocation(context, personId)) } : {} };
  const record = await requireRecord(context, 'extraPay', id);
  return {
    defaults: record,
    record,
    finalisedRun: await findFinalisedRun(context, record.date),
    isRefund: await isAdvanceRefund(context, id),
  };
}

export function ExtraPayEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EditorParams>();
  const query = useCoreQuery(['extraPayEditor', params], (context) => loadEditorData(context, params));
  if (!query.data) {
    return <FallbackScreen query={query} variant="modal" title={t('extraPay.title')} />;
  }
  const { defaults, record, finalisedRun, isRefund } = query.data;
  if (record && (finalisedRun || isRefund || record.status === 'void')) {
    return <ReadOnlyExtraPay record={record} finalisedRun={finalisedRun} isRefund={isRefund} />;
  }
  return <ExtraPayForm defaults={defaults} record={record} />;
}
