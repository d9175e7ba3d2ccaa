import { fireEvent, screen } from '@testing-library/react-native';

import { searchMobileNumber } from '../../../../dev/testing/formActions';
import { advanceTime, createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer } from '../../../../dev/testing/testData';

const mobile = '9876543210';
const matchName = 'Asha Rao, +91 98765 43210';

async function launchWithCustomer() {
  const app = createTestApp();
  const customer = await createTestCustomer(app.agent.api, { mobile });
  await app.launchSignedIn();
  return { app, customer };
}

test.each([mobile, '+91 98765 43210', '९८७६५४३२१०'])('%p finds the customer', async (text) => {
  await launchWithCustomer();

  await searchMobileNumber(text);

  expect(screen.getByRole('button', { name: matchName })).toBeVisible();
});

test('pressing the match opens the profile', async () => {
  await launchWithCustomer();
  await searchMobileNumber(mobile);

  await pressControl(matchName);

  expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
});

test('nine digits send no request', async () => {
  const { app } = await launchWithCustomer();

  await searchMobileNumber('987654321');

  expect(app.network.listRequests('findCustomerByMobile')).toEqual([]);
});

test('more digits can follow a typed 91 without an error', async () => {
  await launchWithCustomer();

  await searchMobileNumber('91987654321');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('digits that cannot start a mobile number show an error', async () => {
  await launchWithCustomer();

  await searchMobileNumber('12345');

  expect(screen.getByText('Enter a valid 10-digit mobile number')).toBeVisible();
});

test('submitting an incomplete number shows an error', async () => {
  await launchWithCustomer();
  await searchMobileNumber('98765');

  fireEvent(screen.getByLabelText('Mobile number'), 'submitEditing');

  expect(screen.getByText('Enter a valid 10-digit mobile number')).toBeVisible();
});

test('Clear removes the number and its match', async () => {
  await launchWithCustomer();
  await searchMobileNumber(mobile);

  await pressControl('Clear');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('');
  expect(screen.queryByText('Asha Rao')).toBeNull();
});

test('a slow search shows progress', async () => {
  const { app } = await launchWithCustomer();
  app.network.pauseRequests('findCustomerByMobile');

  await searchMobileNumber(mobile);

  expect(screen.getByRole('progressbar')).toBeVisible();
});

test('a failed search can be retried', async () => {
  const { app } = await launchWithCustomer();
  const restoreRequests = app.network.failRequests('findCustomerByMobile', 'timeout');
  await searchMobileNumber(mobile);
  restoreRequests();

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: matchName })).toBeVisible();
});

test('offline, a customer who was found before a restart is found again', async () => {
  const { app } = await launchWithCustomer();
  await searchMobileNumber(mobile);
  await app.setOnline(false);
  await app.restartApp();

  await searchMobileNumber(mobile);

  expect(screen.getByRole('button', { name: matchName })).toBeVisible();
});

test('offline, the customer of a listed case is found', async () => {
  const { app, customer } = await launchWithCustomer();
  await createTestCase(app.colleague.api, { customer_id: customer.id });
  await advanceTime();
  await app.setOnline(false);

  await searchMobileNumber(mobile);

  expect(screen.getByRole('button', { name: matchName })).toBeVisible();
});

test('offline, an uncached number is not reported as having no customer', async () => {
  const { app } = await launchWithCustomer();
  await app.setOnline(false);

  await searchMobileNumber(mobile);

  expect(screen.getByText('Not saved on this phone')).toBeVisible();
  expect(screen.queryByText('Create customer with this number')).toBeNull();
});

test('a search typed offline runs on reconnection', async () => {
  const { app } = await launchWithCustomer();
  await app.setOnline(false);
  await searchMobileNumber(mobile);

  await app.setOnline(true);

  expect(screen.getByRole('button', { name: matchName })).toBeVisible();
});
