import { screen } from '@testing-library/react-native';

import {
  buildLocalFile,
  chooseFiles,
  launchCaseDetail,
  listServerNotes,
  sendNote,
} from '../../../../dev/testing/noteActions';
import { pressControl } from '../../../../dev/testing/testApp';
import type { LocalFile } from '../../domain/localFile';
import type { CrmErrorCode } from '../../services/api/CrmError';

async function sendFailingNote(
  requestName: 'createNote' | 'uploadAttachment',
  code: CrmErrorCode,
  ...files: LocalFile[]
) {
  const app = await launchCaseDetail();
  const restoreRequests = app.network.failRequests(requestName, code);
  await chooseFiles(app, ...files);
  await sendNote('See the bill.');
  return { app, restoreRequests };
}

test('a note that timed out shows the error with Retry', async () => {
  await sendFailingNote('createNote', 'timeout');
  expect(screen.getByText('The server took too long.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

describe('a refused note', () => {
  test('stays with its reason', async () => {
    await sendFailingNote('createNote', 'not_found');
    expect(screen.getByText('See the bill.')).toBeVisible();
    expect(screen.getByText('This isn’t available at your store.')).toBeVisible();
  });

  test('is sent after Retry', async () => {
    const { app, restoreRequests } = await sendFailingNote('createNote', 'not_found');
    restoreRequests();
    await pressControl('Retry');
    expect(await listServerNotes(app)).toMatchObject([{ body: 'See the bill.' }]);
  });

  test('shares its text at once when it has no files', async () => {
    const { app } = await sendFailingNote('createNote', 'not_found');
    await pressControl('Share');
    expect(app.device.sharing.shareText).toHaveBeenCalledWith('See the bill.');
  });

  test('shares the file that the user chooses', async () => {
    const { app } = await sendFailingNote('createNote', 'not_found', buildLocalFile());
    await pressControl('Share');
    await pressControl('bill.pdf');
    expect(app.device.sharing.shareFile.mock.calls).toMatchObject([[{ name: 'bill.pdf' }]]);
  });

  test('stays when the user declines to discard it', async () => {
    await sendFailingNote('createNote', 'not_found');
    await pressControl('Discard');
    await pressControl('Keep');
    expect(screen.getByText('See the bill.')).toBeVisible();
  });

  test('is deleted with its files after confirmation', async () => {
    const { app } = await sendFailingNote('createNote', 'not_found', buildLocalFile());
    await pressControl('Discard');
    await pressControl('Discard');
    expect(screen.queryByText('See the bill.')).toBeNull();
    expect(app.device.fileStorage.storedPaths.size).toBe(0);
  });
});

describe('a refused file', () => {
  test('stays with its reason', async () => {
    await sendFailingNote('uploadAttachment', 'payload_too_large', buildLocalFile());
    expect(screen.getByText('bill.pdf wasn’t sent')).toBeVisible();
    expect(screen.getByText('This is too large to send.')).toBeVisible();
  });

  test('can be shared', async () => {
    const { app } = await sendFailingNote(
      'uploadAttachment',
      'payload_too_large',
      buildLocalFile(),
    );
    await pressControl('Share');
    expect(app.device.sharing.shareFile.mock.calls).toMatchObject([[{ name: 'bill.pdf' }]]);
  });

  test('is discarded without the note’s text', async () => {
    const { app } = await sendFailingNote(
      'uploadAttachment',
      'payload_too_large',
      buildLocalFile(),
    );
    await pressControl('Discard');
    await pressControl('Discard');
    expect(await listServerNotes(app)).toMatchObject([{ body: 'See the bill.', attachments: [] }]);
  });

  test('offers no Share when the phone has lost it', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, buildLocalFile());
    app.device.fileStorage.storedPaths.clear();
    await pressControl('Send note');
    expect(screen.getByText('The file is no longer on this phone.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});
