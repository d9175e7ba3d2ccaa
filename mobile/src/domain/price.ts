/** Matches each digit that Indian grouping follows with a comma: thousands, lakhs, crores. */
const groupEndPattern = /\d(?=(?:\d{2})*\d{3}\.)/g;

/** Formats a decimal string with two places, such as "123499.00", as "₹1,23,499.00". */
export function formatPrice(price: string): string {
  return `₹${price.replace(groupEndPattern, '$&,')}`;
}
