import { screen } from '@testing-library/react-native';

import { countCaseRows, pullToRefresh, scrollToRow } from '../../../../dev/testing/caseListActions';
import { createFollowUpCase, createNumberedCases } from '../../../../dev/testing/caseListData';
import { advanceTime, createTestApp, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

describe('content', () => {
  test('a row shows the number, type, title, customer, status and created date', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api);

    await app.launchSignedIn();

    expect(screen.getByRole('button', { name: /Mixer jar cracked/ })).toHaveTextContent(
      /Complaint.*C-000001.*New.*Mixer jar cracked.*Asha Rao · Today, 11:40/,
    );
  });

  test.each([
    ['2027-01-08', 'Due today'],
    ['2027-01-07', 'Overdue'],
  ])('a follow-up date of %s is marked "%s"', async (date, expectedLabel) => {
    const app = createTestApp();
    await createFollowUpCase(app.agent.api, date, 'Call about refund');

    await app.launchSignedIn();

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  test('the header names the store and counts its open cases', async () => {
    const app = createTestApp();
    await createNumberedCases(app.colleague.api, 2);
    await moveTestCase(app.agent.api, (await createTestCase(app.agent.api)).id, 'closed');

    await app.launchSignedIn();

    expect(screen.getByText('Indiranagar · 2 open')).toBeVisible();
  });

  test('My Cases omits the cases of colleagues', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api, { title: 'Exchange kurta' });
    await createTestCase(app.colleague.api);
    await app.launchSignedIn();

    await pressControl('My Cases', 'tab');

    expect(screen.getByText('Exchange kurta')).toBeVisible();
    expect(countCaseRows()).toBe(1);
  });

  test.each([
    ['Store Cases', 'No open cases for this store.'],
    ['My Cases', 'No open cases assigned to you.'],
  ])('%s with no cases shows "%s"', async (tabName, expectedTitle) => {
    await createTestApp().launchSignedIn();

    await pressControl(tabName, 'tab');

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('loading', () => {
  test('a skeleton shows until the first page arrives', async () => {
    const app = createTestApp();
    app.network.pauseRequests('listCases');

    await app.launchSignedIn();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('Retry loads a list that failed', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api);
    const restoreRequests = app.network.failRequests('listCases', 'timeout');
    await app.launchSignedIn();
    restoreRequests();

    await pressControl('Retry');

    expect(screen.getByText('Mixer jar cracked')).toBeVisible();
  });

  test('pull to refresh shows a change that sent no event', async () => {
    const app = createTestApp();
    await createTestCase(app.colleague.api);
    await app.launchSignedIn();
    app.colleague.profile.display_name = 'Rohan Verma';

    await pullToRefresh();

    expect(screen.getByText('Rohan')).toBeVisible();
  });

  test('a failed refresh shows its error above the loaded rows', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api);
    await app.launchSignedIn();
    app.network.failRequests('listCases', 'timeout');

    await pullToRefresh();

    expect(screen.getByText('Couldn’t refresh')).toBeVisible();
    expect(screen.getByText('Mixer jar cracked')).toBeVisible();
  });
});

describe('paging', () => {
  async function launchWithTwoPages() {
    const app = createTestApp();
    await createNumberedCases(app.colleague.api, 32);
    await app.launchSignedIn();
    return app;
  }

  test('scrolling to the end of page 1 loads page 2', async () => {
    await launchWithTwoPages();

    await scrollToRow(26);

    expect(screen.getByText('Case 1')).toBeVisible();
  });

  test('a case created after page 1 loads: page 2 repeats no row', async () => {
    const app = await launchWithTwoPages();
    // The event stream closes in the background, so page 1 is not refetched.
    await app.setAppState('background');
    await createTestCase(app.colleague.api);

    await scrollToRow(26);

    expect(screen.getAllByText('Case 3')).toHaveLength(1);
    expect(screen.getAllByText('Case 2')).toHaveLength(1);
  });

  test('Retry loads a page that failed', async () => {
    const app = await launchWithTwoPages();
    const restoreRequests = app.network.failRequests('listCases', 'timeout');
    await scrollToRow(26);
    expect(screen.getByText('Couldn’t load more')).toBeVisible();
    restoreRequests();

    await pressControl('Retry');

    expect(screen.getByText('Case 1')).toBeVisible();
  });

  test('reaching the end during a refresh loads page 2 afterwards', async () => {
    const app = await launchWithTwoPages();
    const resumeRequests = app.network.pauseRequests('listCases');
    await pullToRefresh();
    await scrollToRow(26);

    resumeRequests();
    await advanceTime();

    expect(screen.getByText('Case 1')).toBeVisible();
  });

  test('reaching the end while offline loads page 2 after reconnecting', async () => {
    const app = await launchWithTwoPages();
    await app.setOnline(false);
    await scrollToRow(26);

    await app.setOnline(true);

    expect(screen.getByText('Case 1')).toBeVisible();
  });
});

describe('offline', () => {
  test('a cold start shows the cached rows, the banner and the time of the last update', async () => {
    const app = createTestApp();
    await createTestCase(app.agent.api);
    await app.launchSignedIn();
    await app.setOnline(false);
    jest.setSystemTime(new Date('2027-01-08T09:00:00Z'));

    await app.restartApp();

    expect(screen.getByText('Mixer jar cracked')).toBeVisible();
    expect(screen.getByText('Offline · Updated 11:40. Editing is paused.')).toBeVisible();
  });

  test('a list that was never cached says so', async () => {
    const app = createTestApp();
    app.network.failRequests('listCases', 'timeout');
    await app.launchSignedIn();

    await app.setOnline(false);

    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  test('New case is disabled', async () => {
    const app = createTestApp();
    await app.launchSignedIn();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'New case' })).toBeDisabled();
  });
});
