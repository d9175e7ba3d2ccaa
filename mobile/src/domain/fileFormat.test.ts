import { formatFileSize, truncateFileNameToCodePoints } from './fileFormat';

test.each([
  ['receipt-0001.pdf', 'receipt-0001.pdf'],
  ['receipt-00001.pdf', 'recei…-00001.pdf'],
  [`${'👍'.repeat(13)}.png`, `${'👍'.repeat(5)}…${'👍'.repeat(6)}.png`],
])('shortenFileName limits %s to 16 code points', (fileName, expectedName) => {
  expect(truncateFileNameToCodePoints(fileName, 16)).toBe(expectedName);
});

test.each([
  [1, '1 KB'],
  [245_760, '240 KB'],
  [1_048_000, '1.0 MB'],
  [10_485_760, '10.0 MB'],
])('formatFileSize shows %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
