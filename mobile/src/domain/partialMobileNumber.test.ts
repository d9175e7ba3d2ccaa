import { isPartialMobileNumber } from './partialMobileNumber';

test.each(['9876543210', '+91 98765 43210', '098765-43210', '00919876543210', '९८७६५४३२१०'])(
  'every prefix of %p is a partial mobile number',
  (input) => {
    const prefixes = Array.from(input, (_character, index) => input.slice(0, index));

    expect(prefixes.filter(isPartialMobileNumber)).toEqual(prefixes);
  },
);

test.each(['1', '12345', '98x', '9876543210', '98765432101'])(
  'no further digit makes %p a mobile number',
  (input) => {
    expect(isPartialMobileNumber(input)).toBe(false);
  },
);
