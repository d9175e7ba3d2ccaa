import type { QueuedFile, QueuedNote } from './queuedNote';
import type { QueueRecords } from './queueRecords';
import type { Attachment, Note } from '../../domain/models';
import type { CrmApi, ProgressListener } from '../api/CrmApi';
import { getRefusalCode } from '../api/CrmError';
import type { FileStorage } from '../device/fileStorage';

/** Called before the queue removes the item, so that it never disappears from the screen. */
export interface DeliveryListeners {
  onNoteCreated: (note: Note) => void;
  onAttachmentUploaded: (caseId: string, attachment: Attachment) => void;
  onAttachmentDiscarded: (caseId: string, attachmentId: string) => void;
}

interface NoteSenderOptions {
  api: CrmApi;
  fileStorage: FileStorage;
  records: QueueRecords;
  listeners: DeliveryListeners;
}

/** Each call records a success or a refusal, and rejects when a later attempt may succeed. */
interface NoteSender {
  sendNote(note: QueuedNote): Promise<void>;
  sendFile(note: QueuedNote, file: QueuedFile, onProgress: ProgressListener): Promise<void>;
}

export function createNoteSender({
  api,
  fileStorage,
  records,
  listeners,
}: NoteSenderOptions): NoteSender {
  async function createNote(note: QueuedNote): Promise<Partial<QueuedNote>> {
    const attachments = note.files.map((file) => ({
      file_name: file.name,
      mime: file.mime,
      size_bytes: file.sizeBytes,
    }));
    const created = await api.createNote(
      note.caseId,
      { body: note.body, call_outcome: note.callOutcome, attachments },
      note.idempotencyKey,
    );
    listeners.onNoteCreated(created);
    return {
      noteId: created.id,
      files: note.files.map((file, index) => ({
        ...file,
        attachmentId: created.attachments[index]?.id,
      })),
    };
  }

  async function uploadFile(
    { caseId, noteId }: QueuedNote,
    file: QueuedFile,
    onProgress: ProgressListener,
  ): Promise<Partial<QueuedFile>> {
    const { attachmentId, relativePath } = file;
    if (noteId === undefined || attachmentId === undefined) return { refusalCode: 'not_found' };
    if (!fileStorage.hasFile(relativePath)) return { refusalCode: 'file_missing' };
    const localFile = { ...file, uri: fileStorage.resolveUri(relativePath) };
    const attachment = await api.uploadAttachment({
      noteId,
      attachmentId,
      file: localFile,
      onProgress,
    });
    listeners.onAttachmentUploaded(caseId, attachment);
    return { state: 'uploaded' };
  }

  async function deleteAttachment(
    { caseId }: QueuedNote,
    { attachmentId }: QueuedFile,
  ): Promise<Partial<QueuedFile>> {
    if (attachmentId !== undefined) {
      // After a refusal nothing remains that this user could delete.
      await api.discardAttachment(attachmentId).catch(convertRefusal);
      listeners.onAttachmentDiscarded(caseId, attachmentId);
    }
    return { state: 'discarded' };
  }

  return {
    async sendNote(note) {
      const changes = await createNote(note).catch(convertRefusal);
      await records.updateNote(note.idempotencyKey, () => changes);
    },

    async sendFile(note, file, onProgress) {
      const changes =
        file.state === 'discarding'
          ? await deleteAttachment(note, file)
          : await uploadFile(note, file, onProgress).catch(convertRefusal);
      await records.updateFile(note.idempotencyKey, file.relativePath, changes);
    },
  };
}

/** Returns the record change for a refusal, and rethrows any other error. */
function convertRefusal(error: unknown): Pick<QueuedNote, 'refusalCode'> {
  const refusalCode = getRefusalCode(error);
  if (refusalCode === undefined) throw error;
  return { refusalCode };
}
