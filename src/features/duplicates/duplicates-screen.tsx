import { router, useLocalSearchParams } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearDuplicateFlag,
  findReviewStep,
  type ReviewPosition,
  type ReviewStep,
} from '@/core/ledger/duplicate-review';
import { useCommand } from '@/features/common/use-command';
import { useCoreQuery } from '@/features/common/use-core-query';
import { useDebouncedValue } from '@/features/common/use-debounced-value';
import { getHistoryHref } from '@/features/history/history-href';
import { ImportFlagsBanner } from '@/features/import/import-flags-banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { goBack } from '@/ui/navigation';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';

import { DuplicatePairView } from './duplicate-pair-view';

const DOUBLE_TAP_INTERVAL_MILLISECONDS = 600;

type ReviewFooterProps = { step: ReviewStep; onMove: (position: ReviewPosition) => void };

function ReviewFooter({ step: { index, pairCount, suspect }, onMove }: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const clearFlagCommand = useCommand(clearDuplicateFlag, { successMessage: t('duplicates.cleared') });
  // The next pair appears under the same button, where the second tap of a double tap would clear it unseen.
  const isPairNew = useDebouncedValue(suspect.id, DOUBLE_TAP_INTERVAL_MILLISECONDS) !== suspect.id;
  return (
    <Row>
      {pairCount > 1 && (
        <IconButton
          icon={ChevronLeft}
          label={t('duplicates.previous')}
          isDisabled={index === 0}
          onPress={() => onMove({ index: index - 1 })}
        />
      )}
      <Button
        label={t('duplicates.notDuplicate')}
        isLoading={clearFlagCommand.isPending}
        isDisabled={isPairNew}
        onPress={() => clearFlagCommand.run(suspect.id)}
        style={{ flex: 1 }}
      />
      {pairCount > 1 && (
        <IconButton
          icon={ChevronRight}
          label={t('duplicates.next')}
          isDisabled={index === pairCount - 1}
          onPress={() => onMove({ index: index + 1 })}
        />
      )}
    </Row>
  );
}

function NoDuplicates(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CheckCheck}
      title={t('duplicates.empty.title')}
      message={t('duplicates.empty.message')}
      action={{ label: t('common.done'), onPress: goBack }}
    />
  );
}

export function DuplicatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [position, setPosition] = useState<ReviewPosition>({ index: 0, suspectId: id });
  const query = useCoreQuery(['duplicateReview', position], (context) => findReviewStep(context, position), {
    keepsPreviousData: true,
  });
  const step = query.data;
  const openHistory = (): void =>
    router.navigate(getHistoryHref({ duplicateFlag: 'suspected' }, t('duplicates.title')));
  return (
    <Screen
      title={t('duplicates.title')}
      headerRight={
        step && (
          <Text variant="secondary">
            {t('duplicates.position', { position: step.index + 1, total: step.pairCount })}
          </Text>
        )
      }
      footer={step && <ReviewFooter step={step} onMove={setPosition} />}
    >
      {step?.suspect.source === 'import' && step.suspect.sourceRef && (
        <ImportFlagsBanner batchId={step.suspect.sourceRef} />
      )}
      <QueryView query={query}>
        {(pair) => (pair ? <DuplicatePairView pair={pair} /> : <NoDuplicates />)}
      </QueryView>
      {step && <Button variant="text" label={t('duplicates.showInHistory')} onPress={openHistory} />}
    </Screen>
  );
}
