import fc from 'fast-check';
import {
  calculateAverageScores,
  describeScores,
  formatOverallScore,
  formatScore,
} from '../../src/domain/scores';

test('the overall score is the mean of food, vibe and value', () => {
  expect(formatOverallScore({ food: 8, vibe: 6, value: 9 })).toBe('7.7');
});

test('averages each score over the dishes', () => {
  const dishes = [
    { food: 8, vibe: 6, value: 9 },
    { food: 10, vibe: 7, value: 0 },
  ];

  expect(calculateAverageScores(dishes)).toEqual({
    food: 9,
    vibe: 6.5,
    value: 4.5,
  });
});

test('a visit without dishes shows a dash', () => {
  expect(formatOverallScore(calculateAverageScores([]))).toBe('—');
});

test.each([
  [0, '0.0'],
  [7.35, '7.4'],
  [5.449999999999999, '5.5'],
  [7.349, '7.3'],
  [10, '10.0'],
])('formats %d as %s', (score, expected) => {
  expect(formatScore(score)).toBe(expected);
});

test('rounds every mean half up, as integer arithmetic does', () => {
  const scores = fc.array(fc.integer({ min: 0, max: 10 }), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(scores, values => {
      const floatMean = values.reduce(
        (sum, value) => sum + value / values.length,
        0,
      );
      const total = values.reduce((sum, value) => sum + value, 0);
      const expectedTenths = Math.floor(
        (total * 20 + values.length) / (values.length * 2),
      );

      expect(formatScore(floatMean)).toBe((expectedTenths / 10).toFixed(1));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('describes all three scores for a screen reader', () => {
  expect(describeScores({ food: 8, vibe: 6, value: 9 })).toBe(
    'Overall 7.7: food 8.0, vibe 6.0, value 9.0',
  );
});
