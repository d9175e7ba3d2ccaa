import type { NoteDraft } from './noteDrafts';
import { truncateFileNameToCodePoints } from '../domain/fileFormat';
import type { LocalFile } from '../domain/localFile';
import {
  isNoteSendable,
  maxFileNameLength,
  validateAttachment,
  type FileRefusal,
  type FileRefusalReason,
} from '../domain/noteLimits';
import { normalizeText } from '../domain/text';
import type { DeviceServices } from '../services/device/deviceServices';
import type { RecordStore } from '../services/storage/recordStore';
import type { UploadQueue } from '../services/uploads/uploadQueue';

/** Changes the note draft of one case. A promise rejects when the phone's storage fails. */
export interface NoteDraftEditor {
  setBody: (body: string) => Promise<void>;
  /** Moves the accepted files into durable storage, and returns the refused ones. */
  attachFiles: (files: LocalFile[]) => Promise<FileRefusal[]>;
  removeFile: (relativePath: string) => Promise<void>;
  /** Passes the draft to the upload queue. Does nothing unless the draft is sendable. */
  sendDraft: () => Promise<void>;
}

interface NoteDraftEditorOptions {
  noteDrafts: RecordStore<NoteDraft>;
  uploadQueue: UploadQueue;
  device: Pick<DeviceServices, 'fileStorage' | 'generateUuid'>;
  userId: string;
  caseId: string;
  caseNumber: string;
}

export function createNoteDraftEditor({
  noteDrafts,
  uploadQueue,
  device: { fileStorage, generateUuid },
  userId,
  caseId,
  caseNumber,
}: NoteDraftEditorOptions): NoteDraftEditor {
  /** A draft that the queue is storing counts as sent, so an edit meanwhile starts the next one. */
  function getDraft(): NoteDraft {
    const draft = noteDrafts.getState()[caseId];
    return draft && !uploadQueue.notes.getState()[draft.idempotencyKey]
      ? draft
      : { idempotencyKey: generateUuid(), caseNumber, body: '', files: [] };
  }

  function updateDraft(changes: Partial<NoteDraft>): Promise<void> {
    const draft = { ...getDraft(), ...changes };
    return draft.body === '' && draft.files.length === 0
      ? noteDrafts.removeRecord(caseId)
      : noteDrafts.saveRecord(caseId, draft);
  }

  async function attachFile({ uri, ...file }: LocalFile): Promise<FileRefusalReason | undefined> {
    const refusalReason = validateAttachment(file.sizeBytes, getDraft().files.length);
    if (refusalReason) return refusalReason;
    const relativePath = `users/${userId}/attachments/${generateUuid()}`;
    try {
      await fileStorage.storeFile(uri, relativePath);
    } catch {
      return 'not_stored';
    }
    const name =
      truncateFileNameToCodePoints(normalizeText(file.name), maxFileNameLength) || 'file';
    await updateDraft({ files: [...getDraft().files, { ...file, name, relativePath }] });
    return undefined;
  }

  /** Puts a draft that the queue could not store in front of whatever was entered meanwhile. */
  async function restoreDraft(unsentDraft: NoteDraft) {
    const nextDraft = getDraft();
    if (nextDraft.idempotencyKey === unsentDraft.idempotencyKey) return;
    await updateDraft({
      body: [unsentDraft.body, nextDraft.body].filter(Boolean).join('\n'),
      files: [...unsentDraft.files, ...nextDraft.files],
    });
  }

  return {
    setBody: (body) => updateDraft({ body }),

    async attachFiles(files) {
      const refusals: FileRefusal[] = [];
      for (const file of files) {
        const reason = await attachFile(file);
        if (reason) refusals.push({ fileName: file.name, reason });
      }
      return refusals;
    },

    async removeFile(relativePath) {
      const { files } = getDraft();
      const otherFiles = files.filter((file) => file.relativePath !== relativePath);
      // The file may belong to the queue by now.
      if (otherFiles.length === files.length) return;
      await updateDraft({ files: otherFiles });
      fileStorage.deleteFile(relativePath);
    },

    async sendDraft() {
      const draft = getDraft();
      if (!isNoteSendable(draft)) return;
      const body = normalizeText(draft.body);
      try {
        await uploadQueue.enqueueNote({ ...draft, body, caseId });
      } catch (error) {
        await restoreDraft(draft);
        throw error;
      }
      if (noteDrafts.getState()[caseId] === draft) await noteDrafts.removeRecord(caseId);
    },
  };
}
