import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countReportRows, type Report, type ReportSection } from '@/core/reports/report';
import { getGrouping, REPORT_OPTIONS } from '@/core/reports/report-request';
import { Amount } from '@/ui/amount';
import { Banner } from '@/ui/banner';
import { SegmentedControl } from '@/ui/segmented-control';
import { SplitLine } from '@/ui/split-line';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';
import { VirtualisedList } from '@/ui/virtualised-list';

import { describeRow } from './describe-row';
import { createTargetHandler } from './open-target';
import { NoRowsState } from './report-empty-states';
import { ReportFilterBar } from './report-filter-bar';
import { createReportItems, type ReportItem } from './report-items';
import { ReportRowView } from './report-rows';
import { ReportSummary } from './report-summary';
import type { RequestProps } from './report-toolbar';
import { useReportLocale } from './use-report-locale';

/** The list lays out every item that it is given, so a long report is handed to it as the user scrolls. */
const ROWS_PER_PAGE = 2000;

function SectionTitle({ section: { title, layout, columns, total } }: { section: ReportSection }): ReactNode {
  const styles = useStyles();
  const locale = useReportLocale();
  const shownTotal = layout === 'ranking' ? total : undefined;
  const amount = shownTotal && describeRow(locale, columns, shownTotal).value;
  const onPress = createTargetHandler(shownTotal?.target, title);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.sectionTitle}>
      <SplitLine end={typeof amount === 'number' && <Amount amount={amount} />}>
        <Text variant="section" role="heading">
          {title}
        </Text>
      </SplitLine>
    </Container>
  );
}

function GroupingControl({ request, onChange }: RequestProps): ReactNode {
  const { t } = useTranslation();
  const grouping = getGrouping(request);
  if (!grouping) return null;
  const options = (REPORT_OPTIONS[request.kind].groupings ?? []).map((value) => ({
    value,
    label: t(`reports.fields.${value === 'costCentre' && request.kind === 'profit' ? 'crop' : value}`),
  }));
  return (
    <SegmentedControl
      label={t('reports.groupBy')}
      options={options}
      value={grouping}
      onChange={(value) => onChange({ grouping: value })}
    />
  );
}

function renderItem({ item }: { item: ReportItem }): ReactElement {
  return item.type === 'header' ? <SectionTitle section={item.section} /> : <ReportRowView {...item} />;
}

type ReportListProps = RequestProps & {
  report: Report;
  /** True while `report` is that of the previous request. */
  isStale: boolean;
};

export function ReportList({ report, isStale, ...requestProps }: ReportListProps): ReactNode {
  const styles = useStyles();
  const [maxRowCount, setMaxRowCount] = useState(ROWS_PER_PAGE);
  const items = useMemo(() => createReportItems(report, maxRowCount), [report, maxRowCount]);
  const hasMoreRows = countReportRows(report) > maxRowCount;
  const hasRows = items.length > 0;
  return (
    <View aria-busy={isStale} style={[styles.list, isStale && styles.stale]}>
      <VirtualisedList
        data={items}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        onEndReached={() => hasMoreRows && setMaxRowCount(maxRowCount + ROWS_PER_PAGE)}
        ListHeaderComponent={
          <Column style={styles.header}>
            <ReportFilterBar {...requestProps} />
            {hasRows && report.warning && <Banner message={report.warning} />}
            {hasRows && <ReportSummary report={report} />}
            {hasRows && <GroupingControl {...requestProps} />}
          </Column>
        }
        ListEmptyComponent={<NoRowsState {...requestProps} />}
        ListFooterComponent={
          hasRows && !hasMoreRows && report.note ? (
            <Text variant="secondary" style={styles.note}>
              {report.note}
            </Text>
          ) : null
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flex: 1 },
  stale: { opacity: 0.6 },
  header: { paddingTop: spacing.xs },
  sectionTitle: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingRight: spacing.card,
  },
  note: { marginTop: spacing.lg },
}));
