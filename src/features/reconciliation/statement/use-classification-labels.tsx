import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementRow } from '@/core/import/statement/preview-statement';
import { getMasterLabel, useMasters } from '@/features/masters/master-queries';
import { CategoryBadge } from '@/ui/category-badge';
import { IconBadge } from '@/ui/icon-badge';

export type ClassificationLabel = { leading: ReactNode; title: string; subtitle?: string };

/** Returns a function that describes what a row would be added as. The masters are loaded once for all rows. */
export function useClassificationLabels(): (row: StatementRow) => ClassificationLabel {
  const { t } = useTranslation();
  const accounts = useMasters('accounts').data;
  const categories = useMasters('categories').data;
  const people = useMasters('people').data;

  return ({ netAmount, classification: { categoryId, personId, transferAccountId } }) => {
    if (transferAccountId) {
      const account = accounts?.find(({ id }) => id === transferAccountId)?.name ?? '';
      const title = t(netAmount < 0 ? 'statement.preview.transferTo' : 'statement.preview.transferFrom', {
        account,
      });
      return { leading: <IconBadge icon={ArrowLeftRight} />, title };
    }
    const category = categories?.find(({ id }) => id === categoryId);
    const person = people?.find(({ id }) => id === personId);
    return {
      leading: <CategoryBadge icon={category?.icon ?? null} colour={category?.colour ?? null} />,
      title: category?.name ?? '',
      subtitle: person && getMasterLabel(person),
    };
  };
}
