import fc from 'fast-check';
import {
  cleanText,
  countCodePoints,
  formatCount,
  normalizeText,
} from '../../src/domain/text';

describe('normalizeText', () => {
  test.each([
    ['letter case', 'NOODLE', 'noodle'],
    ['accents', 'Café Lune', 'cafe lune'],
    ['decomposed accents', 'Cafe\u0301', 'Café'],
    ['letters with a stroke', 'Møntergade', 'montergade'],
    ['sharp s', 'Straße', 'strasse'],
    ['Vietnamese tones', 'Phở Đức', 'pho duc'],
    ['Turkish dotted and dotless i', 'İskender Işık', 'iskender isik'],
    ['Greek accents and final sigma', 'ΓΥΡΟΣ', 'γύρος'],
    ['Arabic vowel points', 'مَطْعَم', 'مطعم'],
    ['extra spaces', '  Dan \u00A0 dan\n', 'Dan dan'],
    ['full-width forms', 'ＳＵＳＨＩ１', 'sushi1'],
    ['half-width katakana', 'ﾗｰﾒﾝ', 'ラーメン'],
    ['apostrophe style', 'ROSA’S ', "Rosa's"],
    ['an omitted apostrophe', 'Rosas', "Rosa's"],
    ['pasted direction marks', '\u200ELina\u200F', 'Lina'],
  ])('ignores %s', (_difference, first, second) => {
    expect(normalizeText(first)).toBe(normalizeText(second));
  });

  test.each([
    ['Cyrillic', 'мой', 'мои'],
    ['Japanese', 'がき', 'かき'],
    ['Thai', 'ข้าว', 'ขาว'],
    ['Devanagari', 'दाल', 'दल'],
  ])(
    'keeps marks that make a different %s letter',
    (_script, first, second) => {
      expect(normalizeText(first)).not.toBe(normalizeText(second));
    },
  );

  test('gives a word the same key alone and within a longer text', () => {
    const word = fc.stringMatching(/^[a-zA-ZÀ-ÿΑ-ώА-я'’]{1,12}$/);
    fc.assert(
      fc.property(word, word, (first, second) => {
        expect(normalizeText(`${first} ${second}`)).toContain(
          normalizeText(second),
        );
      }),
      { seed: 1 },
    );
  });
});

test('cleanText trims and removes NUL, and keeps the rest as typed', () => {
  expect(cleanText('  Café\0  Lune ')).toBe('Café  Lune');
});

test('countCodePoints counts an emoji once', () => {
  expect(countCodePoints('🍜🍜')).toBe(2);
});

test.each([
  [0, '0 dishes'],
  [1, '1 dish'],
  [2, '2 dishes'],
])('formatCount pluralises %i', (count, expected) => {
  expect(formatCount(count, 'dish', 'dishes')).toBe(expected);
});
