import { screen } from '@testing-library/react-native';

import { applyLiveChange } from '../../../../dev/testing/caseDetailActions';
import { getLastFocusedLabel, openNewCustomerForm } from '../../../../dev/testing/formActions';
import { createTestApp, fillField, pressControl } from '../../../../dev/testing/testApp';
import { createTestCustomer } from '../../../../dev/testing/testData';
import { CrmError } from '../../services/api/CrmError';

const mobile = '9876543210';

async function launchForm() {
  const app = createTestApp();
  await app.launchSignedIn();
  await openNewCustomerForm(mobile);
  return app;
}

async function launchFilledForm() {
  const app = await launchForm();
  await fillField('Name', 'Asha Rao');
  return app;
}

async function launchFormWithLostResponse() {
  const app = await launchFilledForm();
  const restoreResponses = app.network.dropResponses('createCustomer');
  await pressControl('Save customer');
  restoreResponses();
  return app;
}

test('acceptance 3: a customer created from an empty search opens as a profile', async () => {
  await launchForm();
  await fillField('Name', 'Asha Rao');

  await pressControl('Save customer');

  expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
  expect(screen.getByText('+91 98765 43210')).toBeVisible();
});

test('acceptance 4: the mobile number 12345 blocks saving', async () => {
  const app = await launchFilledForm();
  await fillField('Mobile number', '12345');

  await pressControl('Save customer');

  expect(screen.getByText('Enter a valid 10-digit mobile number')).toBeVisible();
  expect(app.network.listRequests('createCustomer')).toEqual([]);
});

test('Back from the new profile returns to Search, which now has the match', async () => {
  await launchFilledForm();
  await pressControl('Save customer');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'View profile' })).toBeVisible();
});

test('a failed validation focuses the first invalid field', async () => {
  await launchFilledForm();
  await fillField('Email', 'asha@');
  await fillField('Mobile number', '12345');

  await pressControl('Save customer');

  expect(getLastFocusedLabel()).toBe('Mobile number');
});

test('a name that is too long is kept, with its length and the limit', async () => {
  await launchForm();
  await fillField('Name', 'a'.repeat(81));

  await pressControl('Save customer');

  expect(screen.getByText('Use up to 80 characters. This has 81.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(81));
});

test('a field error from the server appears on its field and focuses it', async () => {
  const app = await launchFilledForm();
  app.network.interceptRequests('createCustomer', () => {
    throw new CrmError('validation_failed', 'email is invalid', { fields: { email: 'invalid' } });
  });
  await fillField('Email', 'asha,rao@example.com');

  await pressControl('Save customer');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a valid email address/);
  expect(getLastFocusedLabel()).toBe('Email');
});

test('a duplicate mobile number links to the existing customer', async () => {
  const app = await launchFilledForm();
  await createTestCustomer(app.colleague.api, { name: 'Imran Sheikh', mobile });
  await pressControl('Save customer');
  expect(screen.getByText('Customer already exists')).toBeVisible();

  await pressControl('View customer');

  expect(screen.getByRole('heading', { name: 'Imran Sheikh' })).toBeVisible();
});

test('changing the mobile number removes the duplicate notice', async () => {
  const app = await launchFilledForm();
  await createTestCustomer(app.colleague.api, { mobile });
  await pressControl('Save customer');

  await fillField('Mobile number', '9876543211');

  expect(screen.queryByText('Customer already exists')).toBeNull();
});

test('a retry after a lost response opens the customer and reports no duplicate', async () => {
  await launchFormWithLostResponse();

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'Asha Rao' })).toBeVisible();
});

test('text typed after a lost response continues as an edit of the saved customer', async () => {
  await launchFormWithLostResponse();
  await fillField('City', 'Mysuru');

  await pressControl('Save customer');

  expect(screen.getByRole('heading', { name: 'Edit customer' })).toBeVisible();
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Mysuru');
});

test('continuing as an edit keeps a colleague’s change', async () => {
  const app = await launchFormWithLostResponse();
  for (const { id, updated_at } of app.backend.database.customers) {
    await applyLiveChange(() =>
      app.manager.api.updateCustomer(id, { updated_at, loyalty_id: 'L42' }),
    );
  }
  await fillField('City', 'Mysuru');

  await pressControl('Save customer');

  expect(screen.getByLabelText('Loyalty ID')).toHaveDisplayValue('L42');
});

test('another mobile number after a lost response is a separate customer', async () => {
  const app = await launchFormWithLostResponse();
  await fillField('Name', 'Imran Sheikh');
  await fillField('Mobile number', '9876543211');

  await pressControl('Save customer');

  expect(app.backend.database.customers).toMatchObject([
    { name: 'Asha Rao', mobile },
    { name: 'Imran Sheikh', mobile: '9876543211' },
  ]);
});

test('a draft survives a restart', async () => {
  const app = await launchFilledForm();

  await app.restartApp();
  await openNewCustomerForm(mobile);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Rao');
});

test('a draft does not appear under another mobile number', async () => {
  await launchFilledForm();
  await pressControl('Close');

  await openNewCustomerForm('9876543211');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('offline, Save is disabled with a notice', async () => {
  const app = await launchFilledForm();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Save customer' })).toBeDisabled();
  expect(screen.getByText(/You can save when you reconnect/)).toBeVisible();
});
