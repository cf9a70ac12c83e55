import Ban from 'lucide-react-native/icons/ban';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/core/common/audit';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { useFormatter } from '@/ui/locale';
import { RowFrame } from '@/ui/row-frame';
import { SectionHeader } from '@/ui/section-header';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';

import { describeAuditChanges } from './describe-audit-changes';

const ACTION_STYLES = {
  create: { icon: Plus, tint: 'green' },
  import: { icon: FileDown, tint: 'green' },
  update: { icon: Pencil, tint: 'blue' },
  void: { icon: Ban, tint: 'rose' },
  delete: { icon: Ban, tint: 'rose' },
  restore: { icon: RotateCcw, tint: 'teal' },
} as const;

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lines = describeAuditChanges(t, formatter, entry);
  return (
    <RowFrame>
      <Row gap="md" style={{ flex: 1, alignItems: 'flex-start' }}>
        <IconBadge {...ACTION_STYLES[entry.action]} size={28} />
        <Column gap="xs" style={{ flex: 1, paddingTop: 4 }}>
          <Row isWrapping justify="space-between">
            <Text variant="label">{t(`transactions.detail.auditActions.${entry.action}`)}</Text>
            <Text variant="caption">{formatter.formatTimestamp(entry.at)}</Text>
          </Row>
          {lines.map(({ label, oldValue, newValue }) => (
            <Text key={label} variant="secondary">
              {oldValue === null ? `${label}: ` : `${label}: ${oldValue} → `}
              <Text variant="secondaryStrong">{newValue}</Text>
            </Text>
          ))}
        </Column>
      </Row>
    </RowFrame>
  );
}

export function AuditTrail({ entries }: { entries: AuditEntry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('transactions.detail.auditTitle')} />
      <ListCard>
        {entries.map((entry) => (
          <AuditRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
