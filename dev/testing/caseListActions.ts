import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceTime, fillField, pressControl } from './testApp';
import { createTestCase } from './testData';
import type { CaseDetail, NewCase } from '../../mobile/src/domain/models';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';

/** The sizes that the Jest set-up reports to FlashList. */
const rowHeight = 120;
const viewportSize = { width: 390, height: 844 };

/** Creates "Case 1" to "Case `caseCount`". The last is the newest. */
export async function createNumberedCases(
  api: CrmApi,
  caseCount: number,
  fields: Partial<NewCase> = {},
): Promise<CaseDetail[]> {
  const cases = [];
  for (let index = 1; index <= caseCount; index += 1) {
    cases.push(await createTestCase(api, { title: `Case ${index}`, ...fields }));
  }
  return cases;
}

export async function createCaseAt(api: CrmApi, instant: string, title: string): Promise<void> {
  const now = Date.now();
  jest.setSystemTime(new Date(instant));
  await createTestCase(api, { title });
  jest.setSystemTime(now);
}

export async function createFollowUpCase(api: CrmApi, date: string, title: string): Promise<void> {
  const { id, updated_at } = await createTestCase(api, { title });
  await api.updateCase(id, { updated_at, follow_up_date: date });
}

/** Counts the mounted rows, which are at most a screenful and a few more. */
export function countCaseRows(): number {
  return screen.queryAllByText(/ · C-\d+$/).length;
}

export async function scrollToRow(rowIndex: number): Promise<void> {
  const y = rowIndex * rowHeight;
  fireEvent.scroll(screen.getByLabelText('Open cases'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...viewportSize, height: y + viewportSize.height },
      layoutMeasurement: viewportSize,
    },
  });
  await advanceTime();
}

export async function pullToRefresh(): Promise<void> {
  const list = within(screen.getByLabelText('Open cases'));
  fireEvent(list.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

export async function applyFilters(...optionLabels: string[]): Promise<void> {
  await pressControl(/^Filter/);
  for (const label of optionLabels) await pressControl(label, 'checkbox');
  await pressControl('Show cases');
}

export async function searchCases(searchText: string): Promise<void> {
  await pressControl('Search this list');
  await fillField('Search cases', searchText);
}
