import { getChartAxis } from './chart-axis';

test.each([
  [
    [1_40_000_00, 2_30_000_00],
    [0, 1_00_000_00, 2_00_000_00],
  ],
  [
    [-450_00, 900_00],
    [0, 500_00],
  ],
  [
    [-1_200_00, -300_00],
    [-1_000_00, -500_00, 0],
  ],
  [
    [0, 0],
    [0, 1_00],
  ],
])('chooses round ticks for the values %j', (values, expectedTicks) => {
  expect(getChartAxis(values, 1_00).ticks).toEqual(expectedTicks);
});

test('includes zero and every value in the domain', () => {
  expect(getChartAxis([300_00, 900_00], 1_00)).toMatchObject({ minimum: 0, maximum: 900_00 });
});
