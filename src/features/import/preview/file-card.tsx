import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';

type FileCardProps = {
  fileName: string;
  subtitle?: string;
  /** Absent while the file cannot be changed. */
  onChange?: () => void;
};

export function FileCard({ fileName, subtitle, onChange }: FileCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={FileSpreadsheet} tint="green" />}
        title={fileName}
        subtitle={subtitle}
        actionLabel={onChange && t('common.change')}
        accessibilityHint={onChange && t('import.preview.changeFile')}
        onPress={onChange}
      />
    </ListCard>
  );
}
