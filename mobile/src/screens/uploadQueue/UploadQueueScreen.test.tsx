import { screen } from '@testing-library/react-native';

import {
  buildLocalFile,
  chooseFiles,
  launchCaseDetail,
  listServerNotes,
  sendNote,
} from '../../../../dev/testing/noteActions';
import { pressControl } from '../../../../dev/testing/testApp';

async function launchWithQueuedNote() {
  const app = await launchCaseDetail();
  await app.setOnline(false);
  await chooseFiles(app, buildLocalFile());
  await sendNote('See the bill.');
  await pressControl('Back');
  await pressControl('Settings', 'tab');
  await pressControl(/^Waiting to send/);
  return app;
}

test('lists a queued note with its case and the state of its file', async () => {
  await launchWithQueuedNote();
  expect(screen.getByText('C-000001')).toBeVisible();
  expect(screen.getByText('See the bill.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'bill.pdf, Pending' })).toBeVisible();
});

test('opens the case of a note', async () => {
  await launchWithQueuedNote();
  await pressControl('Open case C-000001');
  expect(screen.getByRole('heading', { name: 'Mixer jar cracked' })).toBeVisible();
});

test('shows the empty state once everything is sent', async () => {
  const app = await launchWithQueuedNote();
  await app.setOnline(true);
  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('keeps a refused note with its reason', async () => {
  const app = await launchWithQueuedNote();
  app.network.failRequests('createNote', 'not_found');
  await app.setOnline(true);
  expect(screen.getByText('See the bill.')).toBeVisible();
  expect(screen.getByText('This isn’t available at your store.')).toBeVisible();
});

test('a note discarded offline is never sent', async () => {
  const app = await launchWithQueuedNote();
  await pressControl('Discard');
  await pressControl('Discard');
  await app.setOnline(true);
  expect(await listServerNotes(app)).toEqual([]);
});
