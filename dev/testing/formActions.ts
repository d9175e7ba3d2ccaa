import { TextInput } from 'react-native';

import { fillField, pressControl } from './testApp';
import type { CaseDetail, CustomerContact } from '../../mobile/src/domain/models';

export async function searchMobileNumber(text: string): Promise<void> {
  await pressControl('Search', 'tab');
  await fillField('Mobile number', text);
}

export async function searchCaseNumber(text: string): Promise<void> {
  await pressControl('Search', 'tab');
  await pressControl('Case', 'radio');
  await fillField('Case number', text);
  await pressControl('Find case');
}

export async function openCustomerProfile({ mobile }: CustomerContact): Promise<void> {
  await searchMobileNumber(mobile);
  await pressControl('View profile');
}

export async function openNewCustomerForm(mobile: string): Promise<void> {
  await searchMobileNumber(mobile);
  await pressControl('Create customer with this number');
}

export async function openNewCaseForm({ mobile }: CustomerContact): Promise<void> {
  await searchMobileNumber(mobile);
  await pressControl('New Case');
}

export async function openEditCaseForm(savedCase: CaseDetail): Promise<void> {
  await searchCaseNumber(savedCase.case_number);
  await pressControl('Edit');
}

/** Returns the label of the input whose `focus` method the app called last. */
export function getLastFocusedLabel(): string | undefined {
  const focusedInputs = jest.mocked(TextInput.prototype.focus).mock.contexts as TextInput[];
  return focusedInputs.at(-1)?.props['aria-label'];
}
