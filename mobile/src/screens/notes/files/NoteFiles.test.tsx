import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openListedCase } from '../../../../../dev/testing/caseDetailActions';
import {
  attachCameraPhoto,
  buildLocalFile,
  chooseFiles,
  createUploadedFile,
  declareFile,
  launchCaseDetail,
  listServerNotes,
  sendNote,
} from '../../../../../dev/testing/noteActions';
import { advanceTime, pressControl } from '../../../../../dev/testing/testApp';
import type { LocalFile } from '../../../domain/localFile';

const getFileControl = (name: string | RegExp) => screen.getByRole('button', { name });

function launchWithUploadedFile(fields?: Partial<LocalFile>) {
  return launchCaseDetail(({ colleague, caseId }) =>
    createUploadedFile(colleague.api, caseId, buildLocalFile(fields)),
  );
}

describe('uploading', () => {
  test('acceptance 10: a note with a camera photo appears with a thumbnail marked uploaded', async () => {
    await launchCaseDetail();
    await attachCameraPhoto();
    await sendNote('The jar split at the base.');
    expect(screen.getByText('The jar split at the base.')).toBeVisible();
    expect(getFileControl(/\.jpg, Uploaded$/)).toContainElement(
      screen.getByTestId('attachment-image'),
    );
  });

  test('acceptance 10: an offline note stays pending across a restart, and uploads after reconnecting', async () => {
    const app = await launchCaseDetail();
    await app.setOnline(false);
    await attachCameraPhoto();
    await sendNote('The jar split at the base.');
    expect(screen.getAllByText('Pending')).toHaveLength(2);

    await app.restartApp();
    await openListedCase();
    expect(getFileControl(/\.jpg, Pending$/)).toContainElement(screen.getByTestId('local-image'));

    await app.setOnline(true);
    expect(getFileControl(/\.jpg, Uploaded$/)).toContainElement(
      screen.getByTestId('attachment-image'),
    );
    expect(await listServerNotes(app)).toMatchObject([
      { body: 'The jar split at the base.', attachments: [{ upload_state: 'uploaded' }] },
    ]);
  });

  test('a photo queued before sign-out is hidden from the next user, and uploads as its author’s', async () => {
    const app = await launchCaseDetail();
    await app.setOnline(false);
    await attachCameraPhoto();
    await sendNote('The jar split at the base.');
    await pressControl('Back');
    await app.signOut();

    await app.setOnline(true);
    await app.signIn(app.colleague);
    await openListedCase();
    expect(screen.getByText(/^No notes yet/)).toBeVisible();
    expect(screen.queryByTestId('local-image')).toBeNull();
    expect(await listServerNotes(app)).toEqual([]);
    await pressControl('Back');
    await app.signOut();

    await app.signIn(app.agent);
    expect(await listServerNotes(app)).toMatchObject([
      { author_id: app.agent.profile.id, attachments: [{ upload_state: 'uploaded' }] },
    ]);
  });

  test('shows the progress that the transfer reports', async () => {
    const app = await launchCaseDetail();
    app.network.pauseRequests('uploadAttachment');
    await chooseFiles(app, buildLocalFile());
    await pressControl('Send note');
    act(() => app.network.listRequests('uploadAttachment')[0]?.[0].onProgress(0.42));
    expect(getFileControl('bill.pdf, Uploading')).toHaveTextContent(/42%/);
  });

  test('announces that a file is uploaded', async () => {
    const app = await launchCaseDetail();
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await chooseFiles(app, buildLocalFile());
    await pressControl('Send note');
    expect(announceSpy).toHaveBeenCalledWith('bill.pdf, Uploaded');
  });

  test('a tap on a file marked Retry uploads it', async () => {
    const app = await launchCaseDetail();
    const restoreRequests = app.network.failRequests('uploadAttachment', 'forbidden');
    await chooseFiles(app, buildLocalFile());
    await pressControl('Send note');
    restoreRequests();
    await pressControl('bill.pdf, Retry');
    expect(getFileControl('bill.pdf, Uploaded')).toBeVisible();
  });
});

describe('opening', () => {
  test('a file named बिल 50%.pdf keeps that name in the timeline and on download', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, buildLocalFile({ name: 'बिल 50%.pdf' }));
    await pressControl('Send note');
    expect(screen.getByText('बिल 50%.pdf')).toBeVisible();
    await pressControl('बिल 50%.pdf, Uploaded');
    expect(app.device.sharing.openFile.mock.calls).toMatchObject([[{ name: 'बिल 50%.pdf' }]]);
  });

  test('a download shows its progress', async () => {
    const app = await launchWithUploadedFile();
    app.network.pauseRequests('downloadAttachment');
    await pressControl('bill.pdf, Uploaded');
    act(() => app.network.listRequests('downloadAttachment')[0]?.[1](0.6));
    expect(getFileControl('bill.pdf, Opening')).toHaveTextContent(/60%/);
  });

  test('a failed download says why', async () => {
    const app = await launchWithUploadedFile();
    await app.setOnline(false);
    await pressControl('bill.pdf, Uploaded');
    expect(screen.getByText('Couldn’t open bill.pdf. No connection')).toBeOnTheScreen();
  });

  test('a photo opens in the viewer', async () => {
    await launchWithUploadedFile({ name: 'jar.jpg', mime: 'image/jpeg' });
    await pressControl('jar.jpg, Uploaded');
    expect(screen.getByRole('heading', { name: 'jar.jpg' })).toBeVisible();
  });

  test('an image without a thumbnail opens through the system', async () => {
    const app = await launchWithUploadedFile({ name: 'jar.heic', mime: 'image/heic' });
    await pressControl('jar.heic, Uploaded');
    expect(app.device.sharing.openFile.mock.calls).toMatchObject([[{ name: 'jar.heic' }]]);
  });

  test('a queued file opens offline', async () => {
    const app = await launchCaseDetail();
    await app.setOnline(false);
    await chooseFiles(app, buildLocalFile());
    await pressControl('Send note');
    await pressControl('bill.pdf, Pending');
    expect(app.device.sharing.openFile.mock.calls).toMatchObject([[{ name: 'bill.pdf' }]]);
  });
});

describe('a file that neither the server nor this phone has', () => {
  test('a colleague’s pending file is explained, and cannot be discarded', async () => {
    await launchCaseDetail(({ colleague, caseId }) => declareFile(colleague.api, caseId));
    await pressControl('bill.pdf, Pending');
    expect(
      screen.getByText('It will open here once Rohit Verma’s phone has sent it.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('a colleague’s pending file turns uploaded when it arrives', async () => {
    const { colleague, caseId } = await launchCaseDetail();
    const uploadFile = await declareFile(colleague.api, caseId);
    await advanceTime();
    await uploadFile();
    await advanceTime();
    expect(getFileControl('bill.pdf, Uploaded')).toBeVisible();
  });

  test('a colleague’s failed file says what to do', async () => {
    await launchCaseDetail(async ({ backend, colleague, caseId }) => {
      await declareFile(colleague.api, caseId);
      const notes = backend.database.cases.flatMap((record) => record.notes);
      for (const attachment of notes.flatMap((note) => note.attachments)) {
        attachment.upload_state = 'failed';
      }
    });
    await pressControl('bill.pdf, Not sent');
    expect(screen.getByText(/Ask them to attach it again/)).toBeOnTheScreen();
  });

  test('its author can discard it', async () => {
    const app = await launchCaseDetail(({ agent, caseId }) => declareFile(agent.api, caseId));
    await pressControl('bill.pdf, Pending');
    await pressControl('Discard');
    expect(screen.queryByRole('button', { name: /^bill\.pdf/ })).toBeNull();
    expect(await listServerNotes(app)).toMatchObject([{ attachments: [] }]);
  });

  test('a note that had only that file then says that it was removed', async () => {
    await launchCaseDetail(({ agent, caseId }) => declareFile(agent.api, caseId));
    await pressControl('bill.pdf, Pending');
    await pressControl('Discard');
    expect(screen.getByText('Attachment removed')).toBeVisible();
  });
});
