import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  applyLiveChange,
  applyUnannouncedChange,
  openListedCase,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, fillField, pressControl } from '../../../../../dev/testing/testApp';
import { moveTestCase } from '../../../../../dev/testing/testData';
import type { CaseDetail } from '../../../domain/models';

const noteLabel = 'How was it resolved?';
const resolution = 'Refunded in cash.';

async function typeResolution(text = resolution) {
  await pressControl('Resolve');
  await fillField(noteLabel, text);
}

function listComments({ notes }: CaseDetail): string[] {
  return notes.filter(({ kind }) => kind === 'comment').map(({ body }) => body);
}

test('resolving saves the status with its note', async () => {
  const { getSavedCase } = await renderCaseDetail();
  await typeResolution();

  await pressControl('Resolve');

  expect(screen.getByText('Resolved')).toBeVisible();
  expect(listComments(await getSavedCase())).toEqual([resolution]);
});

test.each([
  ['a blank note', '  ', 'Write how the case was resolved'],
  ['a note of 2,001 characters', 'a'.repeat(2001), /up to 2,000 characters/],
])('%s is refused before any request', async (_name, text, expectedError) => {
  const { app } = await renderCaseDetail();
  await typeResolution(text);

  await pressControl('Resolve');

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(app.network.listRequests('changeCaseStatus')).toEqual([]);
});

test('the note is optional when the case has a comment', async () => {
  await renderCaseDetail((app, caseId) =>
    app.agent.api.createNote(caseId, { body: 'Replaced the jar.' }, randomUUID()),
  );
  await pressControl('Resolve');

  await pressControl('Resolve');

  expect(screen.getByText('Resolved')).toBeVisible();
});

test('a template is appended to the typed text', async () => {
  await renderCaseDetail();
  await typeResolution('Bill checked.');

  await pressControl('Replacement given');

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue(
    'Bill checked. Replacement given to the customer.',
  );
});

test('the text survives a restart', async () => {
  const { app } = await renderCaseDetail();
  await typeResolution();

  await app.restartApp();
  await openListedCase();
  await pressControl('Resolve');

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue(resolution);
});

test('the sheet of a reopened case starts empty', async () => {
  await renderCaseDetail();
  await typeResolution();
  await pressControl('Resolve');

  await pressControl('Reopen');
  await pressControl('Resolve');

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue('');
});

test('reloading after a conflict keeps the text for the next attempt', async () => {
  const { app, getSavedCase } = await renderCaseDetail();
  await typeResolution();
  applyUnannouncedChange(app, { priority: 'high' });
  await pressControl('Resolve');

  await pressControl('Reload');
  await pressControl('Resolve');

  expect(listComments(await getSavedCase())).toEqual([resolution]);
});

describe('a resolution whose response is lost', () => {
  beforeEach(async () => {
    const { app } = await renderCaseDetail();
    await typeResolution();
    const restoreResponses = app.network.dropResponses('changeCaseStatus');
    await pressControl('Resolve');
    restoreResponses();
    await advanceTime();
  });

  test('closes the sheet without an error once a live update confirms it', () => {
    expect(screen.queryByLabelText(noteLabel)).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('leaves no draft', async () => {
    await pressControl('Reopen');
    await pressControl('Resolve');

    expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue('');
  });
});

test('a colleague’s resolution does not confirm the user’s failed one', async () => {
  const { app, caseId } = await renderCaseDetail();
  await typeResolution();
  app.network.failRequests('changeCaseStatus', 'timeout');
  await pressControl('Resolve');

  await applyLiveChange(() => moveTestCase(app.manager.api, caseId, 'resolved'));

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue(resolution);
});

/** Commits the resolution, but lets neither its response nor a refetch confirm it. */
async function resolveWithoutConfirmation() {
  const context = await renderCaseDetail();
  await typeResolution();
  const resumeRefetch = context.app.network.pauseRequests('getCase');
  const restoreResponses = context.app.network.dropResponses('changeCaseStatus');
  await pressControl('Resolve');
  restoreResponses();
  return { ...context, resumeRefetch };
}

test('resolving again after a lost response stores the note once', async () => {
  const { getSavedCase } = await resolveWithoutConfirmation();

  await pressControl('Resolve');

  expect(screen.queryByLabelText(noteLabel)).toBeNull();
  expect(listComments(await getSavedCase())).toEqual([resolution]);
});

test('text that was edited before a late confirmation is kept', async () => {
  const { resumeRefetch } = await resolveWithoutConfirmation();
  await fillField(noteLabel, 'Refunded by UPI.');

  resumeRefetch();
  await advanceTime();

  expect(screen.getByText('Refunded by UPI.')).toBeVisible();
});

test('Retry sends text that was edited after the failure', async () => {
  const { app, getSavedCase } = await renderCaseDetail();
  await typeResolution();
  const restoreRequests = app.network.failRequests('changeCaseStatus', 'timeout');
  await pressControl('Resolve');
  restoreRequests();
  await fillField(noteLabel, 'Refunded by UPI.');

  await pressControl('Retry');

  expect(listComments(await getSavedCase())).toEqual(['Refunded by UPI.']);
});

test('a failure after the sheet was dismissed is shown on the screen', async () => {
  const { app } = await renderCaseDetail();
  await typeResolution();
  const resumeRequests = app.network.pauseRequests('changeCaseStatus');
  await pressControl('Resolve');
  await pressControl('Cancel');

  applyUnannouncedChange(app, { priority: 'high' });
  resumeRequests();
  await advanceTime();

  expect(screen.getByText('This case was changed by someone else — reload.')).toBeVisible();
});

test('the text can be saved as a note after a colleague resolves the case', async () => {
  const { app, caseId, getSavedCase } = await renderCaseDetail();
  await typeResolution();
  await applyLiveChange(() => moveTestCase(app.manager.api, caseId, 'resolved'));

  await pressControl('Save as note');

  expect(listComments(await getSavedCase())).toContain(resolution);
});
