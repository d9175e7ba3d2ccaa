import { convertDevanagariDigits } from './text';

export const countryCallingCode = '+91';

/** Spaces, dashes, brackets, dots, slashes, a plus sign and invisible formatting marks. */
const separatorPattern = /[\s\p{Pd}\p{Cf}()./+]/gu;
const mobileNumberPattern = /^(?:0|91|091|0091|910)?([6-9][0-9]{9})$/;

/** Returns the ten digits of a typed or pasted mobile number, or null when it is not valid. */
export function normalizeMobileNumber(input: string): string | null {
  const digits = convertDevanagariDigits(input).replace(separatorPattern, '');
  return mobileNumberPattern.exec(digits)?.[1] ?? null;
}

/** Formats ten digits as "+91 98765 43210". */
export function formatMobileNumber(mobile: string): string {
  return `${countryCallingCode} ${mobile.slice(0, 5)} ${mobile.slice(5)}`;
}
