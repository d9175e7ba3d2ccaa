import { screen } from '@testing-library/react-native';

import {
  applyLiveChange,
  openListedCase,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { fillField, pressControl } from '../../../../../dev/testing/testApp';
import { moveTestCase } from '../../../../../dev/testing/testData';

const noteLabel = 'How was it resolved?';
const cardTitle = 'Your resolution wasn’t sent';
const resolution = 'Refunded 499 in cash';

async function renderClosedCaseWithDraft(text = resolution) {
  const context = await renderCaseDetail();
  await pressControl('Resolve');
  await fillField(noteLabel, text);
  await pressControl('Cancel');
  await applyLiveChange(() => moveTestCase(context.app.manager.api, context.caseId, 'closed'));
  return context;
}

test('a resolution draft is shown after a colleague closes the case', async () => {
  await renderClosedCaseWithDraft();

  expect(screen.getByText(cardTitle)).toBeVisible();
  expect(screen.getByText(resolution)).toBeVisible();
});

test('"Save as note" moves the draft to the timeline', async () => {
  const { getSavedCase } = await renderClosedCaseWithDraft();

  await pressControl('Save as note');

  expect((await getSavedCase()).notes[0]).toMatchObject({ kind: 'comment', body: resolution });
  expect(screen.queryByText(cardTitle)).toBeNull();
});

test('"Save as note" opens a draft that is too long for editing', async () => {
  await renderClosedCaseWithDraft('a'.repeat(2001));

  await pressControl('Save as note');

  expect(screen.getByText(/up to 2,000 characters/)).toBeVisible();
});

test.each([
  ['Discard', 0],
  ['Cancel', 1],
])('answering the discard question with "%s" leaves %i drafts', async (answer, expectedCount) => {
  await renderClosedCaseWithDraft();
  await pressControl('Discard');

  await pressControl(answer);

  expect(screen.queryAllByText(resolution)).toHaveLength(expectedCount);
});

test('a draft whose resolution was committed as the app was killed is removed', async () => {
  const { app } = await renderCaseDetail();
  await pressControl('Resolve');
  await fillField(noteLabel, resolution);
  const restoreResponses = app.network.interceptRequests('changeCaseStatus', (handleRequest) => {
    handleRequest();
    return new Promise(jest.fn());
  });
  await pressControl('Resolve');
  restoreResponses();

  await app.restartApp();
  await openListedCase();
  await pressControl('Reopen');
  await pressControl('Resolve');

  expect(screen.getByLabelText(noteLabel)).toHaveDisplayValue('');
});
