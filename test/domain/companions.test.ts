import {
  appendCompanion,
  excludeCompanions,
  splitCompanions,
} from '../../src/domain/companions';

test.each([
  'Sam, Alex',
  'Sam & Alex',
  'Sam and Alex',
  'Sam AND Alex',
  'Sam, and Alex',
  'Sam+Alex',
])('"%s" names two people', companion => {
  expect(splitCompanions(companion)).toEqual(['Sam', 'Alex']);
});

test('a name that contains "and" is one person', () => {
  expect(splitCompanions('Sandy Anderson')).toEqual(['Sandy Anderson']);
});

test('a person named twice counts once', () => {
  expect(splitCompanions('Zoë, zoe')).toEqual(['Zoë']);
});

test.each([
  ['', 'Priya'],
  ['Sam', 'Sam, Priya'],
  ['Sam, ', 'Sam, Priya'],
  ['Sam and ', 'Sam, Priya'],
  ['Sam & pri', 'Sam, Priya'],
])('appends a name to "%s"', (companion, expected) => {
  expect(appendCompanion(companion, 'Priya', ['Priya'])).toBe(expected);
});

test('keeps a known person whose name starts the appended one', () => {
  expect(appendCompanion('Sam', 'Samira', ['Sam', 'Samira'])).toBe(
    'Sam, Samira',
  );
});

test('excludes people who are already listed', () => {
  expect(excludeCompanions(['Sam', 'Priya'], 'sam & Alex')).toEqual(['Priya']);
});
