import {
  countSelectedCases,
  emptySelection,
  fullSelection,
  isFullSelection,
  listSelectedIds,
  toggleCase,
} from './caseSelection';

const loadedCases = [{ id: 'first' }, { id: 'second' }];

test('a full selection counts the cases that are not loaded', () => {
  expect(countSelectedCases(fullSelection, loadedCases, 40)).toBe(40);
});

test('toggling a case of a full selection excludes only that case', () => {
  expect(countSelectedCases(toggleCase(fullSelection, 'first'), loadedCases, 40)).toBe(39);
});

test('toggling a case twice restores a full selection', () => {
  expect(isFullSelection(toggleCase(toggleCase(fullSelection, 'first'), 'first'))).toBe(true);
});

test('a selected case that has left the list is omitted', () => {
  const selection = toggleCase(toggleCase(emptySelection, 'closed'), 'second');

  expect(listSelectedIds(selection, loadedCases)).toEqual(['second']);
});
