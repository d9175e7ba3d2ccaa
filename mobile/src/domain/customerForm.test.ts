import { customerFormSchema } from './customerForm';

const validValues = { name: 'Asha Rao', mobile: '9876543210', email: '', city: '', loyalty_id: '' };

test('typed values are normalized', () => {
  const typedValues = { ...validValues, name: ' Asha Rao ', mobile: '+91 98765 43210', city: ' ' };

  expect(customerFormSchema.parse(typedValues)).toEqual(validValues);
});

test.each([
  ['name', 'too_short', ' A '],
  ['name', 'too_long', 'a'.repeat(81)],
  ['mobile', 'invalid', '12345'],
  ['email', 'invalid', 'asha@example'],
  ['email', 'invalid', 'asha rao@example.com'],
  ['city', 'too_long', 'a'.repeat(81)],
  ['loyalty_id', 'too_long', '1'.repeat(41)],
])('%s gets the code %s for %p', (name, expectedCode, value) => {
  const { error } = customerFormSchema.safeParse({ ...validValues, [name]: value });

  expect(error?.flatten().fieldErrors).toEqual({ [name]: [expectedCode] });
});
