import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatValue } from '@/core/reports/render/format-value';
import { Amount } from '@/ui/amount';
import { Card, ListCard } from '@/ui/card';
import { KeyValueRow } from '@/ui/key-value-row';
import { RankedRow } from '@/ui/ranked-row';
import { RowFrame } from '@/ui/row-frame';
import { SplitLine } from '@/ui/split-line';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';

import { describeRow, type RowDescription } from './describe-row';
import { MarkCalendar } from './mark-calendar';
import { createTargetHandler } from './open-target';
import type { RowItem } from './report-items';
import { FigureTiles } from './report-summary';
import { getRowTint, RowBadge } from './row-badge';
import { useReportLocale } from './use-report-locale';

const MAX_CAPTION_LINE_COUNT = 4;

type RowProps = RowItem & RowDescription & { onPress?: () => void };

type RowLinesProps = Omit<RowDescription, 'figures'> & { isTotal?: boolean };

/** The title and the value, above the caption and the balance. With no value, the balance is on the first line. */
function RowLines({ title, caption, value, isSigned, balance, isTotal }: RowLinesProps): ReactNode {
  const styles = useStyles();
  const mainValue = value ?? balance;
  const hasSecondAmount = value !== undefined && balance !== undefined;
  const end =
    typeof mainValue === 'number' ? (
      <Amount amount={mainValue} isSigned={isSigned && value !== undefined} />
    ) : (
      <Text variant="bodyStrong">{mainValue}</Text>
    );
  return (
    <View style={styles.fill}>
      <SplitLine end={end}>
        <Text variant="bodyStrong" weight={isTotal ? 700 : undefined}>
          {title}
        </Text>
      </SplitLine>
      {(caption !== '' || hasSecondAmount) && (
        <SplitLine end={hasSecondAmount && <Amount amount={balance} size="small" color="textSecondary" />}>
          <Text variant="secondary" numberOfLines={MAX_CAPTION_LINE_COUNT}>
            {caption}
          </Text>
        </SplitLine>
      )}
    </View>
  );
}

function RankingRow({
  section,
  row,
  position,
  fraction,
  title,
  caption,
  value,
  figures,
  onPress,
}: RowProps): ReactNode {
  const styles = useStyles();
  const amount = Number(value);
  return (
    <ListCard position={position}>
      <RankedRow
        leading={<RowBadge section={section} row={row} title={title} />}
        title={title}
        amount={amount}
        fraction={fraction}
        tint={amount < 0 ? 'clay' : getRowTint(section, row)}
        caption={caption || undefined}
        onPress={onPress}
      />
      {figures.length > 0 && (
        <View style={styles.belowRow}>
          <FigureTiles figures={figures} rowTitle={title} />
        </View>
      )}
    </ListCard>
  );
}

function NestedRow({ position, title, value, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <RowFrame position={position} onPress={onPress}>
      <View style={styles.nested}>
        <SplitLine end={<Amount amount={Number(value)} size="small" color="textSecondary" />}>
          <Text variant="label" weight={400} color="textSecondary">
            {title}
          </Text>
        </SplitLine>
      </View>
    </RowFrame>
  );
}

function EntryRow(props: RowProps): ReactNode {
  const styles = useStyles();
  const { section, row, position, title, onPress } = props;
  const markColumns = section.columns.filter(({ role }) => role === 'mark');
  return (
    <ListCard position={position}>
      <RowFrame onPress={onPress}>
        <RowBadge section={section} row={row} title={title} />
        <RowLines {...props} />
      </RowFrame>
      {markColumns.length > 0 && (
        <View style={styles.belowRow}>
          <MarkCalendar columns={markColumns} cells={row.cells} />
        </View>
      )}
    </ListCard>
  );
}

/** A section with a running balance ends with that balance instead of the sum of its rows. */
function TotalRow(props: RowProps): ReactNode {
  const { position, value, balance, onPress } = props;
  return (
    <RowFrame position={position} onPress={onPress}>
      <RowLines {...props} value={balance === undefined ? value : undefined} isTotal />
    </RowFrame>
  );
}

function SlipCard({ section, row, title }: RowProps): ReactNode {
  const styles = useStyles();
  const locale = useReportLocale();
  return (
    <Card style={styles.slip}>
      <Row gap="md">
        <RowBadge section={section} row={row} title={title} />
        <Text variant="bodyStrong" style={styles.fill}>
          {title}
        </Text>
      </Row>
      {section.columns.map(({ key, label, type, role }) => {
        const text = formatValue(locale, type, row.cells[key]);
        if (text === '' || role === 'title') return null;
        const value = role === 'value' ? <Amount amount={Number(row.cells[key])} size="tile" /> : text;
        return <KeyValueRow key={key} label={label} value={value} />;
      })}
    </Card>
  );
}

const ROW_COMPONENTS = {
  ranking: RankingRow,
  nested: NestedRow,
  list: EntryRow,
  total: TotalRow,
  slips: SlipCard,
};

export function ReportRowView(item: RowItem): ReactNode {
  const { type, section, row } = item;
  const description = describeRow(useReportLocale(), section.columns, row);
  const Component = ROW_COMPONENTS[type];
  const onPress = createTargetHandler(row.target, type === 'total' ? section.title : description.title);
  return <Component {...item} {...description} onPress={onPress} />;
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  belowRow: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  // Aligns with the title of the parent row, after its badge.
  nested: { flex: 1, marginLeft: 52 },
  slip: { gap: spacing.sm, marginBottom: spacing.md },
}));
