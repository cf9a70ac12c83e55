import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatFigure } from '@/core/reports/render/format-value';
import type { Report, ReportChart, ReportFigure } from '@/core/reports/report';
import { Amount } from '@/ui/amount';
import { BarChart } from '@/ui/bar-chart';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';

import { createTargetHandler } from './open-target';
import { useReportLocale } from './use-report-locale';

const FIGURE_SIZES = {
  headline: { amount: 'large', text: 'title', label: 'secondary' },
  tile: { amount: 'row', text: 'bodyStrong', label: 'caption' },
  smallTile: { amount: 'small', text: 'secondaryStrong', label: 'caption' },
} as const;

type FigureViewProps = {
  figure: ReportFigure;
  size: keyof typeof FIGURE_SIZES;
  /** The name of the row that the figure belongs to. */
  rowTitle?: string;
};

function FigureView({ figure, size, rowTitle }: FigureViewProps): ReactNode {
  const styles = useStyles();
  const text = formatFigure(useReportLocale(), figure);
  const title = rowTitle ? `${rowTitle} · ${figure.label}` : figure.label;
  const onPress = createTargetHandler(figure.target, title);
  const Container = onPress ? Touchable : View;
  const variants = FIGURE_SIZES[size];
  return (
    <Container
      accessible
      aria-label={`${title} ${text}`}
      onPress={onPress}
      style={size !== 'headline' && [styles.tileFrame, styles[size]]}
    >
      <Text variant={variants.label}>{figure.label}</Text>
      {figure.type === 'money' ? (
        <Amount amount={figure.value} size={variants.amount} isSigned={figure.isSigned} />
      ) : (
        <Text variant={variants.text}>{text}</Text>
      )}
    </Container>
  );
}

/** Tiles that share a line while they fit. */
export function FigureTiles({
  figures,
  rowTitle,
}: {
  figures: ReportFigure[];
  rowTitle?: string;
}): ReactNode {
  const styles = useStyles();
  const size = figures.length > 2 ? 'smallTile' : 'tile';
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <FigureView key={figure.label} figure={figure} size={size} rowTitle={rowTitle} />
      ))}
    </View>
  );
}

function ChartView({ chart: { series, groups } }: { chart: ReportChart }): ReactNode {
  return (
    <BarChart
      series={series.map((entry, index) => ({
        ...entry,
        color: index === 0 ? 'chartIncome' : 'chartExpense',
      }))}
      groups={groups}
      onPressGroup={(index) => createTargetHandler(groups[index]?.target, '')?.()}
    />
  );
}

export function ReportSummary({ report: { headline, figures, chart } }: { report: Report }): ReactNode {
  return (
    <Card>
      <FigureView figure={headline} size="headline" />
      {figures.length > 0 && <FigureTiles figures={figures} />}
      {chart && <ChartView chart={chart} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The minimum widths keep the tiles of a line even. A tile with wider content grows or wraps.
  tile: { minWidth: '48%' },
  smallTile: { minWidth: '27%' },
  tileFrame: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.icon,
    backgroundColor: colors.background,
  },
}));
