import { getInitials, getShortName } from './personName';

test.each([
  ['Asha Rao', 'AR'],
  ['priya  s venkataraman ', 'PV'],
  ['Imran', 'I'],
  ['आशा राव', 'आर'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['Kavya Iyer', 'Kavya'],
  ['K. S. Ravi Kumar', 'Ravi'],
  ['A B', 'A B'],
])('the short name of "%s" is "%s"', (name, expectedShortName) => {
  expect(getShortName(name)).toBe(expectedShortName);
});
