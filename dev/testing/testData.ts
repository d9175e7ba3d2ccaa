import { randomInt, randomUUID } from 'node:crypto';

import type {
  CaseDetail,
  CaseStatus,
  Customer,
  NewCase,
  NewCustomer,
} from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';

export function generateMobileNumber(): string {
  return String(randomInt(6_000_000_000, 9_000_000_000));
}

export function createTestCustomer(
  api: CrmApi,
  fields: Partial<NewCustomer> = {},
): Promise<Customer> {
  return api.createCustomer(
    { name: 'Asha Rao', mobile: generateMobileNumber(), ...fields },
    randomUUID(),
  );
}

/** Also creates a customer, unless `fields` names one. */
export async function createTestCase(
  api: CrmApi,
  fields: Partial<NewCase> = {},
): Promise<CaseDetail> {
  const customerId = fields.customer_id ?? (await createTestCustomer(api)).id;
  return api.createCase(
    { type: 'complaint', title: 'Mixer jar cracked', ...fields, customer_id: customerId },
    randomUUID(),
  );
}

/** Moves a new case to `status` through valid transitions. */
export async function moveTestCase(
  api: CrmApi,
  caseId: string,
  status: Exclude<CaseStatus, 'new'>,
): Promise<CaseDetail> {
  if (status === 'closed') await moveTestCase(api, caseId, 'resolved');
  const note = status === 'resolved' ? 'Replaced the jar.' : undefined;
  return api.changeCaseStatus(caseId, { status, note }, randomUUID());
}
