import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { useFormatter } from '@/ui/locale';
import { Column, EqualColumns } from '@/ui/stack';
import { Text } from '@/ui/text';

import { TransactionRow } from '../transaction-row';
import type { DuplicatePromptState } from './use-checked-form';

const MAX_LISTED_MATCH_COUNT = 10;

/** Takes the position of the keypad, so that the entry stays visible above its matches. */
export function DuplicatePrompt({
  matches,
  saveAnyway,
  cancel,
  isSaving,
}: DuplicatePromptState & { isSaving: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { height } = useWindowDimensions();
  return (
    <>
      <ScrollView style={{ maxHeight: height * 0.42 }}>
        <Column gap="sm" role="alert" aria-live="assertive">
          <Banner
            icon={Copy}
            title={t('transactions.editor.duplicate.title')}
            message={t('transactions.editor.duplicate.message', { count: matches.length })}
          />
          <ListCard>
            {matches.slice(0, MAX_LISTED_MATCH_COUNT).map((match) => (
              <TransactionRow key={match.id} transaction={match}>
                <Text variant="secondaryStrong">{formatDate(match.date)}</Text>
              </TransactionRow>
            ))}
          </ListCard>
        </Column>
      </ScrollView>
      {/* Cancel is where Save was, so that a second tap on Save cannot confirm the duplicate. */}
      <EqualColumns>
        <Button
          variant="secondary"
          label={t('transactions.editor.saveAnyway')}
          isLoading={isSaving}
          onPress={saveAnyway}
          style={{ flexGrow: 1 }}
        />
        <Button label={t('common.cancel')} onPress={cancel} />
      </EqualColumns>
    </>
  );
}
