import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countNewParties } from '@/core/import/commit-import';
import type { ImportPreview } from '@/core/import/preview-import';
import type { PreviewRow } from '@/core/import/preview-row';
import { ListCard } from '@/ui/card';
import { SwitchRow } from '@/ui/switch-row';

type MissingPartiesSwitchProps = {
  preview: ImportPreview;
  rowsToImport: PreviewRow[];
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled: boolean;
};

/** Renders nothing while the option is off and the file has no unknown party. */
export function MissingPartiesSwitch({
  preview,
  rowsToImport,
  ...switchProps
}: MissingPartiesSwitchProps): ReactNode {
  const { t } = useTranslation();
  const unknownCount = preview.unknownNames.filter(({ column }) => column === 'party').length;
  if (!preview.createsMissingParties && unknownCount === 0) return null;
  const subtitle = preview.createsMissingParties
    ? t('import.preview.newParties', { count: countNewParties(rowsToImport) })
    : t('import.preview.unknownParties', { count: unknownCount });
  return (
    <ListCard>
      <SwitchRow title={t('import.preview.createParties')} subtitle={subtitle} {...switchProps} />
    </ListCard>
  );
}
