import { getRecentRange } from '../../src/helpers/date.helper';
import { isRangeTooLong, setRangeBound, trimFutureDays } from '../../src/rules/reportRange.rule';
import { createTestContext, TODAY } from '../support/diary.support';
import { generateReport, WEEK } from './report.support';

test('the last 30 days include today', () => {
  expect(getRecentRange(TODAY, 30)).toEqual({ start: '2026-12-09', end: TODAY });
});

test('a running week ends today', () => {
  expect(trimFutureDays(WEEK, '2027-01-03')).toEqual({ start: '2027-01-01', end: '2027-01-03' });
});

test.each(['2026-12-31', '2027-01-08'])('a week that does not contain %s stays whole', today => {
  expect(trimFutureDays(WEEK, today)).toEqual(WEEK);
});

test('changing one bound keeps the other', () => {
  expect(setRangeBound(WEEK, 'start', '2026-12-01')).toEqual({ ...WEEK, start: '2026-12-01' });
});

test.each([
  ['start', '2027-02-01'],
  ['end', '2026-12-01'],
])('moving %s past the other bound gives a range of one day', (bound, date) => {
  expect(setRangeBound(WEEK, bound, date)).toEqual({ start: date, end: date });
});

test('a whole leap year is within the limit', () => {
  expect(isRangeTooLong({ start: '2024-01-01', end: '2024-12-31' })).toBe(false);
});

test('the service refuses 367 days', async () => {
  const range = { start: '2024-01-01', end: '2025-01-01' };

  await expect(generateReport(createTestContext(), { range })).rejects.toThrow('exceeds 366 days');
});
