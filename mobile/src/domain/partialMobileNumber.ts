import { normalizeMobileNumber } from './mobileNumber';

const mobileDigitCount = 10;

/** Reports whether appending one or more digits to `input` can give a valid mobile number. */
export function isPartialMobileNumber(input: string): boolean {
  for (let digitCount = 1; digitCount <= mobileDigitCount; digitCount += 1) {
    if (normalizeMobileNumber(input + '9'.repeat(digitCount))) return true;
  }
  // The loop cannot complete the first digits of the prefix 0091.
  return '0091'.startsWith(input);
}
