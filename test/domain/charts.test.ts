import {
  describeMonthChart,
  layoutDishBar,
  layoutMonthChart,
} from '../../src/domain/charts';

const SIZE = { width: 300, height: 160 };
const VISIT_COUNTS = [2, 4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1];

describe('layoutMonthChart', () => {
  test('makes bar heights proportional to the counts', () => {
    const [january, february] = layoutMonthChart(VISIT_COUNTS, SIZE);

    expect(february!.rectangle.height).toBe(january!.rectangle.height * 2);
  });

  test('spans the whole width', () => {
    const bars = layoutMonthChart(VISIT_COUNTS, SIZE);
    const { x, width } = bars[11]!.rectangle;

    expect(bars[0]!.rectangle.x).toBe(0);
    expect(x + width).toBeCloseTo(SIZE.width);
  });

  test('draws only the busiest month at full opacity', () => {
    const [january, february] = layoutMonthChart(VISIT_COUNTS, SIZE);

    expect(january!.opacity).toBeLessThan(1);
    expect(february!.opacity).toBe(1);
  });

  test('labels a month without visits by its initial alone', () => {
    const labelTexts = layoutMonthChart(VISIT_COUNTS, SIZE).map(bar =>
      bar.labels.map(label => label.text),
    );

    expect(labelTexts.slice(1, 3)).toEqual([['4', 'F'], ['M']]);
  });
});

test('describeMonthChart names each month that has visits', () => {
  expect(describeMonthChart(VISIT_COUNTS)).toBe(
    'Visits per month: January 2 visits, February 4 visits, December 1 visit',
  );
});

describe('layoutDishBar', () => {
  test('fills the width with three maximum scores', () => {
    const segments = layoutDishBar({ food: 10, vibe: 10, value: 10 }, 300);
    const { x, width } = segments[2]!.rectangle;

    expect(x + width).toBeCloseTo(300);
  });

  test('makes segment widths proportional to the scores', () => {
    const segments = layoutDishBar({ food: 8, vibe: 4, value: 0 }, 304);

    expect(segments.map(({ rectangle }) => rectangle.width)).toEqual([
      80, 40, 0,
    ]);
  });

  test('keeps the labels of zero scores apart', () => {
    const [food, vibe, value] = layoutDishBar(
      { food: 0, vibe: 0, value: 0 },
      300,
    );

    expect(vibe!.label.x - food!.label.x).toBeGreaterThan(20);
    expect(value!.label.x - vibe!.label.x).toBeGreaterThan(20);
  });
});
