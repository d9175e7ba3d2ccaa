import { openCaseDraftStore, openCustomerDraftStore } from './formDrafts';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';

async function createStorageWithDraft(storageKey: string, draftJson: string) {
  const storage = new MemoryStorage();
  await storage.setItem(storageKey, `{"version":1,"value":${draftJson}}`);
  return storage;
}

test('a case draft of version 1 opens whole, with text that is not valid yet', async () => {
  const draftJson = `{
    "idempotencyKey": "key-1",
    "scopes": ["case-1"],
    "updatedAt": "2027-01-05T06:02:00.000000Z",
    "caseNumber": "C-000001",
    "isFromCreationForm": true,
    "submissions": [{ "customer_id": "customer-1", "title": "Jar cracked" }],
    "changes": {
      "customer_id": "",
      "type": "request",
      "title": " a",
      "category": "Repair",
      "priority": "high",
      "description": "${'a'.repeat(2001)}",
      "status": "resolved",
      "note": "Replaced ",
      "assignee_id": "staff-2"
    }
  }`;
  const storage = await createStorageWithDraft('users/staff-1/caseDrafts/key-1', draftJson);

  const store = await openCaseDraftStore(storage, 'staff-1');

  expect(store.getState()['key-1']).toEqual(JSON.parse(draftJson));
});

test('a customer draft of version 1 opens whole, with text that is not valid yet', async () => {
  const draftJson = `{
    "idempotencyKey": "key-1",
    "scopes": ["new/9876543210"],
    "submissions": [
      { "name": "Asha", "mobile": "9876543210", "email": "", "city": "", "loyalty_id": "" }
    ],
    "changes": { "name": "A", "mobile": "98", "email": "asha@", "city": "Pune ", "loyalty_id": "LY" }
  }`;
  const storage = await createStorageWithDraft('users/staff-1/customerDrafts/key-1', draftJson);

  const store = await openCustomerDraftStore(storage, 'staff-1');

  expect(store.getState()['key-1']).toEqual(JSON.parse(draftJson));
});
