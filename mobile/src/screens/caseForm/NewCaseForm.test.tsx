import { fireEvent, screen } from '@testing-library/react-native';

import {
  getLastFocusedLabel,
  openCustomerProfile,
  openNewCaseForm,
} from '../../../../dev/testing/formActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer, moveTestCase } from '../../../../dev/testing/testData';

const title = 'Kettle does not heat';
const mobileLabel = 'Customer’s mobile number';

async function launchWithCustomer() {
  const app = createTestApp();
  const customer = await createTestCustomer(app.agent.api);
  await app.launchSignedIn();
  return { app, customer };
}

async function launchFilledForm() {
  const { app, customer } = await launchWithCustomer();
  await openNewCaseForm(customer);
  await fillField('Title', title);
  return app;
}

test('acceptance 5: a new complaint opens in Case Detail and appears in both lists', async () => {
  const { customer } = await launchWithCustomer();
  await openCustomerProfile(customer);
  await pressControl('New Case');
  await pressControl('Complaint', 'radio');
  await fillField('Title', title);

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: /^C-\d{6}$/ })).toBeVisible();
  expect(screen.getByText('New')).toBeVisible();
  expect(screen.getByText('You')).toBeVisible();
  await pressControl('Back');
  await pressControl('Back');
  for (const tabName of ['Store Cases', 'My Cases']) {
    await pressControl(tabName, 'tab');
    expect(screen.getByText(title)).toBeVisible();
  }
});

test('from Store Cases, a complaint for a known customer takes three taps besides typing', async () => {
  const { app, customer } = await launchWithCustomer();

  await pressControl('New case');
  expect(screen.getByLabelText(mobileLabel)).toHaveProp('autoFocus', true);
  await fillField(mobileLabel, customer.mobile);
  await pressControl('Select Asha Rao');
  expect(getLastFocusedLabel()).toBe('Title');
  await fillField('Title', title);
  await pressControl('Save case');

  expect(app.backend.database.cases).toMatchObject([
    { customer_id: customer.id, type: 'complaint', title },
  ]);
});

test('every chosen value is saved', async () => {
  const app = await launchFilledForm();
  await pressControl('Request', 'radio');
  await pressControl('Category, General');
  await pressControl('Exchange', 'radio');
  await pressControl('High', 'radio');
  await fillField('Description', 'Bought last week.');

  await pressControl('Save case');

  expect(app.backend.database.cases).toMatchObject([
    { type: 'request', category: 'Exchange', priority: 'high', description: 'Bought last week.' },
  ]);
});

test('changing the type resets a category that the new type lacks', async () => {
  await launchFilledForm();
  await pressControl('Category, General');
  await pressControl('Product quality', 'radio');

  await pressControl('Enquiry', 'radio');

  expect(screen.getByRole('button', { name: 'Category, General' })).toBeVisible();
});

test('an empty form names the missing customer and title, and focuses the first', async () => {
  await launchWithCustomer();
  await pressControl('New case');

  await pressControl('Save case');

  expect(screen.getByText('Find the customer by mobile number and select them')).toBeVisible();
  expect(screen.getByText('Enter a title of at least 3 characters')).toBeVisible();
  expect(getLastFocusedLabel()).toBe(mobileLabel);
});

test('a title of 119 letters and one emoji is accepted', async () => {
  await launchFilledForm();
  const longestTitle = `${'a'.repeat(119)}👍`;
  await fillField('Title', longestTitle);

  await pressControl('Save case');

  expect(screen.getByRole('heading', { name: longestTitle })).toBeVisible();
});

test('a title of 121 letters is refused', async () => {
  await launchFilledForm();
  await fillField('Title', 'a'.repeat(121));

  await pressControl('Save case');

  expect(screen.getByText('Use up to 120 characters. This has 121.')).toBeVisible();
});

test('a double tap saves once', async () => {
  const app = await launchFilledForm();
  const saveButton = screen.getByRole('button', { name: 'Save case' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(app.network.listRequests('createCase')).toHaveLength(1);
});

test('Back from the saved case does not return to the form', async () => {
  await launchFilledForm();
  await pressControl('Save case');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Search' })).toBeVisible();
});

test('a slow save shows progress', async () => {
  const app = await launchFilledForm();
  app.network.pauseRequests('createCase');

  await pressControl('Save case');

  expect(screen.getByRole('button', { name: 'Save case' })).toBeBusy();
});

test('a save that ends after the form was closed leaves the current screen open', async () => {
  const app = await launchFilledForm();
  const resumeRequests = app.network.pauseRequests('createCase');
  await pressControl('Save case');
  await pressControl('Close');

  resumeRequests();
  await advanceTime();

  expect(screen.getByText('Case saved')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Search' })).toBeVisible();
});

test('Retry sends what the form holds now', async () => {
  const app = await launchFilledForm();
  const restoreRequests = app.network.failRequests('createCase', 'timeout');
  await pressControl('Save case');
  restoreRequests();
  await fillField('Title', 'Kettle leaks');

  await pressControl('Retry');

  expect(app.backend.database.cases).toMatchObject([{ title: 'Kettle leaks' }]);
});

describe('with a number that has no customer', () => {
  async function launchCustomerForm() {
    const context = await launchWithCustomer();
    await pressControl('New case');
    await fillField('Title', title);
    await fillField(mobileLabel, '9876543210');
    await pressControl('Create customer with this number');
    await fillField('Name', 'Imran Sheikh');
    return context;
  }

  test('the created customer is selected and the typed text stays', async () => {
    await launchCustomerForm();

    await pressControl('Save customer');

    expect(screen.getByRole('button', { name: 'Change customer' })).toBeVisible();
    expect(screen.getByText('Imran Sheikh')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });

  test('the existing customer of a corrected number can be selected', async () => {
    const { customer } = await launchCustomerForm();
    await fillField('Mobile number', customer.mobile);
    await pressControl('Save customer');

    await pressControl('Use customer');

    expect(screen.getByRole('button', { name: 'Change customer' })).toBeVisible();
    expect(screen.getByText('Asha Rao')).toBeVisible();
  });
});

test('the hint about an open case links to that case', async () => {
  const { app, customer } = await launchWithCustomer();
  await createTestCase(app.colleague.api, { customer_id: customer.id });
  await openNewCaseForm(customer);
  expect(screen.getByText('Already has an open case')).toBeVisible();

  await pressControl('View');

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
});

test('the hint about several open cases links to the profile', async () => {
  const { app, customer } = await launchWithCustomer();
  await createTestCase(app.colleague.api, { customer_id: customer.id });
  await createTestCase(app.colleague.api, { customer_id: customer.id });
  await openNewCaseForm(customer);

  await pressControl('View');

  expect(screen.getByRole('heading', { name: 'Open cases' })).toBeVisible();
});

test('a closed case gives no hint', async () => {
  const { app, customer } = await launchWithCustomer();
  const { id } = await createTestCase(app.agent.api, { customer_id: customer.id });
  await moveTestCase(app.agent.api, id, 'closed');

  await openNewCaseForm(customer);

  expect(screen.queryByText(/Already has/)).toBeNull();
});
