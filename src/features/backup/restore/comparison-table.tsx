import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupDigits } from '@/core/common/decimal';
import { Card, Divider } from '@/ui/card';
import { useCurrency } from '@/ui/locale';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

import type { Comparison, RestoreKind } from './restore-commands';

const BACKUP_TABLES = ['transactions', 'attendance', 'payrollRuns', 'people', 'accounts'] as const;
const CONFIGURATION_TABLES = ['accounts', 'categories', 'people', 'zones', 'costCentres', 'assets'] as const;

type ComparisonTableProps = Comparison & { kind: RestoreKind };

/** Row counts of the document and, unless this is first run, of the phone. */
export function ComparisonTable({ kind, document, phone }: ComparisonTableProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { grouping } = useCurrency();
  const columns: { title: string; rowCounts: Record<string, number> }[] = [
    { title: t(`restore.${kind}.column`), rowCounts: document.rowCounts },
  ];
  if (phone) columns.push({ title: t('restore.phoneColumn'), rowCounts: phone.rowCounts });

  function renderRow(table: (typeof BACKUP_TABLES | typeof CONFIGURATION_TABLES)[number]): ReactNode {
    const label = t(`restore.tables.${table}`);
    const cells = columns.map(({ title, rowCounts }) => ({
      title,
      text: groupDigits(String(rowCounts[table]), grouping),
    }));
    const isDifferent = cells.some(({ text }) => text !== cells[0]?.text);
    const description = cells.map(({ title, text }) => `${title} ${text}`).join(', ');
    return (
      <Row
        key={table}
        accessible
        aria-label={`${label}: ${description}`}
        style={[styles.row, isDifferent && styles.different]}
      >
        <Text
          variant="label"
          weight={400}
          color={isDifferent ? 'warning' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </Text>
        {cells.map(({ title, text }) => (
          <Text
            key={title}
            variant="label"
            color={isDifferent ? 'warning' : 'text'}
            align="right"
            style={styles.cell}
          >
            {text}
          </Text>
        ))}
      </Row>
    );
  }

  return (
    <Card>
      <Row aria-hidden>
        <Text variant="secondaryStrong" style={styles.label}>
          {t('restore.recordsColumn')}
        </Text>
        {columns.map(({ title }) => (
          <Text key={title} variant="secondaryStrong" align="right" style={styles.cell}>
            {title}
          </Text>
        ))}
      </Row>
      <Divider />
      <View style={styles.rows}>
        {(kind === 'configuration' ? CONFIGURATION_TABLES : BACKUP_TABLES).map(renderRow)}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  rows: { gap: 2 },
  row: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 8,
  },
  different: { backgroundColor: colors.warningSurface },
  label: { flex: 4 },
  cell: { flex: 3 },
}));
