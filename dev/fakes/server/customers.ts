import { randomUUID } from 'node:crypto';

import { findCustomer } from './caseRecords';
import type { Handlers, RequestContext } from './fakeDatabase';
import {
  advanceTimestamp,
  checkLength,
  requireCurrentVersion,
  requireValidFields,
  writeOnce,
} from './requestRules';
import { normalizeMobileNumber } from '../../../mobile/src/domain/mobileNumber';
import type { Customer } from '../../../mobile/src/domain/models';
import { normalizeText } from '../../../mobile/src/domain/text';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

const emailPattern = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function validateCustomer({ database }: RequestContext, customer: Customer): Customer {
  const name = normalizeText(customer.name);
  const mobile = normalizeMobileNumber(customer.mobile) ?? '';
  const email = normalizeText(customer.email ?? '');
  const city = normalizeText(customer.city ?? '');
  const loyaltyId = normalizeText(customer.loyalty_id ?? '');
  requireValidFields({
    name: checkLength(name, 2, 80),
    mobile: mobile ? undefined : 'invalid',
    email: email && !emailPattern.test(email) ? 'invalid' : checkLength(email, 0, 254),
    city: checkLength(city, 0, 80),
    loyalty_id: checkLength(loyaltyId, 0, 40),
  });
  const duplicate = database.customers.find(
    (other) => other.mobile === mobile && other.id !== customer.id,
  );
  if (duplicate) {
    throw new CrmError('duplicate_mobile', 'mobile belongs to another customer', {
      customer_id: duplicate.id,
    });
  }
  return {
    ...customer,
    name,
    mobile,
    email: email || null,
    city: city || null,
    loyalty_id: loyaltyId || null,
  };
}

export function createCustomerHandlers(
  context: RequestContext,
): Handlers<'findCustomerByMobile' | 'getCustomer' | 'createCustomer' | 'updateCustomer'> {
  const { database, user } = context;
  return {
    findCustomerByMobile(input) {
      const mobile = normalizeMobileNumber(input);
      requireValidFields({ mobile: mobile ? undefined : 'invalid' });
      return database.customers.find((customer) => customer.mobile === mobile) ?? null;
    },

    getCustomer: (customerId) => findCustomer(context, customerId),

    createCustomer(newCustomer, idempotencyKey) {
      const customerId = writeOnce(context, idempotencyKey, [newCustomer], () => {
        const now = new Date().toISOString();
        const customer = validateCustomer(context, {
          id: randomUUID(),
          email: null,
          city: null,
          loyalty_id: null,
          created_by: user.id,
          created_at: now,
          updated_at: now,
          ...newCustomer,
        });
        database.customers.push(customer);
        return customer.id;
      });
      return findCustomer(context, customerId);
    },

    updateCustomer(customerId, patch) {
      const customer = findCustomer(context, customerId);
      requireCurrentVersion(customer, patch.updated_at);
      const updatedAt = advanceTimestamp(customer.updated_at);
      Object.assign(
        customer,
        validateCustomer(context, { ...customer, ...patch, updated_at: updatedAt }),
      );
      context.publishEvent(() => ({ type: 'customer_updated', customer_id: customerId }));
      return customer;
    },
  };
}
