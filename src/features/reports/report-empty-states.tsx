import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_OPTIONS, type ReportKind } from '@/core/reports/report-request';
import { MAX_REPORT_ROW_COUNT } from '@/core/reports/row-limit';
import { getMasterEditorHref, getMastersHref } from '@/features/masters/master-routes';
import { MasterPicker } from '@/features/masters/pickers/master-picker';
import { getTransactionEditorHref } from '@/features/transactions/transaction-hrefs';
import { EmptyState } from '@/ui/empty-state';

import { ReportFilterBar } from './report-filter-bar';
import { REPORT_STYLES } from './report-styles';
import type { RequestProps } from './report-toolbar';

const ACTIONS = {
  addAsset: () => router.navigate(getMasterEditorHref('assets')),
  addTransaction: () => router.navigate(getTransactionEditorHref()),
  openCategories: () => router.navigate(getMastersHref('categories')),
  // `navigate` would put a second set of tabs above the report.
  openLabour: () => router.dismissTo('/labour'),
};

function getActionName(kind: ReportKind): keyof typeof ACTIONS {
  if (kind === 'assetRegister') return 'addAsset';
  if (kind === 'inputRegister') return 'openCategories';
  return REPORT_OPTIONS[kind].isAboutWorkers ? 'openLabour' : 'addTransaction';
}

/** For a report that has no rows. */
export function NoRowsState({ request: { kind, filters }, onChange }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const { filterKeys, subject } = REPORT_OPTIONS[kind];
  if (filterKeys.some((key) => filters?.[key] !== undefined)) {
    const clearFilters = (): void => onChange({ filters: subject ? { [subject]: filters?.[subject] } : {} });
    return (
      <EmptyState
        tone="neutral"
        icon={SearchX}
        title={t('reports.empty.noMatchTitle')}
        message={t('reports.empty.noMatchMessage')}
        action={{ label: t('common.clearFilters'), onPress: clearFilters }}
      />
    );
  }
  const actionName = getActionName(kind);
  return (
    <EmptyState
      icon={REPORT_STYLES[kind].icon}
      title={t('reports.empty.title')}
      message={t(`reports.emptyMessages.${kind}`)}
      action={{
        label: t(`reports.empty.${actionName}`),
        onPress: ACTIONS[actionName],
      }}
    />
  );
}

export function TooLongState(props: RequestProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReportFilterBar {...props} />
      <EmptyState
        tone="neutral"
        icon={CalendarRange}
        title={t('reports.empty.tooLongTitle')}
        message={t('reports.empty.tooLongMessage', { limit: MAX_REPORT_ROW_COUNT })}
      />
    </>
  );
}

export function NoPayrollRunState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={REPORT_STYLES.wageSheet.icon}
      title={t('reports.empty.noRunTitle')}
      message={t('reports.empty.noRunMessage')}
      action={{
        label: t('reports.empty.openLabour'),
        onPress: ACTIONS.openLabour,
      }}
    />
  );
}

export function NoPartyState({ onSelect }: { onSelect: (personId: string | undefined) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <EmptyState
        icon={REPORT_STYLES.partyStatement.icon}
        title={t('reports.empty.noPartyTitle')}
        message={t('reports.empty.noPartyMessage')}
        action={{ label: t('reports.empty.chooseParty'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <MasterPicker
          table="people"
          showsArchived
          value={null}
          onChange={(id) => onSelect(id ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
