import { act, fireEvent, screen } from '@testing-library/react-native';

import { openListedCase } from '../../../../dev/testing/caseDetailActions';
import {
  attachCameraPhoto,
  buildLocalFile,
  chooseFiles,
  launchCaseDetail,
  listServerNotes,
  sendNote,
} from '../../../../dev/testing/noteActions';
import {
  advanceTime,
  fillField,
  pressControl,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';

const getInput = () => screen.getByLabelText('Add a note');

const buildNumberedFiles = (fileCount: number) =>
  Array.from({ length: fileCount }, (_, index) => buildLocalFile({ name: `${index + 1}.pdf` }));

/** Holds the next storage write, and returns a function that completes or fails it. */
function pauseNextWrite({ device: { keyValueStorage } }: TestApp) {
  let settleWrite: (error?: Error) => void;
  jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise<void>((resolve, reject) => {
      settleWrite = (error) => (error ? reject(error) : resolve());
    });
    keyValueStorage.items.set(key, value);
  });
  return async (error?: Error) => {
    settleWrite(error);
    await advanceTime();
  };
}

describe('sending', () => {
  test('saves the note and empties the input', async () => {
    const app = await launchCaseDetail();
    await sendNote('  Checked the bill. ');
    expect(await listServerNotes(app)).toMatchObject([{ body: 'Checked the bill.' }]);
    expect(getInput()).toHaveDisplayValue('');
  });

  test('is disabled for text that is only spaces', async () => {
    await launchCaseDetail();
    await fillField('Add a note', ' \n ');
    expect(screen.getByRole('button', { name: 'Send note' })).toBeDisabled();
  });

  test('a double tap sends once', async () => {
    const app = await launchCaseDetail();
    await fillField('Add a note', 'Checked the bill.');
    const sendButton = screen.getByRole('button', { name: 'Send note' });
    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await advanceTime();
    expect(app.network.listRequests('createNote')).toHaveLength(1);
  });

  test('text typed while the note is being stored becomes the next draft', async () => {
    const app = await launchCaseDetail();
    await fillField('Add a note', 'First');
    const finishWrite = pauseNextWrite(app);
    await pressControl('Send note');
    expect(getInput()).toHaveDisplayValue('');
    await fillField('Add a note', 'Second');
    await finishWrite();
    expect(await listServerNotes(app)).toMatchObject([{ body: 'First' }]);
    expect(getInput()).toHaveDisplayValue('Second');
  });

  test('a note that cannot be stored returns to the input, before newer text', async () => {
    const app = await launchCaseDetail();
    await fillField('Add a note', 'First');
    const finishWrite = pauseNextWrite(app);
    await pressControl('Send note');
    await fillField('Add a note', 'Second');
    await finishWrite(new Error('disk is full'));
    expect(getInput()).toHaveProp('value', 'First\nSecond');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  });

  test('accepts 2,000 code points that include an emoji', async () => {
    const body = `${'a'.repeat(1999)}👍`;
    const app = await launchCaseDetail();
    await sendNote(body);
    expect(await listServerNotes(app)).toMatchObject([{ body }]);
  });

  test('keeps text of 2,001 code points, and says how much to remove', async () => {
    const app = await launchCaseDetail();
    await sendNote('a'.repeat(2001));
    expect(
      screen.getByText('A note can have up to 2,000 characters. Remove 1 character.'),
    ).toBeVisible();
    expect(getInput()).toHaveDisplayValue('a'.repeat(2001));
    expect(await listServerNotes(app)).toEqual([]);
  });

  test('a template fills the focused input', async () => {
    await launchCaseDetail();
    fireEvent(getInput(), 'focus');
    await pressControl('Bill checked');
    expect(getInput()).toHaveDisplayValue('Checked the bill.');
  });
});

describe('the draft', () => {
  test('survives leaving the case', async () => {
    await launchCaseDetail();
    await fillField('Add a note', 'Half typed');
    await pressControl('Back');
    await openListedCase();
    expect(getInput()).toHaveDisplayValue('Half typed');
  });

  test('survives a restart with its files', async () => {
    const app = await launchCaseDetail();
    await fillField('Add a note', 'Half typed');
    await chooseFiles(app, buildLocalFile());
    await app.restartApp();
    await openListedCase();
    await pressControl('Send note');
    expect(await listServerNotes(app)).toMatchObject([
      { body: 'Half typed', attachments: [{ file_name: 'bill.pdf', upload_state: 'uploaded' }] },
    ]);
  });

  test('survives a status change', async () => {
    await launchCaseDetail();
    await fillField('Add a note', 'Half typed');
    await pressControl('Start work');
    expect(screen.getByText('Status: New → In progress')).toBeVisible();
    expect(getInput()).toHaveDisplayValue('Half typed');
  });

  test('does not appear under another case', async () => {
    await launchCaseDetail(({ agent }) => createTestCase(agent.api, { title: 'Late delivery' }));
    await fillField('Add a note', 'Half typed');
    await pressControl('Back');
    await pressControl(/Late delivery/);
    expect(getInput()).toHaveDisplayValue('');
  });
});

describe('attaching', () => {
  test('a photo with no text is saved', async () => {
    const app = await launchCaseDetail();
    await attachCameraPhoto();
    await pressControl('Send note');
    expect(await listServerNotes(app)).toMatchObject([
      { body: '', attachments: [{ mime: 'image/jpeg', upload_state: 'uploaded' }] },
    ]);
  });

  test.each([
    [0, 'scan.pdf is empty, so it wasn’t attached.'],
    [10_485_761, 'scan.pdf is larger than 10 MB, so it wasn’t attached.'],
  ])(
    'a file of %i bytes is refused, and the rest of the note stays',
    async (sizeBytes, expectedMessage) => {
      const app = await launchCaseDetail();
      await fillField('Add a note', 'See the bill.');
      await chooseFiles(app, buildLocalFile({ name: 'scan.pdf', sizeBytes }), buildLocalFile());
      expect(screen.getByText(expectedMessage)).toBeVisible();
      await pressControl('Send note');
      expect(await listServerNotes(app)).toMatchObject([
        { body: 'See the bill.', attachments: [{ file_name: 'bill.pdf' }] },
      ]);
    },
  );

  test('a file of exactly 10 MB is accepted', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, buildLocalFile({ sizeBytes: 10_485_760 }));
    expect(screen.getByRole('button', { name: 'Remove bill.pdf' })).toBeVisible();
  });

  test('a sixth file is refused, and the first five stay', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, ...buildNumberedFiles(6));
    expect(screen.getByText('6.pdf wasn’t attached. A note can have up to 5 files.')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Remove [1-5]\.pdf$/ })).toHaveLength(5);
  });

  test('files refused for one reason share one message', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, ...buildNumberedFiles(20));
    expect(screen.getByRole('alert')).toHaveTextContent(/15 files weren’t attached/);
  });

  test('the camera does not open for a sixth file', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, ...buildNumberedFiles(5));
    await pressControl('Camera');
    expect(screen.getByText('A note can have up to 5 files.')).toBeVisible();
    expect(screen.queryByTestId('viewfinder')).toBeNull();
  });

  test('a name over 255 code points is shortened', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, buildLocalFile({ name: `${'x'.repeat(300)}.pdf` }));
    await pressControl('Send note');
    expect(await listServerNotes(app)).toMatchObject([
      { attachments: [{ file_name: `${'x'.repeat(244)}…xxxxxx.pdf` }] },
    ]);
  });

  test('a file that the phone cannot store is reported', async () => {
    const app = await launchCaseDetail();
    app.device.fileStorage.storeFile.mockRejectedValueOnce(new Error('disk is full'));
    await chooseFiles(app, buildLocalFile());
    expect(screen.getByText(/^bill\.pdf couldn’t be saved on this phone/)).toBeVisible();
  });

  test('a failure of the picker is reported', async () => {
    const app = await launchCaseDetail();
    app.device.filePicker.pickFiles.mockRejectedValueOnce(new Error('provider is unavailable'));
    await pressControl('Choose file');
    expect(screen.getByText('Couldn’t attach that file. Please try again.')).toBeVisible();
  });

  test('removing a file deletes its stored copy', async () => {
    const app = await launchCaseDetail();
    await chooseFiles(app, buildLocalFile());
    await pressControl('Remove bill.pdf');
    expect(screen.queryByText('bill.pdf')).toBeNull();
    expect(app.device.fileStorage.storedPaths.size).toBe(0);
  });
});
