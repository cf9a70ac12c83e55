import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type CalendarDate, getDateParts, getWeekStart } from '@/core/common/calendar-date';
import { type DateRange, listDates } from '@/core/common/date-range';
import { formatHours } from '@/core/labour/format-work';
import type { WorkerStatement } from '@/core/labour/worker-statement';
import { ATTENDANCE_STATUSES } from '@/db/tables/labour';
import { ATTENDANCE_TINTS } from '@/features/attendance/status-style';
import { getLabourHref } from '@/features/labour/labour-href';
import { useLatestEntryDate, useToday } from '@/services/today';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { useFormatter } from '@/ui/locale';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/theme';

const DAYS_PER_WEEK = 7;

type Mark = WorkerStatement['marks'][number];

/** Weeks start on Monday. */
export function AttendanceCalendar({ month, marks }: { month: DateRange; marks: Mark[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatter();

  const dates = listDates({ start: getWeekStart(month.start), end: month.end });
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <View key={`weekday-${date}`} aria-hidden style={styles.cell}>
            <Text variant="caption" align="center" maxFontSizeMultiplier={1}>
              {formatWeekday(date)}
            </Text>
          </View>
        ))}
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            {date >= month.start && (
              <CalendarDay date={date} mark={marks.find((mark) => mark.date === date)} />
            )}
          </View>
        ))}
      </View>
      <Row gap="xs" isWrapping justify="center">
        {ATTENDANCE_STATUSES.map((status) => (
          <Badge
            key={status}
            tint={ATTENDANCE_TINTS[status]}
            label={`${t(`attendance.statuses.${status}`)} ${marks.filter((mark) => mark.status === status).length}`}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Opens the attendance sheet of `date`. */
function CalendarDay({ date, mark }: { date: CalendarDate; mark: Mark | undefined }): ReactNode {
  const { t } = useTranslation();
  const latestDate = useLatestEntryDate();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const tint = mark && tints[ATTENDANCE_TINTS[mark.status]];
  const hours = mark?.overtimeMinutes ? formatHours(mark.overtimeMinutes) : null;
  const description = [
    mark ? t(`attendance.statuses.${mark.status}`) : t('workers.unmarked'),
    hours && `${t('attendance.overtime')} ${t('attendance.hours', { hours })}`,
  ];
  const textProps = {
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    style: { color: tint?.foreground ?? colors.textSecondary },
  };
  return (
    <Pressable
      role="button"
      aria-label={`${formatShortDate(date)}: ${description.filter(Boolean).join(', ')}`}
      disabled={date > latestDate}
      onPress={() => router.dismissTo(getLabourHref({ segment: 'attendance', date }))}
      style={({ pressed }) => [
        styles.day,
        { backgroundColor: tint?.background },
        date === today && styles.today,
        pressed && styles.pressed,
      ]}
    >
      <Text variant="secondaryStrong" weight={mark ? 700 : 400} {...textProps}>
        {getDateParts(date).day}
      </Text>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
        {mark ? t(`workers.statusLetters.${mark.status}`) : ' '}
        {hours && `+${hours}`}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, so that rounding cannot wrap the last column.
  cell: { width: '14.28%', padding: 1.5 },
  day: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary },
  pressed: { opacity: 0.6 },
}));
