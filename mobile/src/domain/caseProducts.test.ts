import { isValidQuantity, normalizeProductCode } from './caseProducts';

test.each([
  [' mxg750 ', 'MXG750'],
  ['8 901234 567890', '8901234567890'],
  ['\u200E012345678905\u200E', '012345678905'],
  ['९६३८५०७४', '96385074'],
  ['A'.repeat(20), 'A'.repeat(20)],
])('normalizeProductCode converts %j to %s', (input, expectedCode) => {
  expect(normalizeProductCode(input)).toBe(expectedCode);
});

test.each(['', '  ', 'MXG-750', 'जार', 'A'.repeat(21)])(
  'normalizeProductCode rejects %j',
  (input) => {
    expect(normalizeProductCode(input)).toBeNull();
  },
);

test.each(['1', '07', '99'])('isValidQuantity accepts %j', (text) => {
  expect(isValidQuantity(text)).toBe(true);
});

test.each(['', '0', '100', '-1', '1.5', '1e1', 'two'])('isValidQuantity rejects %j', (text) => {
  expect(isValidQuantity(text)).toBe(false);
});
