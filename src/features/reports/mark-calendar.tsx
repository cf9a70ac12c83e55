import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportCells, ReportColumn } from '@/core/reports/report';
import type { AttendanceStatus } from '@/db/tables/labour';
import { ATTENDANCE_TINTS } from '@/features/attendance/status-style';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { useTheme } from '@/ui/theme/theme';

import { useReportLocale } from './use-report-locale';

const STATUS_FIELDS = {
  present: 'presentDays',
  half: 'halfDays',
  absent: 'absentDays',
  leave: 'leaveDays',
} as const;

/** One worker's line of a muster roll, wrapped into weeks. */
export function MarkCalendar({ columns, cells }: { columns: ReportColumn[]; cells: ReportCells }): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { translate } = useReportLocale();
  const days = columns.map(({ key, label }) => ({
    key,
    label,
    status: cells[key] as AttendanceStatus | undefined,
  }));
  const description = days
    .flatMap(({ label, status }) =>
      status ? `${label} ${translate(`fields.${STATUS_FIELDS[status]}`)}` : [],
    )
    .join(', ');
  return (
    <View accessible aria-label={description} style={styles.calendar}>
      {days.map(({ key, label, status }) => {
        const { foreground, background } = status
          ? tints[ATTENDANCE_TINTS[status]]
          : { foreground: colors.textSecondary, background: colors.background };
        return (
          <View key={key} style={[styles.day, { backgroundColor: background }]}>
            <Text variant="caption" allowFontScaling={false} style={{ color: foreground }}>
              {label}
            </Text>
            {status && (
              <Text variant="badge" weight={700} allowFontScaling={false} style={{ color: foreground }}>
                {translate(`marks.${status}`)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  calendar: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: '14.28%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.badge,
  },
}));
