import { screen } from '@testing-library/react-native';

import {
  enterProductCode,
  invalidBarcode,
  listProductRows,
  mixer,
  renderCaseDetail,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, fillField, pressControl } from '../../../../../dev/testing/testApp';

const codeLabel = 'Barcode or SKU';

test('a typed code is added with its quantity', async () => {
  await renderCaseDetail();

  await enterProductCode(mixer.sku, '12');

  expect(listProductRows()).toEqual(['Mixer grinder: 12']);
});

test('a quantity may be typed in Devanagari digits', async () => {
  await renderCaseDetail();

  await enterProductCode(mixer.sku, '१२');

  expect(listProductRows()).toEqual(['Mixer grinder: 12']);
});

test('typing a catalog code previews its name and price', async () => {
  await renderCaseDetail();
  await pressControl('Enter code');

  await fillField(codeLabel, mixer.ean);

  expect(screen.getByText('Mixer grinder')).toBeVisible();
  expect(screen.getByText('₹1,23,499.00')).toBeVisible();
});

test.each([
  ['', '1', 'Enter a barcode or SKU'],
  ['MXG-750', '1', 'A code has up to 20 letters and digits'],
  [invalidBarcode, '1', 'Invalid barcode'],
  [mixer.sku, '100', 'Enter a quantity from 1 to 99'],
])('code %j with quantity %s shows "%s" and is kept', async (code, quantity, expectedError) => {
  await renderCaseDetail();

  await enterProductCode(code, quantity);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByLabelText(codeLabel)).toHaveDisplayValue(code);
});

test('a quantity that takes the row above 99 states the limit', async () => {
  await renderCaseDetail();
  await enterProductCode(mixer.sku, '60');

  await enterProductCode(mixer.ean, '40');

  expect(screen.getByText('You can add up to 99 of one product')).toBeVisible();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
});

test('an unknown code is added after confirmation', async () => {
  await renderCaseDetail();
  await enterProductCode('lid20', '3');
  expect(screen.getByText('Add as unknown product?')).toBeVisible();

  await pressControl('Add anyway');

  expect(listProductRows()).toEqual(['Unknown product LID20: 3']);
});

test('editing an unknown code withdraws the question', async () => {
  await renderCaseDetail();
  await enterProductCode('LID20');

  await fillField(codeLabel, 'LID21');

  expect(screen.queryByText('Add as unknown product?')).toBeNull();
  expect(screen.getByText('No match in the catalog')).toBeVisible();
});

test('Retry after a failed lookup adds the typed code', async () => {
  const { app } = await renderCaseDetail();
  const restoreRequests = app.network.failRequests('lookUpProduct', 'timeout');
  await enterProductCode(mixer.sku, '2');
  restoreRequests();

  await pressControl('Retry');

  expect(listProductRows()).toEqual(['Mixer grinder: 2']);
});

test('cancelling during a slow lookup adds nothing', async () => {
  const { app } = await renderCaseDetail();
  const resumeRequests = app.network.pauseRequests('lookUpProduct');
  await enterProductCode(mixer.sku);

  await pressControl('Cancel');
  resumeRequests();
  await advanceTime();

  expect(app.network.listRequests('addCaseProduct')).toEqual([]);
});

test('a dismissed sheet keeps the typed code', async () => {
  await renderCaseDetail();
  await pressControl('Enter code');
  await fillField(codeLabel, '890123');

  await pressControl('Cancel');
  await pressControl('Enter code');

  expect(screen.getByLabelText(codeLabel)).toHaveDisplayValue('890123');
});

test('the sheet is empty after a product was added', async () => {
  await renderCaseDetail();
  await enterProductCode(mixer.sku, '5');

  await pressControl('Enter code');

  expect(screen.getByLabelText(codeLabel)).toHaveDisplayValue('');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});
