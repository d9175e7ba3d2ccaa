import { fireEvent, screen } from '@testing-library/react-native';

import { openCustomerProfile } from '../../../../dev/testing/formActions';
import { advanceTime, createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase, createTestCustomer, moveTestCase } from '../../../../dev/testing/testData';

const pageSize = 30;

async function createAppWithCustomer() {
  const app = createTestApp();
  const customer = await createTestCustomer(app.agent.api, {
    mobile: '9876543210',
    email: 'asha@example.com',
    city: 'Mysuru',
    loyalty_id: 'LY-204871',
  });

  async function addCase(title: string, status: 'new' | 'closed' = 'new') {
    const { id } = await createTestCase(app.agent.api, { customer_id: customer.id, title });
    if (status === 'closed') await moveTestCase(app.agent.api, id, status);
  }

  async function launchProfile() {
    await app.launchSignedIn();
    await openCustomerProfile(customer);
  }

  return { app, customer, addCase, launchProfile };
}

/** The mocked layout makes each row 120 high. */
async function scrollPastFirstPage() {
  for (const offset of [pageSize * 100, pageSize * 110]) {
    fireEvent.scroll(screen.getByRole('heading', { name: 'Asha Rao' }), {
      nativeEvent: { contentOffset: { x: 0, y: offset } },
    });
    await advanceTime();
  }
}

test('the profile shows the customer’s details', async () => {
  const { launchProfile } = await createAppWithCustomer();

  await launchProfile();

  for (const text of ['+91 98765 43210', 'asha@example.com', 'Mysuru', 'LY-204871']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('acceptance 11: Call opens the dialer with the customer’s number', async () => {
  const { app, launchProfile } = await createAppWithCustomer();
  await launchProfile();

  await pressControl('Call');

  expect(app.device.dialer.openDialer).toHaveBeenCalledWith('+919876543210');
});

test('Call is hidden on a device that cannot place calls', async () => {
  const { app, launchProfile } = await createAppWithCustomer();
  app.device.dialer.canPlaceCalls.mockResolvedValue(false);

  await launchProfile();

  expect(screen.queryByRole('button', { name: /Call/ })).toBeNull();
});

test('acceptance 6: the customer’s case list has no filter control', async () => {
  const { addCase, launchProfile } = await createAppWithCustomer();
  await addCase('Late delivery');

  await launchProfile();

  expect(screen.getByText('Late delivery')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Filter/ })).toBeNull();
});

test('another customer’s case is not listed', async () => {
  const { app, launchProfile } = await createAppWithCustomer();
  await createTestCase(app.agent.api);

  await launchProfile();

  expect(screen.getByText('No open cases at this store.')).toBeVisible();
});

test('the summary band counts open and past cases', async () => {
  const { addCase, launchProfile } = await createAppWithCustomer();
  await addCase('Late delivery');
  await addCase('Gift wrap', 'closed');
  await addCase('Wrong price', 'closed');

  await launchProfile();

  for (const label of ['Open here: 1', 'Past cases: 2', 'Customer since: Jan 2027']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('a past case opens its Case Detail', async () => {
  const { addCase, launchProfile } = await createAppWithCustomer();
  await addCase('Gift wrap', 'closed');
  await launchProfile();

  await pressControl(/Gift wrap/);

  expect(screen.getByRole('heading', { name: 'C-000001' })).toBeVisible();
});

test.each(['new', 'closed'] as const)(
  'scrolling loads the next page of %s cases',
  async (status) => {
    const { addCase, launchProfile } = await createAppWithCustomer();
    await addCase('Oldest case', status);
    for (let index = 0; index < pageSize; index += 1) await addCase(`Case ${index}`, status);
    await launchProfile();

    await scrollPastFirstPage();

    expect(screen.getByText('Oldest case')).toBeVisible();
  },
);

test('past cases that failed to load can be retried', async () => {
  const { app, addCase, launchProfile } = await createAppWithCustomer();
  await addCase('Gift wrap', 'closed');
  const restoreRequests = app.network.failRequests('getCustomerHistory', 'timeout');
  await launchProfile();
  restoreRequests();

  await pressControl('Retry');

  expect(screen.getByText('Gift wrap')).toBeVisible();
});

test('a failed refresh keeps the details', async () => {
  const { app, launchProfile } = await createAppWithCustomer();
  app.network.failRequests('getCustomer', 'timeout');

  await launchProfile();

  expect(screen.getByText('Couldn’t refresh')).toBeVisible();
  expect(screen.getByText('asha@example.com')).toBeVisible();
});

describe('offline, when only one of the customer’s cases is cached', () => {
  beforeEach(async () => {
    const { app, customer, addCase } = await createAppWithCustomer();
    await addCase('Late delivery');
    await app.launchSignedIn();
    await app.setOnline(false);
    await openCustomerProfile(customer);
  });

  test('the profile shows the details and that case', () => {
    expect(screen.getByText('asha@example.com')).toBeVisible();
    expect(screen.getByText('Late delivery')).toBeVisible();
  });

  test('only Call is enabled', () => {
    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'New Case' })).toBeDisabled();
  });
});
