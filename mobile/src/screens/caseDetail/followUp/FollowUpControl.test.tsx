import { screen } from '@testing-library/react-native';

import {
  applyUnannouncedChange,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { pressControl } from '../../../../../dev/testing/testApp';

async function selectFollowUpOption(name: string) {
  await pressControl(/^Follow-up/);
  await pressControl(name);
}

function renderCaseWithFollowUp(date: string) {
  return renderCaseDetail((app) => applyUnannouncedChange(app, { follow_up_date: date }));
}

test.each([
  ['Tomorrow', '2027-01-09'],
  ['In 3 days', '2027-01-11'],
])('"%s" sets %s in two taps', async (optionName, expectedDate) => {
  const { getSavedCase } = await renderCaseDetail();

  await selectFollowUpOption(optionName);

  expect((await getSavedCase()).follow_up_date).toBe(expectedDate);
});

test('"Tomorrow" counts from the date in the store’s time zone', async () => {
  jest.setSystemTime(new Date('2027-01-08T19:00:00Z'));
  const { getSavedCase } = await renderCaseDetail();

  await selectFollowUpOption('Tomorrow');

  expect((await getSavedCase()).follow_up_date).toBe('2027-01-10');
});

test('a date can be picked from the calendar', async () => {
  await renderCaseDetail();
  await selectFollowUpOption('Pick a date');

  await pressControl('20 Jan 2027', 'checkbox');

  expect(screen.getByRole('button', { name: 'Follow-up, 20 Jan' })).toBeVisible();
});

test('the calendar disables past dates', async () => {
  await renderCaseDetail();

  await selectFollowUpOption('Pick a date');

  expect(screen.getByRole('checkbox', { name: '7 Jan 2027' })).toBeDisabled();
});

test.each([
  ['2027-01-08', 'Due today'],
  ['2027-01-07', 'Overdue'],
])('a follow-up on %s is labelled "%s"', async (date, expectedLabel) => {
  await renderCaseWithFollowUp(date);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('a follow-up can be removed', async () => {
  await renderCaseWithFollowUp('2027-01-07');

  await selectFollowUpOption('Remove follow-up');

  expect(screen.getByRole('button', { name: 'Follow-up, Not set' })).toBeVisible();
});

test('Retry after a lost response is not reported as a conflict', async () => {
  const { app } = await renderCaseDetail();
  const restoreReads = app.network.failRequests('getCase', 'timeout');
  const restoreResponses = app.network.dropResponses('updateCase');
  await selectFollowUpOption('Tomorrow');
  restoreReads();
  restoreResponses();

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Follow-up, Tomorrow' })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a colleague’s different date is reported as a conflict and kept', async () => {
  const { app, getSavedCase } = await renderCaseDetail();
  applyUnannouncedChange(app, { follow_up_date: '2027-01-15' });

  await selectFollowUpOption('Tomorrow');

  expect(screen.getByText('This case was changed by someone else — reload.')).toBeVisible();
  expect((await getSavedCase()).follow_up_date).toBe('2027-01-15');
});
