import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REPORT_OPTIONS, type ReportRequest } from '@/core/reports/report-request';
import { ReportTooLongError } from '@/core/reports/row-limit';
import { QueryScreen } from '@/features/common/query-screen';
import { Chip } from '@/ui/chip';
import { Delayed } from '@/ui/delayed';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ListSkeleton, Skeleton } from '@/ui/skeleton';
import { Spinner } from '@/ui/spinner';
import { Column } from '@/ui/stack';

import { ExportSheet } from './export-sheet';
import { NoPartyState, NoPayrollRunState, TooLongState } from './report-empty-states';
import type { ReportLink } from './report-href';
import { ReportList } from './report-list';
import { ReportToolbar } from './report-toolbar';
import { useReport } from './use-report';
import { type ReportDefaults, useReportDefaults } from './use-report-defaults';

const SUMMARY_SKELETON_HEIGHT = 160;

function ReportSkeleton(): ReactNode {
  return (
    <Column>
      <Skeleton height={SUMMARY_SKELETON_HEIGHT} />
      <ListSkeleton />
    </Column>
  );
}

function ReportView({ request: initialRequest, runs }: ReportDefaults): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState(initialRequest);
  const [isExporting, setIsExporting] = useState(false);
  const changeRequest = (changes: Partial<ReportRequest>): void => setRequest({ ...request, ...changes });

  const { period, subject } = REPORT_OPTIONS[request.kind];
  const needsRun = period === 'payrollRun' && !request.payrollRunId;
  const needsParty = subject === 'personId' && !request.filters?.personId;
  const isComplete = !needsRun && !needsParty;
  const { query, fraction } = useReport(request, isComplete);
  const isTooLong = query.error instanceof ReportTooLongError;
  // The previous report stays visible while the next one loads, but it is not what the controls describe.
  const exportableReport =
    query.isSuccess && !query.isPlaceholderData && query.data.sections.length > 0 && query.data;

  return (
    <Screen
      title={t(`reports.titles.${request.kind}`)}
      isScrollable={!isComplete || isTooLong}
      headerRight={
        query.isFetching && fraction === null ? (
          <Spinner />
        ) : (
          <Chip
            icon={Share}
            label={t('reports.export.action')}
            isDisabled={!exportableReport || query.isFetching}
            onPress={() => setIsExporting(true)}
          />
        )
      }
      toolbar={
        !needsRun && (
          <>
            <ReportToolbar request={request} runs={runs} onChange={changeRequest} />
            {fraction !== null && <ProgressBar label={t('reports.building')} fraction={fraction} />}
          </>
        )
      }
    >
      {needsRun && <NoPayrollRunState />}
      {needsParty && <NoPartyState onSelect={(personId) => changeRequest({ filters: { personId } })} />}
      {isTooLong && <TooLongState request={request} onChange={changeRequest} />}
      {isComplete && !isTooLong && (
        <QueryView
          query={query}
          skeleton={
            <Delayed>
              <ReportSkeleton />
            </Delayed>
          }
        >
          {(report) => (
            <ReportList
              report={report}
              request={request}
              isStale={query.isPlaceholderData}
              onChange={changeRequest}
            />
          )}
        </QueryView>
      )}
      {isExporting && exportableReport && (
        <ExportSheet report={exportableReport} onClose={() => setIsExporting(false)} />
      )}
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ link: string }>();
  const link = JSON.parse(params.link) as ReportLink;
  return (
    <QueryScreen query={useReportDefaults(link)} title={t(`reports.titles.${link.kind}`)}>
      {(defaults) => <ReportView key={params.link} {...defaults} />}
    </QueryScreen>
  );
}
