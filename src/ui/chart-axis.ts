const TARGET_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5];

export type ChartAxis = { minimum: number; maximum: number; ticks: number[] };

/** Returns a domain that includes zero and all `values`, with round ticks at least `minStep` apart. */
export function getChartAxis(values: number[], minStep: number): ChartAxis {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(minimum < 0 ? 0 : minStep, ...values);
  const roughStep = Math.max((maximum - minimum) / (TARGET_INTERVAL_COUNT + 1), minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= roughStep) ?? 10);

  const firstIndex = Math.ceil(minimum / step);
  const tickCount = Math.floor(maximum / step) - firstIndex + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
  return { minimum, maximum, ticks };
}
