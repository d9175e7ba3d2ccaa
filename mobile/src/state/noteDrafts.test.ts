import { openNoteDraftStore, openResolutionDraftStore } from './noteDrafts';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';

test('a note draft of version 1 opens whole', async () => {
  const draftJson = `{
    "idempotencyKey": "key-1",
    "caseNumber": "C-000001",
    "body": "See the bill ",
    "files": [
      {
        "relativePath": "users/staff-1/attachments/file-1",
        "name": "bill.pdf",
        "mime": "application/pdf",
        "sizeBytes": 20000
      }
    ]
  }`;
  const storage = new MemoryStorage();
  await storage.setItem('users/staff-1/noteDrafts/case-1', `{"version":1,"value":${draftJson}}`);

  const store = await openNoteDraftStore(storage, 'staff-1');

  expect(store.getState()['case-1']).toEqual(JSON.parse(draftJson));
});

test('a resolution draft of version 1 opens whole', async () => {
  const storage = new MemoryStorage();
  await storage.setItem(
    'users/staff-1/resolutionDrafts/case-1',
    '{"version":1,"value":{"caseNumber":"C-000001","text":"Refunded 499 "}}',
  );

  const store = await openResolutionDraftStore(storage, 'staff-1');

  expect(store.getState()['case-1']).toEqual({ caseNumber: 'C-000001', text: 'Refunded 499 ' });
});
