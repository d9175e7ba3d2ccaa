import { convertDevanagariDigits, countCodePoints, normalizeText } from './text';

test.each([
  ['trims white space', ' \n Asha Rao\t', 'Asha Rao'],
  ['keeps inner line breaks', 'Jar\n\nLid', 'Jar\n\nLid'],
  ['removes NUL before trimming', '\0 As\0ha', 'Asha'],
  ['composes characters', 'Cafe\u0301', 'Caf\u00e9'],
])('normalizeText %s', (_description, input, expectedText) => {
  expect(normalizeText(input)).toBe(expectedText);
});

test.each([
  ['', 0],
  ['👍', 1],
  ['बिल', 3],
])('%p has %i code points', (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

test('Devanagari digits become ASCII digits and letters are unchanged', () => {
  expect(convertDevanagariDigits('बिल ०१२३४५६७८९')).toBe('बिल 0123456789');
});
