import type { AttachmentTransfers } from './attachmentTransfers';
import type { CrmApi } from './CrmApi';
import type { RequestOptions, SendRequest } from './jsonClient';
import type { Customer } from '../../domain/models';

type JsonRoutes = Omit<CrmApi, keyof AttachmentTransfers | 'subscribeToEvents'>;

/** Maps each JSON call of `CrmApi` to its route. `send` adds the access token. */
export function createJsonRoutes(send: SendRequest): JsonRoutes {
  async function listItems<Item>(path: string, options?: RequestOptions): Promise<Item[]> {
    return (await send<{ items: Item[] }>('GET', path, options)).items;
  }

  return {
    getProfile: () => send('GET', '/me'),
    changePassword: (body) => send('POST', '/me/password', { body }),
    listStaff: () => listItems('/staff'),
    listWorkloads: () => listItems('/staff/workload'),
    listCategories: () => listItems('/case-categories'),
    listNoteTemplates: () => listItems('/note-templates'),

    async findCustomerByMobile(mobile) {
      const [customer] = await listItems<Customer>('/customers', { query: { mobile } });
      return customer ?? null;
    },
    getCustomer: (customerId) => send('GET', `/customers/${customerId}`),
    getCustomerHistory: (customerId, cursor) =>
      send('GET', `/customers/${customerId}/history`, { query: { cursor } }),
    createCustomer: (body, idempotencyKey) => send('POST', '/customers', { body, idempotencyKey }),
    updateCustomer: (customerId, body) => send('PATCH', `/customers/${customerId}`, { body }),

    listCases: (query, cursor) =>
      send('GET', '/cases', {
        query: {
          scope: query.scope,
          customer_id: query.customerId,
          assignee_id: query.assigneeId,
          type: query.types?.join(','),
          status: query.statuses?.join(','),
          from: query.from,
          to: query.to,
          follow_up_due: query.isFollowUpDue,
          q: query.searchText,
          cursor,
        },
      }),
    countCases: (scope) => send('GET', '/cases/counts', { query: { scope } }),
    getCase: (caseId) => send('GET', `/cases/${caseId}`),
    getCaseByNumber: (caseNumber) =>
      send('GET', `/cases/by-number/${encodeURIComponent(caseNumber)}`),
    createCase: (body, idempotencyKey) => send('POST', '/cases', { body, idempotencyKey }),
    updateCase: (caseId, body) => send('PATCH', `/cases/${caseId}`, { body }),
    changeCaseStatus: (caseId, body, idempotencyKey) =>
      send('POST', `/cases/${caseId}/status`, { body, idempotencyKey }),
    reassignCases: (body, idempotencyKey) =>
      send('POST', '/cases/reassign', { body, idempotencyKey }),

    lookUpProduct: (code) => send('GET', '/products/lookup', { query: { code } }),
    addCaseProduct: (caseId, body, idempotencyKey) =>
      send('POST', `/cases/${caseId}/products`, { body, idempotencyKey }),
    setCaseProductQuantity: (caseId, caseProductId, quantity) =>
      send('PATCH', `/cases/${caseId}/products/${caseProductId}`, { body: { quantity } }),
    removeCaseProduct: (caseId, caseProductId) =>
      send('DELETE', `/cases/${caseId}/products/${caseProductId}`),

    listNotes: (caseId, cursor) => send('GET', `/cases/${caseId}/notes`, { query: { cursor } }),
    createNote: (caseId, body, idempotencyKey) =>
      send('POST', `/cases/${caseId}/notes`, { body, idempotencyKey }),
    discardAttachment: (attachmentId) => send('DELETE', `/attachments/${attachmentId}`),
  };
}
