import { screen } from '@testing-library/react-native';

import { buildStore } from '../../../../dev/fakes/server/FakeBackend';
import { openListedCase } from '../../../../dev/testing/caseDetailActions';
import {
  openCustomerProfile,
  openNewCaseForm,
  openNewCustomerForm,
} from '../../../../dev/testing/formActions';
import { buildLocalFile, chooseFiles } from '../../../../dev/testing/noteActions';
import {
  createTestApp,
  fillField,
  pressControl,
  type TestApp,
} from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';
import type { Customer } from '../../domain/models';

const text = 'Unsaved text';

type WriteDraft = (context: { app: TestApp; customer: Customer }) => Promise<void>;

async function launchDraftList(writeDraft: WriteDraft) {
  const app = createTestApp();
  const { customer } = await createTestCase(app.agent.api);
  await app.launchSignedIn();
  await writeDraft({ app, customer });
  await app.restartApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Waiting to send/);
  return app;
}

const writeNote: WriteDraft = async ({ app }) => {
  await openListedCase();
  await fillField('Add a note', text);
  await chooseFiles(app, buildLocalFile());
};

const writeResolution: WriteDraft = async () => {
  await openListedCase();
  await pressControl('Resolve');
  await fillField('How was it resolved?', text);
};

const writeNewCase: WriteDraft = async ({ customer }) => {
  await openNewCaseForm(customer);
  await fillField('Title', text);
  await pressControl('High', 'radio');
};

const writeCaseEdit: WriteDraft = async () => {
  await openListedCase();
  await pressControl('Edit');
  await fillField('Description', text);
};

const writeNewCustomer: WriteDraft = async () => {
  await openNewCustomerForm('6123456780');
  await fillField('Name', text);
};

const writeCustomerEdit: WriteDraft = async ({ customer }) => {
  await openCustomerProfile(customer);
  await pressControl('Edit');
  await fillField('City', text);
};

const inputDrafts: [string, WriteDraft][] = [
  ['Note, C-000001', writeNote],
  ['New case, Asha Rao', writeNewCase],
  ['Edit case, C-000001', writeCaseEdit],
  ['New customer, +91 61234 56780', writeNewCustomer],
  ['Edit customer, Asha Rao', writeCustomerEdit],
];

test.each(inputDrafts)('Open restores the text of the draft "%s"', async (name, writeDraft) => {
  await launchDraftList(writeDraft);

  await pressControl(`Open draft: ${name}`);

  expect(screen.getByDisplayValue(text)).toBeVisible();
});

test('Open shows the case of a resolution draft', async () => {
  await launchDraftList(writeResolution);

  await pressControl('Open draft: Resolution, C-000001');

  expect(screen.getByRole('heading', { name: 'Mixer jar cracked' })).toBeVisible();
});

test.each([...inputDrafts, ['Resolution, C-000001', writeResolution]])(
  'Discard removes the draft "%s"',
  async (name, writeDraft) => {
    await launchDraftList(writeDraft);

    await pressControl(`Discard draft: ${name}`);
    await pressControl('Discard');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  },
);

test('Discard deletes the files of a note draft', async () => {
  const app = await launchDraftList(writeNote);
  const deleteFile = jest.spyOn(app.device.fileStorage, 'deleteFile');

  await pressControl(/^Discard draft/);
  await pressControl('Discard');

  expect(deleteFile).toHaveBeenCalledWith(expect.stringContaining('/attachments/'));
});

test('Share exports the changed fields with their labels', async () => {
  const app = await launchDraftList(writeNewCase);

  await pressControl(/^Share draft/);

  expect(app.device.sharing.shareText).toHaveBeenCalledWith(`Title: ${text}\nPriority: High`);
});

test('the file of a note draft can be shared after a store transfer', async () => {
  const app = await launchDraftList(async (context) => {
    await writeNote(context);
    const store = buildStore('Andheri');
    Object.assign(context.app.agent.profile, { store, store_id: store.id });
  });

  await pressControl('Share draft: Note, C-000001');
  await pressControl('bill.pdf');

  expect(app.device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'bill.pdf' }),
  );
});
