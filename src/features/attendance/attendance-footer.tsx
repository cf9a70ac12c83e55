import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetWorker } from '@/core/labour/attendance-day';
import { listSheetWorkers, summariseSheet } from '@/core/labour/attendance-sheet';
import { saveAttendanceDraft } from '@/core/labour/save-attendance';
import { useCommand } from '@/features/common/use-command';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Skeleton } from '@/ui/skeleton';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { useToast } from '@/ui/toast';

import { useDraftSelector, useDraftStore } from './draft-store';
import type { SheetScope } from './sheet-scope';

/** The count is that of the zone on screen, and Save stores the unsaved marks of every zone. */
export function AttendanceFooter({
  workers,
  scope,
}: {
  workers: SheetWorker[];
  scope: SheetScope;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showToast } = useToast();
  const store = useDraftStore();
  const marks = useDraftSelector((draft) => draft.marks);
  const { date, zoneId, isReadOnly } = scope;
  const summary = summariseSheet(listSheetWorkers(workers, marks, zoneId), marks, zoneId);
  const { workerCount, markedCount, earnedAmount } = summary;
  const { run, isPending } = useCommand(saveAttendanceDraft, {
    successMessage: t('attendance.saved', { date }),
  });

  async function saveMarks(): Promise<void> {
    if (marks.size === 0) return showToast({ tone: 'error', message: t('attendance.nothingToSave') });
    const result = await run({
      date,
      entries: [...marks].map(([personId, mark]) => ({ personId, ...mark })),
    });
    if (result?.ok) store.removeMarks(marks);
  }

  function renderAction(): ReactNode {
    // The date was finalised after these marks were made.
    if (isReadOnly && marks.size > 0) {
      const label = t('attendance.discardUnsaved');
      return <Button variant="danger" label={label} onPress={() => store.removeMarks(marks)} />;
    }
    if (isReadOnly) return null;
    if (marks.size === 0 && markedCount > 0) {
      return (
        <Row gap="xs">
          <Icon icon={Check} color="income" />
          <Text variant="bodyStrong" color="income">
            {t('common.saved')}
          </Text>
        </Row>
      );
    }
    return <Button label={t('attendance.save')} isLoading={isPending} onPress={saveMarks} />;
  }

  const details = [
    markedCount < workerCount && t('attendance.unmarked', { count: workerCount - markedCount }),
    markedCount > 0 && t('attendance.earned', { amount: earnedAmount }),
  ];
  return (
    <Row gap="md" style={styles.footer}>
      <View style={styles.summary} aria-live="polite">
        <Text variant="bodyStrong">{t('attendance.markedCount', { markedCount, workerCount })}</Text>
        <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      {renderAction()}
    </Row>
  );
}

export function FooterSkeleton(): ReactNode {
  return (
    <Row style={useStyles().footer}>
      <Skeleton height={16} width="45%" />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  footer: { minHeight: 52 },
  summary: { flex: 1 },
}));
