import { createAdjustment, YEAR_2026 } from '../../../test/schoolYear';
import { markDeleted } from '../records/records';
import { buildStatement } from './statement';

const REPORT = { range: YEAR_2026, balanceToDateMinutes: 18 * 60 + 30 };
const PAYOUT = createAdjustment('2026-12-15', -10 * 60);

it('adds +62:00, +18:30 and −10:00 up to +70:30', () => {
  const adjustments = [PAYOUT, createAdjustment('2026-07-31', 50 * 60)];

  expect(buildStatement({ report: REPORT, earlierBalanceMinutes: 12 * 60, adjustments })).toEqual({
    broughtForwardMinutes: 62 * 60,
    periodMinutes: 18 * 60 + 30,
    adjustments: [PAYOUT],
    overallMinutes: 70 * 60 + 30,
  });
});

it('lists the adjustments of the first and the last date, oldest first', () => {
  const adjustments = [createAdjustment('2027-07-31', 1), createAdjustment('2026-08-01', 2)];

  const statement = buildStatement({ report: REPORT, earlierBalanceMinutes: 0, adjustments });

  expect(statement.adjustments.map(({ date }) => date)).toEqual(['2026-08-01', '2027-07-31']);
});

it('omits later and deleted adjustments', () => {
  const adjustments = [createAdjustment('2027-08-01', 60), markDeleted(PAYOUT)];

  const statement = buildStatement({ report: REPORT, earlierBalanceMinutes: 0, adjustments });

  expect(statement.overallMinutes).toBe(18 * 60 + 30);
});
