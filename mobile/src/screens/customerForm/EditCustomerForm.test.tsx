import { screen } from '@testing-library/react-native';

import { openCustomerProfile } from '../../../../dev/testing/formActions';
import { createTestApp, fillField, pressControl } from '../../../../dev/testing/testApp';
import { createTestCustomer } from '../../../../dev/testing/testData';

async function launchForm() {
  const app = createTestApp();
  const customer = await createTestCustomer(app.agent.api, { city: 'Mysuru' });
  await app.launchSignedIn();
  await openCustomerProfile(customer);
  await pressControl('Edit');
  return { app, customer };
}

async function launchFormWithConflict() {
  const { app, customer } = await launchForm();
  await fillField('Name', 'Asha Rao Kulkarni');
  await app.colleague.api.updateCustomer(customer.id, {
    city: 'Pune',
    updated_at: customer.updated_at,
  });
  await pressControl('Save customer');
}

test('saving returns to the profile, which shows the change', async () => {
  await launchForm();
  await fillField('Name', 'Asha Rao Kulkarni');

  await pressControl('Save customer');

  expect(screen.getByRole('heading', { name: 'Asha Rao Kulkarni' })).toBeVisible();
});

test('an emptied optional field is cleared', async () => {
  const { app, customer } = await launchForm();
  await fillField('City', '');

  await pressControl('Save customer');

  expect(await app.agent.api.getCustomer(customer.id)).toMatchObject({ city: null });
});

test('another customer’s mobile number is refused', async () => {
  const { app } = await launchForm();
  const otherCustomer = await createTestCustomer(app.colleague.api);
  await fillField('Mobile number', otherCustomer.mobile);

  await pressControl('Save customer');

  expect(screen.getByText('Customer already exists')).toBeVisible();
});

test('a conflict is worded for a customer', async () => {
  await launchFormWithConflict();

  expect(screen.getByText('This customer was changed by someone else — reload.')).toBeVisible();
});

test('saving after a reload keeps the changes of both people', async () => {
  await launchFormWithConflict();
  await pressControl('Reload');

  await pressControl('Save customer');

  expect(screen.getByRole('heading', { name: 'Asha Rao Kulkarni' })).toBeVisible();
  expect(screen.getByText('Pune')).toBeVisible();
});

test('a draft does not appear under another customer', async () => {
  const { app } = await launchForm();
  const otherCustomer = await createTestCustomer(app.agent.api);
  await fillField('City', 'Pune');
  await app.restartApp();

  await openCustomerProfile(otherCustomer);
  await pressControl('Edit');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('');
});
