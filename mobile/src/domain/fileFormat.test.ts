import { formatFileSize, shortenFileName } from './fileFormat';

test.each([
  ['receipt.pdf', 'receipt.pdf'],
  ['receipt-1.pdf', 'receip….pdf'],
  ['receipt-without-extension', 'receipt-wi…'],
  ['👍👍👍👍👍👍👍👍.png', '👍👍👍👍👍👍….png'],
])('shortenFileName limits %s to 11 code points', (fileName, expectedName) => {
  expect(shortenFileName(fileName, 11)).toBe(expectedName);
});

test.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [1_048_000, '1.0 MB'],
  [10_485_760, '10.0 MB'],
])('formatFileSize shows %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
