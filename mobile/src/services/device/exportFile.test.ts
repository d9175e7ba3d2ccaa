import { allocateExportFile } from './exportFile';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

test.each(['बिल 50%.pdf', 'bill #2?.pdf', '100%25.pdf', 'invoice [1] a|b^c.pdf'])(
  'the name %s is kept',
  (fileName) => {
    expect(allocateExportFile(fileName).name).toBe(fileName);
  },
);

test('the URI escapes the characters that java.net.URI rejects', () => {
  const { uri } = allocateExportFile('[1] |^.pdf');

  expect(uri).toMatch(/\/exports\/[\w-]+\/%5B1%5D%20%7C%5E\.pdf$/);
});

test.each([
  ['../../bill.pdf', '.._.._bill.pdf'],
  ['..', '_'],
])('the name %s becomes the single path segment %s', (fileName, expectedName) => {
  const file = allocateExportFile(fileName);

  expect(file.name).toBe(expectedName);
  expect(file.parentDirectory.parentDirectory.name).toBe('exports');
});

test.each([
  ['Devanagari', 'क'.repeat(200), 'क'.repeat(83)],
  ['emoji', '🧾'.repeat(100), '🧾'.repeat(62)],
  ['ASCII', 'a'.repeat(252), 'a'.repeat(251)],
])('a long %s name is truncated to 255 bytes before its extension', (_kind, stem, expectedStem) => {
  expect(allocateExportFile(`${stem}.pdf`).name).toBe(`${expectedStem}.pdf`);
});

test('two files with one name get separate locations', () => {
  expect(allocateExportFile('bill.pdf').uri).not.toBe(allocateExportFile('bill.pdf').uri);
});

test.each([
  { ageMinutes: 59, expectedExists: true },
  { ageMinutes: 61, expectedExists: false },
])(
  'after $ageMinutes minutes an earlier export exists: $expectedExists',
  ({ ageMinutes, expectedExists }) => {
    const earlierFile = allocateExportFile('bill.pdf');
    earlierFile.create();
    jest.advanceTimersByTime(ageMinutes * 60_000);

    allocateExportFile('receipt.pdf');

    expect(earlierFile.exists).toBe(expectedExists);
  },
);
