import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WritableFile } from '@/core/common/devices/files';
import {
  isPrintable,
  MAX_PRINT_ROW_COUNT,
  renderReportDocument,
} from '@/core/reports/render/render-report-document';
import { writeReportCsv } from '@/core/reports/render/write-report-csv';
import { countReportRows, type Report } from '@/core/reports/report';
import { type ShareRequest, useShareFile } from '@/features/common/use-share-file';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { Sheet } from '@/ui/sheet';

import { useDelayedProgress } from './use-delayed-progress';
import { useReportLocale } from './use-report-locale';

/** It stays open under the share sheet, because iOS cannot present one while a modal closes. */
export function ExportSheet({ report, onClose }: { report: Report; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { pdfPrinter } = useServices();
  const locale = useReportLocale();
  const { shareFile, isPending } = useShareFile();
  const { fraction, runWithProgress } = useDelayedProgress();
  const baseName = report.kind;

  async function shareReport(request: ShareRequest): Promise<void> {
    if (await shareFile(request)) onClose();
  }

  async function printReport(fileName: string): Promise<string> {
    const document = await runWithProgress((onProgress) => renderReportDocument(report, locale, onProgress));
    return pdfPrinter.printToFile(document, fileName);
  }

  function writeCsv(file: WritableFile): Promise<void> {
    return runWithProgress((onProgress) => writeReportCsv(report, locale, file, onProgress));
  }

  return (
    <Sheet
      title={t('reports.export.title')}
      subtitle={`${report.title} · ${locale.formatDateRange(report.range)}`}
      onClose={onClose}
    >
      {!isPrintable(report) && (
        <Banner
          tone="info"
          message={t('reports.export.tooLong', {
            count: countReportRows(report),
            limit: MAX_PRINT_ROW_COUNT,
          })}
        />
      )}
      <ListCard>
        {isPrintable(report) && (
          <ListRow
            leading={<IconBadge icon={FileText} tint="clay" />}
            title={t('reports.export.pdf')}
            subtitle={t('reports.export.pdfDescription')}
            onPress={() => shareReport({ baseName, extension: 'pdf', print: printReport })}
          />
        )}
        <ListRow
          leading={<IconBadge icon={FileSpreadsheet} tint="green" />}
          title={t('reports.export.csv')}
          subtitle={t('reports.export.csvDescription')}
          onPress={() => shareReport({ baseName, extension: 'csv', write: writeCsv })}
        />
      </ListCard>
      {fraction !== null && <ProgressBar label={t('export.writing')} fraction={fraction} />}
      {/* The phone reports no progress while it lays out the pages of a PDF. */}
      {isPending && fraction === null && (
        <Button variant="text" isLoading label={t('export.writing')} onPress={onClose} />
      )}
    </Sheet>
  );
}
