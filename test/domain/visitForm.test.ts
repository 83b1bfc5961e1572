import * as v from 'valibot';
import {
  createDishInput,
  createVisitFormValues,
  createVisitSchema,
  type VisitFormValues,
} from '../../src/domain/visitForm';
import { getFormErrors } from '../../src/utils/formErrors';

const FUTURE_DATE = '2999-01-01';

function getErrors(
  values: Partial<VisitFormValues>,
  savedDate: string | null = null,
) {
  return getFormErrors(createVisitSchema(savedDate), {
    ...createVisitFormValues(),
    ...values,
  });
}

function parseValues(values: Partial<VisitFormValues>) {
  return v.parse(createVisitSchema(null), {
    ...createVisitFormValues(),
    ...values,
  });
}

test('rejects a future date', () => {
  expect(getErrors({ date: FUTURE_DATE })).toEqual({
    date: "Date can't be in the future",
  });
});

test('accepts an unchanged date that is ahead of today', () => {
  expect(getErrors({ date: FUTURE_DATE }, FUTURE_DATE)).toEqual({});
});

test('drops a dish with no name and default scores', () => {
  expect(parseValues({ dishes: [createDishInput('  ')] }).dishes).toEqual([]);
});

test('reports a scored dish without a name at its own index', () => {
  const dishes = [
    createDishInput(),
    createDishInput(' ', { food: 0, vibe: 5, value: 5 }),
  ];

  expect(getErrors({ dishes })).toEqual({
    dishes: [undefined, { name: 'Enter a dish name' }],
  });
});

test.each([11, -1, 7.5])('rejects a score of %d', food => {
  const dishes = [createDishInput('Soup', { food, vibe: 5, value: 5 })];

  expect(getErrors({ dishes })).toEqual({
    dishes: [{ food: 'Must be a whole number from 0 to 10' }],
  });
});

test('accepts 80 emoji as a companion', () => {
  expect(getErrors({ companion: '🍜'.repeat(80) })).toEqual({});
});

test('rejects 81 characters as a companion', () => {
  expect(getErrors({ companion: 'a'.repeat(81) })).toEqual({
    companion: 'Use 80 characters or fewer',
  });
});

test('stores blank text as null and trims the rest', () => {
  expect(
    parseValues({ companion: '   ', notes: ' Window seat\n' }),
  ).toMatchObject({
    companion: null,
    notes: 'Window seat',
  });
});
