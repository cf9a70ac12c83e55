import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileFormat, FormatQuestion } from '@/core/import/table/file-format';
import { Banner } from '@/ui/banner';
import { ListCard } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';

import { describeFormatOption } from '../describe-row';

type FormatQuestionViewProps = { question: FormatQuestion; onAnswer: (answer: Partial<FileFormat>) => void };

export function FormatQuestionView({
  question: { kind, options },
  onAnswer,
}: FormatQuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <SectionHeader title={t(`import.question.${kind}.title`)} />
      <Text color="textSecondary">{t(`import.question.${kind}.message`)}</Text>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.answer}
            title={t(`import.question.answers.${option.answer}`)}
            subtitle={describeFormatOption(t, formatter, kind, option)}
            hasChevron
            onPress={() => onAnswer({ [kind]: option.answer })}
          />
        ))}
      </ListCard>
    </>
  );
}

type FormatAnswersProps = { answers: Partial<FileFormat>; onReset: () => void };

/** Shows the answers that the preview depends on, if any, so that a wrong one can be changed. */
export function FormatAnswers({ answers, onReset }: FormatAnswersProps): ReactNode {
  const { t } = useTranslation();
  const labels = Object.values(answers).map((answer) => t(`import.question.answers.${answer}`));
  if (labels.length === 0) return null;
  return (
    <Banner
      tone="info"
      message={t('import.question.answered', { answers: labels.join(' · ') })}
      action={{ label: t('common.change'), onPress: onReset }}
    />
  );
}
