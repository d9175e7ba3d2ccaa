import { z } from 'zod/v3';

import { buildTextSchema } from './formValues';
import { normalizeMobileNumber } from './mobileNumber';
import type { Customer, FieldErrorCode } from './models';

export const maxCustomerFieldLengths = { name: 80, email: 254, city: 80, loyalty_id: 40 } as const;

const invalidCode: FieldErrorCode = 'invalid';

/** Catches typing mistakes. The server applies the full grammar. */
const emailPattern = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const customerFormSchema = z.object({
  name: buildTextSchema(2, maxCustomerFieldLengths.name),
  mobile: z
    .string()
    .transform((input) => normalizeMobileNumber(input) ?? '')
    .refine((mobile) => mobile !== '', invalidCode),
  email: buildTextSchema(0, maxCustomerFieldLengths.email).refine(
    (email) => email === '' || emailPattern.test(email),
    invalidCode,
  ),
  city: buildTextSchema(0, maxCustomerFieldLengths.city),
  loyalty_id: buildTextSchema(0, maxCustomerFieldLengths.loyalty_id),
});

export type CustomerFormValues = z.infer<typeof customerFormSchema>;

export function buildNewCustomerValues(mobile: string): CustomerFormValues {
  return { name: '', mobile, email: '', city: '', loyalty_id: '' };
}

export function getCustomerFormValues(customer: Customer): CustomerFormValues {
  return {
    name: customer.name,
    mobile: customer.mobile,
    email: customer.email ?? '',
    city: customer.city ?? '',
    loyalty_id: customer.loyalty_id ?? '',
  };
}
