import { screen } from '@testing-library/react-native';

import { applyLiveChange } from '../../../../dev/testing/caseDetailActions';
import { openNewCaseForm } from '../../../../dev/testing/formActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer } from '../../../../dev/testing/testData';
import type { CustomerContact } from '../../domain/models';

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

async function launchFormWithChangedCase() {
  const { app, customer } = await launchFormWithLostResponse();
  for (const { id, updated_at } of app.backend.database.cases) {
    const changes = { updated_at, title: 'Kettle sparks', priority: 'high' } as const;
    await applyLiveChange(() => app.manager.api.updateCase(id, changes));
  }
  return { app, customer };
}

async function selectCustomer({ name, mobile }: CustomerContact) {
  await fillField('Customer’s mobile number', mobile);
  await pressControl(`Select ${name}`);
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
  await selectCustomer(otherCustomer);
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
  await selectCustomer(otherCustomer);
  await fillField('Title', title);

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

test('a case for another customer after a lost response is a separate case', async () => {
  const { app, customer, otherCustomer } = await launchFormWithLostResponse();
  await pressControl('Change customer');
  await selectCustomer(otherCustomer);
  await fillField('Title', 'Needs a copy of the bill');

  await pressControl('Save case');

  expect(app.backend.database.cases).toMatchObject([
    { customer_id: customer.id, title },
    { customer_id: otherCustomer.id, title: 'Needs a copy of the bill' },
  ]);
});

test('continuing as an edit reports a colleague’s change as a conflict', async () => {
  await launchFormWithChangedCase();
  await fillField('Description', 'Bought last week.');
  await pressControl('Save case');

  await pressControl('Save case');

  expect(screen.getByText('This case was changed by someone else — reload.')).toBeVisible();
});

test('continuing as an edit after a restart saves only the changes since the request', async () => {
  const { app, customer } = await launchFormWithChangedCase();
  await fillField('Description', 'Bought last week.');
  await app.restartApp();
  await openNewCaseForm(customer);
  await pressControl('Save case');
  await pressControl('Save case');
  await pressControl('Reload');

  await pressControl('Save case');

  expect(app.backend.database.cases).toMatchObject([
    { title: 'Kettle sparks', priority: 'high', description: 'Bought last week.' },
  ]);
});

test('text typed in a reopened form survives the response to the earlier save', async () => {
  const { app } = await launchFilledForm();
  const resumeRequests = app.network.pauseRequests('createCase');
  await pressControl('Save case');
  await pressControl('Close');
  await pressControl('New Case');
  await fillField('Description', 'Wants a refund');
  await pressControl('Close');

  resumeRequests();
  await advanceTime();

  await pressControl('New Case');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Wants a refund');
});

test('New Case on a profile opened from the form leaves no second form in the stack', async () => {
  const { app, customer } = await launchFilledForm();
  await applyLiveChange(() => createTestCase(app.agent.api, { customer_id: customer.id }));
  await applyLiveChange(() => createTestCase(app.agent.api, { customer_id: customer.id }));
  await pressControl('View');

  await pressControl('New Case');
  await pressControl('Save case');
  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeVisible();
});

test('a form in which only a customer was selected leaves no draft', async () => {
  const { app, customer, listDraftKeys } = await launchForm();
  await app.restartApp();
  await pressControl('New case');
  await selectCustomer(customer);

  await pressControl('Close');

  expect(listDraftKeys()).toEqual([]);
});

test('selecting a customer in an empty form restores their draft with its idempotency key', async () => {
  const { app, customer } = await launchFormWithLostResponse();
  await app.restartApp();
  await pressControl('New case');
  await selectCustomer(customer);

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
  expect(app.backend.database.cases).toHaveLength(1);
});

test('selecting a customer who has a draft keeps the text typed so far', async () => {
  const { app, customer } = await launchFilledForm();
  await app.restartApp();
  await pressControl('New case');
  await fillField('Title', 'Needs a copy of the bill');

  await selectCustomer(customer);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Needs a copy of the bill');
});
