import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, RefreshControl } from 'react-native';

import { advanceTime, fillField, pressControl, scrollList } from './testApp';

/** Counts the mounted rows, which are at most a screenful and a few more. */
export function countCaseRows(): number {
  return screen.queryAllByText(/^C-\d+$/).length;
}

export function scrollToRow(rowIndex: number): Promise<void> {
  return scrollList(screen.getByLabelText('Open cases'), rowIndex);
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

/** Returns a function that presses Android's Back button. Call this before launching the app. */
export function mockBackButton(): () => Promise<void> {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async function pressBackButton() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    // Android calls the newest handler first, and stops at one that returns true.
    act(() => void [...handlers].reverse().some((handler) => handler(event)));
    await advanceTime();
  };
}
