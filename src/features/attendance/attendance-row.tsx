import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { SheetWorker } from '@/core/labour/attendance-day';
import { applyStatus, isMarkedInOtherZone } from '@/core/labour/attendance-sheet';
import { formatHours } from '@/core/labour/format-work';
import type { AttendanceStatus } from '@/db/tables/labour';
import { getWorkerHref } from '@/features/labour/labour-href';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Avatar } from '@/ui/icon-badge';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';

import { describeMark } from './describe-mark';
import type { SheetScope } from './sheet-scope';
import { StatusButtons } from './status-buttons';
import { useWorkerMark } from './use-worker-mark';

type AttendanceRowProps = {
  worker: SheetWorker;
  scope: SheetScope;
  onOpenMark: (worker: SheetWorker) => void;
};

type WorkerButtonProps = { personId: string; name: string; details: string; hasWage: boolean };

const WorkerButton = memo(function WorkerButton({
  personId,
  name,
  details,
  hasWage,
}: WorkerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name}
      onPress={() => router.navigate(getWorkerHref(personId))}
      style={styles.identity}
    >
      <Avatar name={name} />
      <View style={styles.fill}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color={hasWage ? 'textSecondary' : 'warning'}>
          {details}
        </Text>
      </View>
    </Touchable>
  );
});

/** Its larger parts are memoised, because a change of date renders every row. */
export const AttendanceRow = memo(function AttendanceRow(props: AttendanceRowProps): ReactNode {
  const { worker, scope, onOpenMark } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [mark, setMark] = useWorkerMark(worker, scope);
  const { label: name, rate } = worker;
  const { zoneId, isReadOnly } = scope;
  const isInOtherZone = isMarkedInOtherZone(mark, zoneId);
  const zoneName = zoneId === null && scope.getZoneName(mark.zoneId);
  const wageKey = zoneName ? 'wages.amount' : 'wages.perDay';
  const wageText = rate ? t(wageKey, { amount: rate.dailyWage }) : t('wages.none');
  const hoursText =
    mark.overtimeMinutes > 0 && t('attendance.hours', { hours: formatHours(mark.overtimeMinutes) });
  const selectStatus = useLatestCallback((status: AttendanceStatus) =>
    status === mark.status ? onOpenMark(worker) : setMark(applyStatus(mark, status, zoneId)),
  );
  return (
    <Card style={styles.card}>
      <Row>
        <WorkerButton
          personId={worker.personId}
          name={name}
          details={[wageText, zoneName].filter(Boolean).join(' · ')}
          hasWage={rate !== null}
        />
        {isReadOnly && hoursText && <Badge tint="green" label={`+${hoursText}`} />}
        {!isReadOnly && !isInOtherZone && (
          <Chip
            icon={Clock}
            variant={hoursText ? 'tinted' : 'outlined'}
            label={hoursText || t('attendance.overtime')}
            accessibilityLabel={`${name}: ${t('attendance.overtime')} ${hoursText || ''}`.trim()}
            onPress={() => onOpenMark(worker)}
          />
        )}
      </Row>
      {isInOtherZone ? (
        <Row style={styles.otherZone}>
          <Text variant="secondaryStrong" style={styles.fill}>
            {describeMark(t, mark, scope)}
          </Text>
          {!isReadOnly && (
            <Button
              variant="text"
              label={t('attendance.moveHere')}
              accessibilityLabel={`${name}: ${t('attendance.moveHere')}`}
              onPress={() => setMark({ ...mark, zoneId })}
            />
          )}
        </Row>
      ) : (
        <StatusButtons workerName={name} value={mark.status} isReadOnly={isReadOnly} onPress={selectStatus} />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.xs, marginBottom: spacing.sm },
  identity: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  otherZone: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md,
    borderRadius: radius.icon,
    backgroundColor: colors.background,
  },
}));
