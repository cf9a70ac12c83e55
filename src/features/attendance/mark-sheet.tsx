import Eraser from 'lucide-react-native/icons/eraser';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetWorker } from '@/core/labour/attendance-day';
import { applyOvertime, applyStatus } from '@/core/labour/attendance-sheet';
import { calculateAttendancePay, MINUTES_PER_HOUR } from '@/core/labour/calculate-pay';
import { formatHours } from '@/core/labour/format-work';
import { isWorkedStatus, MAX_OVERTIME_MINUTES } from '@/core/labour/save-attendance';
import { MasterField } from '@/features/masters/pickers/master-picker';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/choice-chips';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';

import { describeMark } from './describe-mark';
import type { SheetScope } from './sheet-scope';
import { useWorkerMark } from './use-worker-mark';

const OVERTIME_STEP_MINUTES = 15;
const PRESET_HOURS = [0, 1, 2, 3, 4];

type MarkSheetProps = { worker: SheetWorker; scope: SheetScope; onClose: () => void };

/** The overtime and zone of one mark. Each change goes straight into the draft. */
export function MarkSheet({ worker, scope, onClose }: MarkSheetProps): ReactNode {
  const { t } = useTranslation();
  const [mark, setMark] = useWorkerMark(worker, scope);
  const { overtimeMinutes } = mark;
  const { rate } = worker;
  const setOvertime = (minutes: number): void => setMark(applyOvertime(mark, minutes, scope.zoneId));
  const amount = calculateAttendancePay([{ rate, presentDayCount: 0, halfDayCount: 0, overtimeMinutes }]);
  return (
    <Sheet
      title={worker.label}
      subtitle={describeMark(t, mark, scope)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChoiceChips
        label={t('attendance.overtime')}
        hint={isWorkedStatus(mark.status) ? undefined : t('attendance.overtimeMarksPresent')}
        options={PRESET_HOURS.map((hours) => ({
          value: hours * MINUTES_PER_HOUR,
          label: hours === 0 ? t('common.none') : t('attendance.hours', { hours }),
        }))}
        value={overtimeMinutes}
        onChange={(minutes) => {
          setOvertime(minutes);
          onClose();
        }}
      />
      <Card>
        <Row>
          <IconButton
            icon={Minus}
            label={t('attendance.lessOvertime')}
            isDisabled={overtimeMinutes === 0}
            onPress={() => setOvertime(Math.max(overtimeMinutes - OVERTIME_STEP_MINUTES, 0))}
          />
          <View style={{ flex: 1 }} aria-live="polite">
            <Text variant="title" align="center">
              {t('attendance.hours', { hours: formatHours(overtimeMinutes) })}
            </Text>
            {rate && (
              <Text variant="secondary" align="center">
                {t('attendance.overtimePay', { amount, rate: rate.overtimeRate })}
              </Text>
            )}
          </View>
          <IconButton
            icon={Plus}
            label={t('attendance.moreOvertime')}
            isDisabled={overtimeMinutes === MAX_OVERTIME_MINUTES}
            onPress={() =>
              setOvertime(Math.min(overtimeMinutes + OVERTIME_STEP_MINUTES, MAX_OVERTIME_MINUTES))
            }
          />
        </Row>
      </Card>
      {mark.status && (
        <>
          <MasterField
            table="zones"
            label={t('attendance.zoneOfDay')}
            isOptional
            noneLabel={t('attendance.noZone')}
            value={mark.zoneId}
            onChange={(zoneId) => setMark({ ...mark, zoneId })}
          />
          <Button
            variant="danger"
            icon={Eraser}
            label={t('attendance.removeMark')}
            onPress={() => {
              setMark(applyStatus(mark, null, scope.zoneId));
              onClose();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
