import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { ProgressListener } from '@/core/common/progress';
import { buildReport } from '@/core/reports/build-report';
import type { Report } from '@/core/reports/report';
import type { ReportRequest } from '@/core/reports/report-request';
import { useServices } from '@/services/services-context';

import { useDelayedProgress } from './use-delayed-progress';
import { useReportLocale } from './use-report-locale';

type ReportState = {
  /** Holds the previous report until that of a new request arrives. */
  query: UseQueryResult<Report>;
  /** The progress of a slow build from 0 to 1, and otherwise null. */
  fraction: number | null;
};

/** The listener ends the build when `signal` is aborted. React Query ignores the error of an aborted query. */
function createAbortableListener(onProgress: ProgressListener, signal: AbortSignal): ProgressListener {
  return (progress) => {
    if (signal.aborted) throw new Error('the report build was aborted');
    onProgress(progress);
  };
}

/** Like `useCoreQuery`, but a new request or leaving the screen stops the running build. */
export function useReport(request: ReportRequest, isEnabled: boolean): ReportState {
  const services = useServices();
  const locale = useReportLocale();
  const isFocused = useIsFocused();
  const { fraction, runWithProgress } = useDelayedProgress();
  const query = useQuery({
    queryKey: ['report', request, locale.language],
    queryFn: ({ signal }) =>
      runWithProgress((onProgress) =>
        buildReport(
          { ...services, locale, onProgress: createAbortableListener(onProgress, signal) },
          request,
        ),
      ),
    gcTime: 0,
    enabled: isFocused && isEnabled,
    placeholderData: keepPreviousData,
    // Comparing a long report with its previous version would block the screen.
    structuralSharing: false,
  });

  const queryClient = useQueryClient();
  // A build that ran on under another screen would slow it down, and start again after each save there.
  useEffect(() => {
    if (!isFocused) void queryClient.cancelQueries({ queryKey: ['report', request], type: 'inactive' });
  }, [isFocused, queryClient, request]);

  return { query, fraction: query.isFetching ? fraction : null };
}
