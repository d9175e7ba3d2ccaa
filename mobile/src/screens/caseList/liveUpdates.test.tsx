import { screen } from '@testing-library/react-native';

import { scrollToRow } from '../../../../dev/testing/caseListActions';
import { createNumberedCases } from '../../../../dev/testing/caseListData';
import { advanceTime, createTestApp, type TestApp } from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';
import * as rowContentModule from '../common/CaseRowContent';

const rowRenderSpy = jest.spyOn(rowContentModule, 'CaseRowContent');

function listRenderedTitles(): string[] {
  return rowRenderSpy.mock.calls.map(([{ summary }]) => summary.title);
}

function countStorePageRequests(app: TestApp): number {
  return app.network.listRequests('listCases').filter(([{ scope }]) => scope === 'store').length;
}

async function launchWithTenPagesLoaded() {
  const app = createTestApp();
  const cases = await createNumberedCases(app.colleague.api, 300);
  await app.launchSignedIn();
  for (let rowIndex = 24; rowIndex < 300; rowIndex += 30) await scrollToRow(rowIndex);
  await scrollToRow(0);
  rowRenderSpy.mockClear();

  /** Edits every second one of the newest 40 cases, 10 ms apart. */
  async function editTwentyCases() {
    for (const { id, updated_at } of cases.slice(-40).filter((_, index) => index % 2 === 0)) {
      await app.colleague.api.updateCase(id, { updated_at, title: 'Edited' });
      await advanceTime(10);
    }
    await advanceTime();
  }
  return { app, editTwentyCases };
}

test('a status change by a colleague appears within a second', async () => {
  const app = createTestApp();
  const { id } = await createTestCase(app.colleague.api);
  await app.launchSignedIn();

  await moveTestCase(app.colleague.api, id, 'on_hold');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /Mixer jar cracked/ })).toHaveTextContent(/On hold/);
});

test('a case that a colleague closes leaves the list', async () => {
  const app = createTestApp();
  const { id } = await createTestCase(app.colleague.api);
  await app.launchSignedIn();

  await moveTestCase(app.colleague.api, id, 'closed');
  await advanceTime();

  expect(screen.getByText('No open cases for this store.')).toBeVisible();
});

describe('with 300 rows loaded', () => {
  test('a burst of 20 live edits refetches each of the 10 pages once', async () => {
    const { app, editTwentyCases } = await launchWithTenPagesLoaded();
    const initialRequestCount = countStorePageRequests(app);

    await editTwentyCases();

    expect(countStorePageRequests(app) - initialRequestCount).toBe(10);
  });

  test('a burst of 20 live edits renders no unchanged row', async () => {
    const { editTwentyCases } = await launchWithTenPagesLoaded();

    await editTwentyCases();

    expect(new Set(listRenderedTitles())).toEqual(new Set(['Edited']));
  });

  test('a new case, which shifts every index, renders no mounted row again', async () => {
    const { app } = await launchWithTenPagesLoaded();
    const mountedTitles = screen.getAllByText(/^Case \d+$/).flatMap((text) => text.children);

    await createTestCase(app.colleague.api, { title: 'Inserted' });
    await advanceTime();

    expect(listRenderedTitles()).toContain('Inserted');
    expect(listRenderedTitles().filter((title) => mountedTitles.includes(title))).toEqual([]);
  });
});
