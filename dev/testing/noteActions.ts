import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { renderCaseDetail } from './caseDetailActions';
import { fillField, pressControl, scrollList, type TestApp } from './testApp';
import type { LocalFile } from '../../mobile/src/domain/localFile';
import type { Note } from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';

export type CaseTestApp = TestApp & { caseId: string };

/** Signs in as the agent and opens a new case, after `prepareCase` has added to it. */
export async function launchCaseDetail(
  prepareCase?: (app: CaseTestApp) => Promise<unknown>,
): Promise<CaseTestApp> {
  const { app, caseId } = await renderCaseDetail((testApp, id) =>
    prepareCase?.({ ...testApp, caseId: id }),
  );
  return { ...app, caseId };
}

export function buildLocalFile(fields: Partial<LocalFile> = {}): LocalFile {
  return {
    uri: `file:///cache/${randomUUID()}`,
    name: 'bill.pdf',
    mime: 'application/pdf',
    sizeBytes: 20_000,
    ...fields,
  };
}

export async function chooseFiles({ device }: TestApp, ...files: LocalFile[]): Promise<void> {
  device.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressControl('Choose file');
}

export async function attachCameraPhoto(): Promise<void> {
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Use photo');
}

export async function sendNote(body: string): Promise<void> {
  await fillField('Add a note', body);
  await pressControl('Send note');
}

export async function listServerNotes({ manager, caseId }: CaseTestApp): Promise<Note[]> {
  return (await manager.api.listNotes(caseId)).items;
}

/** Creates a note whose only attachment is pending, and returns a function that uploads it. */
export async function declareFile(api: CrmApi, caseId: string, file = buildLocalFile()) {
  const attachments = [{ file_name: file.name, mime: file.mime, size_bytes: file.sizeBytes }];
  const note = await api.createNote(caseId, { attachments }, randomUUID());
  return async function uploadFile() {
    for (const { id } of note.attachments) {
      await api.uploadAttachment({
        noteId: note.id,
        attachmentId: id,
        file,
        onProgress: jest.fn(),
      });
    }
  };
}

export async function createUploadedFile(
  api: CrmApi,
  caseId: string,
  file?: LocalFile,
): Promise<void> {
  const uploadFile = await declareFile(api, caseId, file);
  await uploadFile();
}

export function scrollTimelineToRow(rowIndex: number): Promise<void> {
  return scrollList(screen.getByTestId('case-timeline'), rowIndex);
}
