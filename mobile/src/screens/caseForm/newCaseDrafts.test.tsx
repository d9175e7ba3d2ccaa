import { screen } from '@testing-library/react-native';

import { openNewCaseForm } from '../../../../dev/testing/formSteps';
import { createTestApp, fillField, pressControl } from '../../../../dev/testing/testApp';
import { createTestCustomer } from '../../../../dev/testing/testData';

const title = 'Kettle does not heat';

async function launchForm() {
  const app = createTestApp();
  const customer = await createTestCustomer(app.agent.api);
  const otherCustomer = await createTestCustomer(app.agent.api, { name: 'Imran Sheikh' });
  await app.launchSignedIn();
  await openNewCaseForm(customer);

  function listDraftKeys() {
    return [...app.device.keyValueStorage.items.keys()].filter((key) => key.includes('caseDrafts'));
  }

  return { app, customer, otherCustomer, listDraftKeys };
}

async function launchFilledForm() {
  const context = await launchForm();
  await fillField('Title', title);
  return context;
}

async function launchFormWithLostResponse() {
  const context = await launchFilledForm();
  const restoreResponses = context.app.network.dropResponses('createCase');
  await pressControl('Save case');
  restoreResponses();
  return context;
}

test('leaving says that the draft is kept', async () => {
  await launchFilledForm();

  await pressControl('Close');

  expect(screen.getByText('Draft kept on this phone')).toBeOnTheScreen();
});

test('an untouched form leaves no draft', async () => {
  const { listDraftKeys } = await launchForm();

  await pressControl('Close');

  expect(listDraftKeys()).toEqual([]);
  expect(screen.queryByText('Draft kept on this phone')).toBeNull();
});

test('deleting the typed text removes the draft', async () => {
  const { listDraftKeys } = await launchFilledForm();

  await fillField('Title', '');

  expect(listDraftKeys()).toEqual([]);
});

test('saving removes the draft', async () => {
  const { listDraftKeys } = await launchFilledForm();

  await pressControl('Save case');

  expect(listDraftKeys()).toEqual([]);
});

test('a draft is restored after a restart, with a notice', async () => {
  const { app, customer } = await launchFilledForm();

  await app.restartApp();
  await openNewCaseForm(customer);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  expect(screen.getByText('Draft restored')).toBeVisible();
});

test('a restored draft can be discarded', async () => {
  const { listDraftKeys } = await launchFilledForm();
  await pressControl('Close');
  await pressControl('New Case');

  await pressControl('Discard');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(listDraftKeys()).toEqual([]);
});

test('a draft does not appear under another customer', async () => {
  const { otherCustomer } = await launchFilledForm();
  await pressControl('Close');

  await openNewCaseForm(otherCustomer);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a draft moves to the customer who is selected in it', async () => {
  const { customer, otherCustomer } = await launchFilledForm();
  await pressControl('Change customer');
  await fillField('Customer’s mobile number', otherCustomer.mobile);
  await pressControl('Select Imran Sheikh');
  await pressControl('Close');

  await openNewCaseForm(customer);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  await pressControl('Close');
  await openNewCaseForm(otherCustomer);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});

test('a draft started from a list is restored there with its customer', async () => {
  const { app, otherCustomer } = await launchForm();
  await app.restartApp();
  await pressControl('New case');
  await fillField('Customer’s mobile number', otherCustomer.mobile);
  await pressControl('Select Imran Sheikh');

  await app.restartApp();
  await pressControl('New case');

  expect(screen.getByText('Imran Sheikh')).toBeVisible();
});

test('a draft is hidden from the next user of the phone', async () => {
  const { app, customer } = await launchFilledForm();
  await pressControl('Close');
  await app.signOut();
  await app.signIn(app.colleague);

  await openNewCaseForm(customer);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('the request waits until storage has the idempotency key', async () => {
  const { app } = await launchForm();
  jest.spyOn(app.device.keyValueStorage, 'setItem').mockReturnValue(new Promise(() => {}));
  await fillField('Title', title);

  await pressControl('Save case');

  expect(app.network.listRequests('createCase')).toEqual([]);
});

test('a case can be saved when the phone’s storage is full', async () => {
  const { app } = await launchForm();
  jest.spyOn(app.device.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await fillField('Title', title);

  await pressControl('Save case');

  expect(app.backend.database.cases).toMatchObject([{ title }]);
});

test('the app is killed after a case is committed and before the response: saving the restored draft leaves one case', async () => {
  const { app, customer } = await launchFilledForm();
  const restoreResponses = app.network.interceptRequests('createCase', (handleRequest) => {
    handleRequest();
    return new Promise(() => {});
  });
  await pressControl('Save case');
  restoreResponses();
  await app.restartApp();
  await openNewCaseForm(customer);

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
  expect(app.backend.database.cases).toHaveLength(1);
});

test('text typed after a lost response continues as an edit of the saved case', async () => {
  const { app } = await launchFormWithLostResponse();
  await fillField('Description', 'Bought last week.');

  await pressControl('Save case');
  expect(screen.getByText(/This was saved earlier/)).toBeVisible();
  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
  expect(app.backend.database.cases).toMatchObject([{ title, description: 'Bought last week.' }]);
});

test('a case typed after discarding a sent draft is a separate case', async () => {
  const { app } = await launchFormWithLostResponse();
  await pressControl('Close');
  await pressControl('New Case');
  await pressControl('Discard');
  await fillField('Title', 'Needs a copy of the bill');

  await pressControl('Save case');

  expect(app.backend.database.cases).toHaveLength(2);
});
