import { screen } from '@testing-library/react-native';

import {
  applyLiveChange,
  applyUnannouncedChange,
  launchWithCase,
  openListedCase,
  renderCaseDetail,
} from '../../../../dev/testing/caseDetailActions';
import { fillField, pressControl, type TestApp } from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

function transferToColleagues(app: TestApp) {
  applyUnannouncedChange(app, {
    assignee_id: app.colleague.profile.id,
    created_by: app.manager.profile.id,
  });
}

/** Opens the case while only its list row is cached. */
async function renderCachedRow({ isOnline }: { isOnline: boolean }) {
  const { app } = await launchWithCase(({ network }) => network.failRequests('getCase', 'timeout'));
  await app.setOnline(isOnline);
  await openListedCase();
  return app;
}

test('the summary shows the fields of the case', async () => {
  await renderCaseDetail();

  const expectedTexts = [
    'C-000001',
    'New',
    'Complaint',
    'Medium priority',
    'Mixer jar cracked',
    'Split at the base.',
    'General',
    'You',
    'Today, 11:40',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
});

test('"Show more" expands a long description', async () => {
  const description = 'The jar leaks.'.repeat(30);
  await renderCaseDetail((app) => applyUnannouncedChange(app, { description }));
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 4);

  await pressControl('Show more');

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

test('the customer card opens the profile', async () => {
  await renderCaseDetail();

  await pressControl(/^Asha Rao, \+91/);

  expect(screen.getByRole('button', { name: /New case/i })).toBeVisible();
});

test('a colleague’s change appears live', async () => {
  const { app, caseId, getSavedCase } = await renderCaseDetail();
  const { updated_at } = await getSavedCase();

  await applyLiveChange(() =>
    app.manager.api.updateCase(caseId, { updated_at, title: 'Mixer lid cracked' }),
  );

  expect(screen.getByRole('heading', { name: 'Mixer lid cracked' })).toBeVisible();
});

test('an error on one case does not appear on a case opened from a toast', async () => {
  const { app } = await renderCaseDetail();
  app.network.failRequests('changeCaseStatus', 'timeout');
  await pressControl('Start work');
  await applyLiveChange(async () => {
    const { id, updated_at } = await createTestCase(app.manager.api, { title: 'Charged twice' });
    await app.manager.api.updateCase(id, { updated_at, assignee_id: app.agent.profile.id });
  });

  await pressControl('Open');

  expect(screen.getByRole('heading', { name: 'Charged twice' })).toBeVisible();
  expect(screen.queryByText('Couldn’t change the status')).toBeNull();
});

describe('with only the list row cached', () => {
  test('the case is shown while its detail loads', async () => {
    await renderCaseDetail(({ network }) => network.pauseRequests('getCase'));

    expect(screen.getByRole('heading', { name: 'Mixer jar cracked' })).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('Retry loads the detail after a failure', async () => {
    const app = await renderCachedRow({ isOnline: true });
    app.network.interceptRequests('getCase', (handleRequest) => handleRequest());

    await pressControl('Retry');

    expect(screen.getByText('Split at the base.')).toBeVisible();
  });

  test('the customer can be called offline', async () => {
    const app = await renderCachedRow({ isOnline: false });

    await pressControl('Call Asha Rao');

    expect(app.device.dialer.openDialer).toHaveBeenCalledTimes(1);
  });

  test('a note can be added offline', async () => {
    await renderCachedRow({ isOnline: false });

    await fillField('Add a note', 'Jar is on rack 4.');
    await pressControl('Send note');

    expect(screen.getByText('Jar is on rack 4.')).toBeVisible();
    expect(screen.getByText('Pending')).toBeVisible();
  });
});

test('every editing control is disabled offline', async () => {
  const { app } = await renderCaseDetail();

  await app.setOnline(false);

  for (const name of [
    'Edit',
    'Start work',
    'Hold',
    'Resolve',
    /^Follow-up/,
    'Scan',
    'Enter code',
  ]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('a failed refresh keeps the loaded case', async () => {
  const { app } = await renderCaseDetail();
  await pressControl('Back');
  app.network.failRequests('getCase', 'timeout');

  await openListedCase();

  expect(screen.getByText('Couldn’t refresh')).toBeVisible();
  expect(screen.getByText('Split at the base.')).toBeVisible();
});

test('a cached case that the server no longer finds is shown as not found', async () => {
  const { app } = await launchWithCase();
  app.backend.database.cases.pop();

  await openListedCase();

  expect(screen.getByRole('heading', { name: 'Case not found' })).toBeVisible();
  expect(screen.queryByText('Mixer jar cracked')).toBeNull();
});

describe('a case of colleagues', () => {
  test('names who can edit it', async () => {
    await renderCaseDetail(transferToColleagues);

    expect(
      screen.getByText('Only Rohit Verma, Meera Nair or a manager can edit this case'),
    ).toBeVisible();
  });

  test('offers no change', async () => {
    await renderCaseDetail(transferToColleagues);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Start work|Scan|Follow-up/ })).toBeNull();
  });

  test('has the note input', async () => {
    await renderCaseDetail(transferToColleagues);

    expect(screen.getByLabelText('Add a note')).toBeVisible();
  });
});

describe('a case that a colleague closes', () => {
  test('becomes read-only', async () => {
    const { app, caseId } = await renderCaseDetail();

    await applyLiveChange(() => moveTestCase(app.manager.api, caseId, 'closed'));

    expect(screen.queryByRole('button', { name: /Edit|Scan|Follow-up/ })).toBeNull();
    expect(screen.queryByLabelText('Add a note')).toBeNull();
  });

  test('keeps a half-typed note, which can still be sent', async () => {
    const { app, caseId, getSavedCase } = await renderCaseDetail();
    await fillField('Add a note', 'Customer wants the old jar back.');
    await applyLiveChange(() => moveTestCase(app.manager.api, caseId, 'closed'));

    await pressControl('Send note');

    expect((await getSavedCase()).notes[0]?.body).toBe('Customer wants the old jar back.');
  });
});
