import type { IconName } from '../../../components/Icon';
import type { Attachment, Note } from '../../../domain/models';
import type { QueuedFile, QueuedNote } from '../../../services/uploads/queuedNote';
import type { TaskStatus } from '../../../services/uploads/taskRunner';

/** One file of a note, as the server, this phone's queue or both have it. */
export interface NoteFile {
  /** Stays the same when the file leaves the queue. */
  key: string;
  name: string;
  mime: string;
  sizeBytes: number;
  attachment?: Attachment;
  note?: Note;
  queuedFile?: QueuedFile;
  queuedNote?: QueuedNote;
}

export type FileState = 'pending' | 'uploading' | 'uploaded' | 'retry' | 'failed' | 'downloading';

export interface FileStatus {
  state: FileState;
  /** The transferred fraction, during a transfer. */
  progress?: number;
}

export function listNoteFiles(
  note: Note | undefined,
  queuedNote: QueuedNote | undefined,
): NoteFile[] {
  if (queuedNote) {
    return queuedNote.files
      .filter(({ state }) => state === 'pending' || state === 'uploaded')
      .map((queuedFile, index) => ({
        key: `${queuedNote.idempotencyKey}/${index}/${queuedFile.name}`,
        name: queuedFile.name,
        mime: queuedFile.mime,
        sizeBytes: queuedFile.sizeBytes,
        attachment: note?.attachments.find(({ id }) => id === queuedFile.attachmentId),
        note,
        queuedFile,
        queuedNote,
      }));
  }
  if (!note) return [];
  return note.attachments.map((attachment, index) => ({
    key: `${note.idempotency_key ?? note.id}/${index}/${attachment.file_name}`,
    name: attachment.file_name,
    mime: attachment.mime,
    sizeBytes: attachment.size_bytes,
    attachment,
    note,
  }));
}

export function getUploadStatus(
  { attachment, queuedFile, queuedNote }: NoteFile,
  taskStatus: TaskStatus | undefined,
): FileStatus {
  if (attachment?.upload_state === 'uploaded' || queuedFile?.state === 'uploaded') {
    return { state: 'uploaded' };
  }
  if (!queuedFile) return { state: attachment?.upload_state ?? 'pending' };
  if (queuedNote?.refusalCode) return { state: 'failed' };
  if (taskStatus?.state === 'running') return { state: 'uploading', progress: taskStatus.progress };
  return { state: queuedFile.refusalCode || taskStatus?.state === 'backoff' ? 'retry' : 'pending' };
}

/** An uploaded image that the server cannot decode, such as HEIC, is shown as a document. */
export function hasImagePreview({ mime, attachment, queuedFile }: NoteFile): boolean {
  if (attachment?.upload_state === 'uploaded') return attachment.has_thumbnail;
  return queuedFile !== undefined && isImageMime(mime);
}

export function isImageMime(mime: string): boolean {
  return mime.startsWith('image/');
}

export function getFileIcon(mime: string): IconName {
  if (isImageMime(mime)) return 'image';
  if (mime.startsWith('video/')) return 'movie';
  if (mime.startsWith('audio/')) return 'audiotrack';
  return mime === 'application/pdf' ? 'picture-as-pdf' : 'description';
}
