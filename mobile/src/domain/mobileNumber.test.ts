import { formatMobileNumber, normalizeMobileNumber } from './mobileNumber';

test.each([
  ['ten digits', '9876543210'],
  ['+91 and spaces', '+91 98765 43210'],
  ['91 with no plus sign', '919876543210'],
  ['the international prefix', '0091 98765 43210'],
  ['the national prefix and a hyphen', '098765-43210'],
  ['brackets and dots', '(+91) 98765.43210'],
  ['direction marks and a no-break space', '\u202a+91\u00a098765 43210\u202c'],
  ['Devanagari digits', '९८७६५४३२१०'],
])('a mobile number with %s gives its ten digits', (_description, input) => {
  expect(normalizeMobileNumber(input)).toBe('9876543210');
});

test('ten digits that start with 91 are unchanged', () => {
  expect(normalizeMobileNumber('9123456780')).toBe('9123456780');
});

test.each(['', '12345', '987654321', '98765432101', '5876543210', '98765x43210', '+1 9876543210'])(
  '%p is not a mobile number',
  (input) => {
    expect(normalizeMobileNumber(input)).toBeNull();
  },
);

test('a mobile number is shown with +91 in two groups', () => {
  expect(formatMobileNumber('9876543210')).toBe('+91 98765 43210');
});
