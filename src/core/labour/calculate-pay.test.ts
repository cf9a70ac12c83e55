import { UnsafeTotalError } from '@/core/common/money';

import { calculateAttendancePay, calculateOvertimeRate, calculatePieceworkPay } from './calculate-pay';

function createWork(dailyWage, counts, overtimeRate = 0) {
  const noWork = { presentDayCount: 0, halfDayCount: 0, overtimeMinutes: 0 };
  return { rate: { dailyWage, overtimeRate }, ...noWork, ...counts };
}

test('pays 4,580 for 10 days, 2 half days and 3 overtime hours at 400 and 60', () => {
  const work = createWork(400_00, { presentDayCount: 10, halfDayCount: 2, overtimeMinutes: 180 }, 60_00);

  expect(calculateAttendancePay([work])).toBe(4_580_00);
});

test('rounds three half days at 333.33 half up to 500.00', () => {
  expect(calculateAttendancePay([createWork(333_33, { halfDayCount: 3 })])).toBe(500_00);
});

test('rounds once across rates', () => {
  const workList = [createWork(333_33, { halfDayCount: 1 }), createWork(333_35, { halfDayCount: 1 })];

  expect(calculateAttendancePay(workList)).toBe(333_34);
});

test('rounds down below half a minor unit', () => {
  expect(calculateAttendancePay([createWork(400_00, { overtimeMinutes: 20 }, 100_00)])).toBe(33_33);
});

test('throws for pay that is not a safe integer', () => {
  const work = createWork(1e12, { presentDayCount: 10_000 });

  expect(() => calculateAttendancePay([work])).toThrow(UnsafeTotalError);
});

test.each([
  [400_00, 480, 200, 100_00],
  [333_33, 480, 200, 83_33],
  [450_00, 450, 150, 90_00],
])(
  'derives the overtime rate of wage %i for %i minutes at %i percent',
  (dailyWage, workingDayMinutes, overtimePercent, expectedRate) => {
    expect(calculateOvertimeRate(dailyWage, { workingDayMinutes, overtimePercent })).toBe(expectedRate);
  },
);

test('rounds piece work half up', () => {
  expect(calculatePieceworkPay(1_500, 3_33)).toBe(5_00);
});
