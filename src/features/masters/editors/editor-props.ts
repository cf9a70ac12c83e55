import { useTranslation } from 'react-i18next';

import type { MasterTable, MasterTables } from '@/db/tables/masters';
import { goBack } from '@/ui/navigation';

/** `record` is undefined for a new record. */
export type EditorProps<Table extends MasterTable> = {
  title: string;
  record: MasterTables[Table] | undefined;
  /** The name of `record`, or the one that a new record starts with. */
  initialName: string;
};

type SaveFeedback = { successMessage: (record: { name: string }) => string; onSuccess: () => void };

/** The options of `useCommandForm` that all master editors share. */
export function useSaveFeedback(): SaveFeedback {
  const { t } = useTranslation();
  return { successMessage: ({ name }) => t('masters.detail.saved', { name }), onSuccess: goBack };
}
