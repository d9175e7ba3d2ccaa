import { fireEvent, screen } from '@testing-library/react-native';

import { buildStore } from '../../../../../dev/fakes/server/FakeBackend';
import {
  mixer,
  openListedCase,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../../dev/testing/testApp';

/** Scans a code as the connection drops, and leaves the case. */
async function queueOfflineScan() {
  const context = await renderCaseDetail();
  await pressControl('Scan');
  await context.app.setOnline(false);
  fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', mixer.ean);
  await advanceTime();
  await pressControl('Back');
  return context;
}

test('an unsent scan is listed on its case after a restart', async () => {
  const { app } = await queueOfflineScan();

  await app.restartApp();
  await openListedCase();

  expect(screen.getByText(`Adding ${mixer.ean}`)).toBeVisible();
});

test('sign-out warns about an unsent scan', async () => {
  await queueOfflineScan();
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');

  expect(screen.getByText(/^Your unsent/)).toBeVisible();
});

test('an unsent scan is added when its author signs in again', async () => {
  const { app, getSavedCase } = await queueOfflineScan();
  await app.signOut();
  await app.setOnline(true);

  await app.signIn();

  expect((await getSavedCase()).products).toMatchObject([{ name: mixer.name, quantity: 1 }]);
});

test('a scan that is discarded offline is never sent', async () => {
  const { app } = await queueOfflineScan();
  await openListedCase();

  await pressControl('Discard');
  await app.setOnline(true);

  expect(app.network.listRequests('addCaseProduct')).toEqual([]);
});

describe('a scan that is refused after a store transfer', () => {
  beforeEach(async () => {
    const { app } = await queueOfflineScan();
    const store = buildStore('Andheri');
    Object.assign(app.agent.profile, { store, store_id: store.id });
    await app.setOnline(true);
    await pressControl('Settings', 'tab');
  });

  test('is counted in Settings', () => {
    expect(screen.getByRole('button', { name: 'Waiting to send, 1 item' })).toBeVisible();
  });

  test('is listed in Waiting to send with the reason', async () => {
    await pressControl(/Waiting to send/);

    expect(screen.getByText(`Couldn’t add ${mixer.ean}`)).toBeOnTheScreen();
    expect(screen.getByText('This isn’t available at your store.')).toBeOnTheScreen();
  });

  test('can be discarded in Waiting to send', async () => {
    await pressControl(/Waiting to send/);

    await pressControl('Discard');

    expect(screen.getByText('Everything is sent')).toBeVisible();
  });
});
