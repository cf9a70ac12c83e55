import { Canvas } from '@shopify/react-native-skia';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarGroup, CartesianChart } from 'victory-native';

import type { Money } from '@/core/common/money';

import { getChartAxis } from './chart-axis';
import { useLocale } from './locale';
import { Row } from './stack';
import { Text } from './text';
import type { ColorRole } from './theme/colors';
import { createStyles } from './theme/create-styles';
import { useTheme } from './theme/theme';
import { Touchable } from './touchable';

const PLOT_HEIGHT = 132;
const TICK_LABEL_HEIGHT = 18;
const MAX_GROUP_LABEL_COUNT = 7;
/** Up to this many groups are each wider than `GROUP_LABEL_WIDTH`. */
const MAX_WIDE_GROUP_COUNT = 4;
const GROUP_LABEL_WIDTH = 56;

type BarSeries = { label: string; color: ColorRole; total?: Money };
/** `amounts` has one entry for each series. */
type BarChartGroup = { label: string; amounts: Money[] };

type BarChartProps = {
  series: BarSeries[];
  groups: BarChartGroup[];
  onPressGroup?: (groupIndex: number) => void;
};

/** Labels are native text around the canvas, so that they render Devanagari and reach screen readers. */
export function BarChart({ series, groups, onPressGroup }: BarChartProps): ReactNode {
  const styles = useStyles();
  const { currency, formatter } = useLocale();
  const allAmounts = groups.flatMap((group) => group.amounts);
  const { minimum, maximum, ticks } = getChartAxis(allAmounts, 10 ** currency.decimals);
  const getTop = (tick: number): number => ((maximum - tick) / (maximum - minimum)) * PLOT_HEIGHT;
  const labelInterval = Math.ceil(groups.length / MAX_GROUP_LABEL_COUNT);
  const GroupArea = onPressGroup ? Touchable : View;

  function describeGroup({ label, amounts }: BarChartGroup): string {
    const values = series.map(
      (entry, index) => `${entry.label} ${formatter.formatMoney(amounts[index] ?? 0)}`,
    );
    return `${label}: ${values.join(', ')}`;
  }

  return (
    <View style={styles.chart}>
      <Legend series={series} />
      <View style={styles.body}>
        <View aria-hidden>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.tickLabel, { top: getTop(tick) - TICK_LABEL_HEIGHT / 2 }]}>
              <Text variant="caption" allowFontScaling={false}>
                {formatter.formatCompactAmount(tick)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.gridLine, { top: getTop(tick) }]} />
          ))}
          <Bars series={series} groups={groups} domain={[minimum, maximum]} />
          <View style={styles.groups}>
            {groups.map((group, index) => (
              <GroupArea
                key={index}
                accessible
                aria-label={describeGroup(group)}
                onPress={onPressGroup && (() => onPressGroup(index))}
                style={styles.group}
              >
                {index % labelInterval === 0 && (
                  <Text
                    variant="caption"
                    align="center"
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={groups.length > MAX_WIDE_GROUP_COUNT ? styles.groupLabel : styles.wideGroupLabel}
                  >
                    {group.label}
                  </Text>
                )}
              </GroupArea>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

/**
 * The chart is headless, in a canvas of its own. Otherwise it would subscribe to every context above it and
 * draw itself again on each navigation, also while it is covered.
 */
function Bars({ series, groups, domain }: BarChartProps & { domain: [number, number] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const yKeys = series.map((_, index) => `series${index}`);
  const data: Record<string, number>[] = groups.map(({ amounts }, groupIndex) => ({
    groupIndex,
    ...Object.fromEntries(yKeys.map((key, index) => [key, amounts[index] ?? 0])),
  }));
  const cornerRadius = groups.length > MAX_GROUP_LABEL_COUNT ? 3 : 5;
  const size = { width, height: PLOT_HEIGHT };
  return (
    <View
      aria-hidden
      style={{ height: PLOT_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Canvas style={size}>
          <CartesianChart
            headless
            explicitSize={size}
            data={data}
            xKey="groupIndex"
            yKeys={yKeys}
            domain={{ x: [-0.5, groups.length - 0.5], y: domain }}
            xAxis={{ lineWidth: 0, tickCount: 0, labelOffset: 0 }}
            yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
            frame={{ lineWidth: 0 }}
          >
            {({ points, chartBounds }) => (
              <BarGroup
                chartBounds={chartBounds}
                betweenGroupPadding={groups.length > 2 ? 0.32 : 0.7}
                withinGroupPadding={0.08}
                roundedCorners={{ topLeft: cornerRadius, topRight: cornerRadius }}
              >
                {series.map(({ color }, index) => (
                  <BarGroup.Bar key={index} points={points[`series${index}`] ?? []} color={colors[color]} />
                ))}
              </BarGroup>
            )}
          </CartesianChart>
        </Canvas>
      )}
    </View>
  );
}

function Legend({ series }: { series: BarSeries[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { currency, formatter } = useLocale();
  return (
    <Row isWrapping style={styles.legend}>
      {series.map(({ label, color, total }) => (
        <Row key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="secondary">
            {total === undefined
              ? label
              : `${label} ${currency.symbol}${formatter.formatCompactAmount(total)}`}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.lg },
  legend: { columnGap: spacing.lg, rowGap: 0 },
  legendEntry: { gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  body: { flexDirection: 'row', gap: spacing.sm },
  // The negative margin stacks the labels at the top while the widest still sets the column width.
  tickLabel: { height: TICK_LABEL_HEIGHT, marginBottom: -TICK_LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, height: PLOT_HEIGHT + 24 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  groups: { position: 'absolute', inset: 0, flexDirection: 'row' },
  group: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  wideGroupLabel: { maxWidth: '100%' },
  groupLabel: { width: GROUP_LABEL_WIDTH, maxWidth: GROUP_LABEL_WIDTH },
}));
