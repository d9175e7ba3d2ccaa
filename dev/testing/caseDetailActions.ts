import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, createTestApp, fillField, pressControl, type TestApp } from './testApp';
import { createTestCase } from './testData';
import type { Product } from '../../mobile/src/domain/models';
import type { CaseRecord } from '../fakes/server/fakeDatabase';
import { advanceTimestamp } from '../fakes/server/requestRules';

export const mixer = {
  id: randomUUID(),
  sku: 'MXG750',
  ean: '8901234567890',
  name: 'Mixer grinder',
  mrp: '123499.00',
} satisfies Product;

export const jar = {
  id: randomUUID(),
  sku: 'JAR150',
  ean: '012345678905',
  name: 'Steel jar',
  mrp: '649.00',
} satisfies Product;

export const unknownBarcode = '4006381333931';
export const invalidBarcode = '8901234567891';

type PrepareCase = (app: TestApp, caseId: string) => unknown;

/** Creates a catalog and a case of the agent's, and signs the agent in. */
export async function launchWithCase(prepareCase?: PrepareCase) {
  const app = createTestApp();
  app.backend.database.products.push(mixer, jar);
  const { id: caseId } = await createTestCase(app.agent.api, { description: 'Split at the base.' });
  await prepareCase?.(app, caseId);
  await app.launchSignedIn();
  return { app, caseId, getSavedCase: () => app.agent.api.getCase(caseId) };
}

export function openListedCase(): Promise<void> {
  return pressControl(/Mixer jar cracked/);
}

export async function renderCaseDetail(prepareCase?: PrepareCase) {
  const context = await launchWithCase(prepareCase);
  await openListedCase();
  return context;
}

/** Sends a request from another phone, and lets the app handle its live event. */
export async function applyLiveChange(sendRequest: () => Promise<unknown>): Promise<void> {
  await act(sendRequest);
  await advanceTime();
}

/** Changes every case as a colleague would, but delivers no live event. */
export function applyUnannouncedChange(app: TestApp, changes: Partial<CaseRecord>): void {
  for (const record of app.backend.database.cases) {
    Object.assign(record, changes, { updated_at: advanceTimestamp(record.updated_at) });
  }
}

export async function scanBarcode(code: string, callbackCount = 1): Promise<void> {
  await pressControl('Scan');
  const viewfinder = screen.getByTestId('viewfinder');
  act(() => {
    for (let index = 0; index < callbackCount; index += 1) {
      fireEvent(viewfinder, 'barcodeScanned', code);
    }
  });
  await advanceTime();
}

export async function enterProductCode(code: string, quantity = '1'): Promise<void> {
  await pressControl('Enter code');
  await fillField('Barcode or SKU', code);
  await fillField('Quantity', quantity);
  await pressControl('Add product');
}

/** Returns "<name>: <quantity>" for each product row on screen. */
export function listProductRows(): string[] {
  const prefixPattern = /^Quantity of /;
  return screen
    .queryAllByLabelText(prefixPattern)
    .map((element) => String(element.props['aria-label']).replace(prefixPattern, ''));
}
