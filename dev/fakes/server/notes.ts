import { randomUUID } from 'node:crypto';

import {
  findCase,
  insertNote,
  listStoreCases,
  publishCaseEvent,
  selectNotePage,
} from './caseRecords';
import type { Handlers, RequestContext } from './fakeDatabase';
import { checkLength, requireFound, requireValidFields, writeOnce } from './requestRules';
import type { NewNote, Note } from '../../../mobile/src/domain/models';
import { normalizeText } from '../../../mobile/src/domain/text';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

const maxAttachmentCount = 5;
const maxAttachmentBytes = 10 * 1024 * 1024;
const thumbnailMimeTypes = ['image/jpeg', 'image/png'];

function validateNote({ body = '', attachments = [], call_outcome: callOutcome }: NewNote): void {
  const isBodyRequired = attachments.length === 0 && !callOutcome;
  const sizeErrors = attachments.map(
    ({ size_bytes: sizeBytes }, index) =>
      [
        `attachments[${index}].size_bytes`,
        sizeBytes >= 1 && sizeBytes <= maxAttachmentBytes ? undefined : 'out_of_range',
      ] as const,
  );
  requireValidFields({
    body: checkLength(normalizeText(body), isBodyRequired ? 1 : 0, 2000),
    attachments: attachments.length > maxAttachmentCount ? 'too_many' : undefined,
    ...Object.fromEntries(sizeErrors),
  });
}

export function createNoteHandlers(
  context: RequestContext,
): Handlers<
  'listNotes' | 'createNote' | 'uploadAttachment' | 'discardAttachment' | 'downloadAttachment'
> {
  function findNote(predicate: (note: Note) => boolean): Note {
    return requireFound(
      listStoreCases(context)
        .flatMap((record) => record.notes)
        .find(predicate),
      'note',
    );
  }

  function findAttachment(attachmentId: string) {
    const note = findNote(({ attachments }) => attachments.some(({ id }) => id === attachmentId));
    return {
      note,
      attachment: requireFound(
        note.attachments.find(({ id }) => id === attachmentId),
        'attachment',
      ),
    };
  }

  function requireAuthor(note: Note): void {
    if (note.author_id !== context.user.id)
      throw new CrmError('forbidden', `user is not the author of note ${note.id}`);
  }

  return {
    listNotes: (caseId, cursor) => selectNotePage(context, findCase(context, caseId), cursor),

    createNote(caseId, newNote, idempotencyKey) {
      const noteId = writeOnce(context, idempotencyKey, [caseId, newNote], () => {
        validateNote(newNote);
        const id = randomUUID();
        insertNote(context, findCase(context, caseId), {
          id,
          kind: newNote.call_outcome ? 'call' : 'comment',
          body: normalizeText(newNote.body ?? ''),
          call_outcome: newNote.call_outcome,
          idempotency_key: idempotencyKey,
          attachments: (newNote.attachments ?? []).map((declaration) => ({
            ...declaration,
            id: randomUUID(),
            note_id: id,
            upload_state: 'pending',
            has_thumbnail: false,
          })),
        });
        publishCaseEvent(context, 'case_activity', caseId);
        return id;
      });
      return findNote(({ id }) => id === noteId);
    },

    uploadAttachment({ attachmentId, file, onProgress }) {
      const { note, attachment } = findAttachment(attachmentId);
      requireAuthor(note);
      requireValidFields({
        file: file.sizeBytes === attachment.size_bytes ? undefined : 'invalid',
      });
      onProgress(1);
      attachment.upload_state = 'uploaded';
      attachment.has_thumbnail = thumbnailMimeTypes.includes(file.mime);
      publishCaseEvent(context, 'case_activity', note.case_id);
      return attachment;
    },

    discardAttachment(attachmentId) {
      const { note, attachment } = findAttachment(attachmentId);
      requireAuthor(note);
      if (attachment.upload_state === 'uploaded')
        throw new CrmError('forbidden', `attachment ${attachmentId} is uploaded`);
      note.attachments = note.attachments.filter((other) => other !== attachment);
      publishCaseEvent(context, 'case_activity', note.case_id);
    },

    downloadAttachment({ id }, onProgress) {
      const { attachment } = findAttachment(id);
      onProgress(1);
      return {
        uri: `file:///cache/${id}`,
        name: attachment.file_name,
        mime: attachment.mime,
        sizeBytes: attachment.size_bytes,
      };
    },
  };
}
