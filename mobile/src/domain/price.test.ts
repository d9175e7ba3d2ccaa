import { formatPrice } from './price';

test.each([
  ['0.50', '₹0.50'],
  ['649.00', '₹649.00'],
  ['3499.00', '₹3,499.00'],
  ['99999.99', '₹99,999.99'],
  ['123499.00', '₹1,23,499.00'],
  ['9999999999.99', '₹9,99,99,99,999.99'],
])('formatPrice formats %s as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});
