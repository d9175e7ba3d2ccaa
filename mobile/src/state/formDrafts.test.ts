import { findFormDraft, openCaseDraftStore, openCustomerDraftStore } from './formDrafts';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';

async function createStorageWithDraft(storageKey: string, draft: object) {
  const storage = new MemoryStorage();
  await storage.setItem(storageKey, JSON.stringify({ version: 1, value: draft }));
  return storage;
}

test('a case draft of version 1 opens whole, with text that is not valid yet', async () => {
  const changes = {
    customer_id: '',
    type: 'request',
    title: ' a',
    category: 'Repair',
    priority: 'high',
    description: 'a'.repeat(2001),
    status: 'resolved',
    note: 'Replaced ',
    assignee_id: 'staff-2',
  };
  const draft = { idempotencyKey: 'key-1', scopes: ['case-1'], updatedAt: 'version-1', changes };
  const storage = await createStorageWithDraft('users/staff-1/caseDrafts/key-1', draft);

  const store = await openCaseDraftStore(storage, 'staff-1');

  expect(findFormDraft(store, ['case-1'])).toEqual(draft);
});

test('a customer draft of version 1 opens whole, with text that is not valid yet', async () => {
  const changes = { name: 'A', mobile: '98', email: 'asha@', city: 'Pune ', loyalty_id: 'LY' };
  const draft = { idempotencyKey: 'key-1', scopes: ['new/9876543210'], changes };
  const storage = await createStorageWithDraft('users/staff-1/customerDrafts/key-1', draft);

  const store = await openCustomerDraftStore(storage, 'staff-1');

  expect(findFormDraft(store, ['new/9876543210'])).toEqual(draft);
});
