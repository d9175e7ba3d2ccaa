import { randomUUID } from 'node:crypto';

import { describeContract } from './backends';
import type { NewNote } from '../../mobile/src/domain/models';
import { createTestCase, moveTestCase } from '../testing/testData';

const declaration = { file_name: 'बिल 50%.pdf', mime: 'application/pdf', size_bytes: 4 };

describeContract((getContext) => {
  async function createNote(newNote: NewNote, idempotencyKey = randomUUID()) {
    const { api } = getContext().agent;
    return api.createNote((await createTestCase(api)).id, newNote, idempotencyKey);
  }

  async function prepareUpload() {
    const note = await createNote({ attachments: [declaration] });
    const file = await getContext().backend.createLocalFile('copy', 'bill');
    return {
      caseId: note.case_id,
      noteId: note.id,
      attachmentId: note.attachments[0]?.id ?? '',
      file,
      onProgress: jest.fn(),
    };
  }

  test.each<[NewNote, object]>([
    [{ body: ' ' }, { body: 'required' }],
    [{ body: 'a'.repeat(2001) }, { body: 'too_long' }],
    [{ attachments: Array.from({ length: 6 }, () => declaration) }, { attachments: 'too_many' }],
    [
      { attachments: [{ ...declaration, size_bytes: 0 }] },
      { 'attachments[0].size_bytes': 'out_of_range' },
    ],
  ])('invalid note %# is refused with its field', async (newNote, expectedFields) => {
    await expect(createNote(newNote)).rejects.toMatchObject({
      details: { fields: expectedFields },
    });
  });

  test('any colleague may add a note, also to a closed case', async () => {
    const { agent, colleague } = getContext();
    const { id } = await moveTestCase(agent.api, (await createTestCase(agent.api)).id, 'closed');

    expect(await colleague.api.createNote(id, { body: 'Collected' }, randomUUID())).toMatchObject({
      kind: 'comment',
      author_name: 'Rohit Verma',
    });
  });

  test('only the author sees a note’s idempotency key', async () => {
    const { agent, colleague } = getContext();
    const idempotencyKey = randomUUID();
    const note = await createNote({ body: 'Collected' }, idempotencyKey);

    const pages = await Promise.all([
      agent.api.listNotes(note.case_id),
      colleague.api.listNotes(note.case_id),
    ]);

    expect(pages.map(({ items }) => items[0]?.idempotency_key)).toEqual([
      idempotencyKey,
      undefined,
    ]);
  });

  test('a call outcome is not the note that resolving requires', async () => {
    const note = await createNote({ body: '', attachments: [], call_outcome: 'no_answer' });

    expect(await getContext().agent.api.getCase(note.case_id)).toMatchObject({
      notes: [{ kind: 'call', call_outcome: 'no_answer' }],
      resolution_note_required: true,
    });
  });

  test('a repeated upload leaves one uploaded attachment with its declared name', async () => {
    const { api } = getContext().agent;
    const upload = await prepareUpload();

    await api.uploadAttachment(upload);
    await api.uploadAttachment(upload);

    expect((await api.listNotes(upload.caseId)).items).toMatchObject([
      {
        attachments: [{ file_name: 'बिल 50%.pdf', upload_state: 'uploaded', has_thumbnail: false }],
      },
    ]);
  });

  test('only the author may upload', async () => {
    const upload = await prepareUpload();

    await expect(getContext().colleague.api.uploadAttachment(upload)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a pending attachment can be discarded', async () => {
    const { api } = getContext().agent;
    const { caseId, attachmentId } = await prepareUpload();

    await api.discardAttachment(attachmentId);

    expect((await api.listNotes(caseId)).items).toMatchObject([{ attachments: [] }]);
  });

  test('an uploaded attachment cannot be discarded', async () => {
    const { api } = getContext().agent;
    const { id } = await api.uploadAttachment(await prepareUpload());

    await expect(api.discardAttachment(id)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
