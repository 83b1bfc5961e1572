import {
  createDateFormatter,
  formatRelativeDate,
  getToday,
  getYear,
  isCalendarDate,
  toCalendarDate,
  toLocalNoon,
} from '../../src/domain/dates';

afterEach(() => jest.useRealTimers());

test.each(['2024-02-29', '2026-12-31'])('%s is a calendar date', text => {
  expect(isCalendarDate(text)).toBe(true);
});

test.each([
  '2026-02-31',
  '2026-13-01',
  '2026-3-5',
  '05/03/2026',
  '2026-03-05T10:00',
  '',
])('"%s" is not a calendar date', text => {
  expect(isCalendarDate(text)).toBe(false);
});

test('a date survives the round trip through the picker’s local noon', () => {
  expect(toCalendarDate(toLocalNoon('2026-03-29'))).toBe('2026-03-29');
});

test('the last and first days of a year fall in different years', () => {
  expect(['2025-12-31', '2026-01-01'].map(getYear)).toEqual([2025, 2026]);
});

test('today changes at local midnight', () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 5, 23, 59) });
  const beforeMidnight = getToday();

  jest.advanceTimersByTime(60_000);

  expect([beforeMidnight, getToday()]).toEqual(['2026-03-05', '2026-03-06']);
});

test('formats the stored day of the month', () => {
  expect(createDateFormatter({ day: 'numeric' })('2026-03-05')).toBe('5');
});

describe('formatRelativeDate', () => {
  const TODAY = '2026-03-05';

  test.each([
    ['2026-03-05', 'Today'],
    ['2026-03-04', 'Yesterday'],
  ])('names %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, TODAY)).toBe(expected);
  });

  test('omits the current year', () => {
    expect(formatRelativeDate('2026-01-20', TODAY)).not.toContain('2026');
  });

  test('includes an earlier year', () => {
    expect(formatRelativeDate('2025-12-20', TODAY)).toContain('2025');
  });
});
