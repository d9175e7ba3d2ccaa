import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  applyUnannouncedChange,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, fillField, pressControl } from '../../../../../dev/testing/testApp';
import { moveTestCase } from '../../../../../dev/testing/testData';
import type { OpenCaseStatus } from '../../../domain/models';

const conflictMessage = 'This case was changed by someone else — reload.';

function renderCaseWithStatus(status: OpenCaseStatus) {
  return renderCaseDetail(async (app, caseId) => {
    if (status !== 'new') await moveTestCase(app.agent.api, caseId, status);
  });
}

function listStatusButtons(): string[] {
  return screen
    .queryAllByRole('button', { name: /^(Start work|Resume work|Reopen|Hold|Resolve|Close case)$/ })
    .map((button) => String(button.props.accessibilityLabel));
}

test.each<[OpenCaseStatus, string[]]>([
  ['new', ['Start work', 'Hold', 'Resolve']],
  ['in_progress', ['Resolve', 'Hold']],
  ['on_hold', ['Resume work', 'Resolve']],
  ['resolved', ['Close case', 'Reopen']],
])('status %s offers %j', async (status, expectedButtons) => {
  await renderCaseWithStatus(status);

  expect(listStatusButtons()).toEqual(expectedButtons);
});

test.each<[string, OpenCaseStatus, string]>([
  ['Start work', 'new', 'In progress'],
  ['Hold', 'in_progress', 'On hold'],
  ['Resume work', 'on_hold', 'In progress'],
  ['Reopen', 'resolved', 'In progress'],
])('"%s" changes status %s to "%s"', async (buttonName, status, expectedLabel) => {
  await renderCaseWithStatus(status);

  await pressControl(buttonName);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('a half-typed note stays after a status change', async () => {
  await renderCaseDetail();
  await fillField('Add a note', 'Checked the bi');

  await pressControl('Start work');

  expect(screen.getByText('In progress')).toBeVisible();
  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Checked the bi');
});

test('a double tap sends one request', async () => {
  const { app } = await renderCaseDetail();
  const button = screen.getByRole('button', { name: 'Start work' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(app.network.listRequests('changeCaseStatus')).toHaveLength(1);
});

test('cancelling the confirmation leaves the case resolved', async () => {
  const { getSavedCase } = await renderCaseWithStatus('resolved');
  await pressControl('Close case');

  await pressControl('Cancel');

  expect((await getSavedCase()).status).toBe('resolved');
});

test('acceptance 12: a closed case offers no transitions', async () => {
  await renderCaseWithStatus('resolved');

  await pressControl('Close case');
  await pressControl('Close case');

  expect(screen.getByText('This case is closed')).toBeVisible();
  expect(listStatusButtons()).toEqual([]);
});

test.each(['Store Cases', 'My Cases'])(
  'acceptance 12: a closed case is absent from %s',
  async (tabName) => {
    await renderCaseWithStatus('resolved');
    await pressControl('Close case');
    await pressControl('Close case');

    await pressControl('Back');
    await pressControl(tabName, 'tab');

    expect(screen.getByText(/^No open cases/)).toBeVisible();
    expect(screen.queryByText('Mixer jar cracked')).toBeNull();
  },
);

test('a change to an outdated case shows the conflict message', async () => {
  const { app } = await renderCaseDetail();
  applyUnannouncedChange(app, { status: 'on_hold' });

  await pressControl('Start work');

  expect(screen.getByText(conflictMessage)).toBeVisible();
});

test('Reload replaces the conflict message with the current case', async () => {
  const { app } = await renderCaseDetail();
  applyUnannouncedChange(app, { status: 'on_hold' });
  await pressControl('Start work');

  await pressControl('Reload');

  expect(screen.getByText('On hold')).toBeVisible();
  expect(screen.queryByText(conflictMessage)).toBeNull();
});

test('Retry after a lost response changes the status once', async () => {
  const { app, getSavedCase } = await renderCaseDetail();
  app.network.pauseRequests('getCase');
  const restoreResponses = app.network.dropResponses('changeCaseStatus');
  await pressControl('Start work');
  restoreResponses();

  await pressControl('Retry');

  expect(screen.getByText('In progress')).toBeVisible();
  expect((await getSavedCase()).notes).toHaveLength(1);
});

test('a lost response shows no error once a live update confirms the change', async () => {
  const { app } = await renderCaseDetail();
  app.network.dropResponses('changeCaseStatus');

  await pressControl('Start work');

  expect(screen.getByText('In progress')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});
