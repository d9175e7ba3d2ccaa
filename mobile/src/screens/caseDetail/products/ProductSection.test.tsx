import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterProductCode,
  invalidBarcode,
  jar,
  listProductRows,
  mixer,
  openListedCase,
  renderCaseDetail,
  scanBarcode,
  unknownBarcode,
} from '../../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../../dev/testing/testApp';

test('acceptance 8: scanning a catalog EAN adds its product with quantity 1', async () => {
  await renderCaseDetail();

  await scanBarcode(mixer.ean);

  expect(listProductRows()).toEqual(['Mixer grinder: 1']);
  expect(screen.getByText('Mixer grinder')).toBeVisible();
});

test('acceptance 8: scanning the EAN again makes the quantity 2', async () => {
  await renderCaseDetail();
  await scanBarcode(mixer.ean);

  await scanBarcode(mixer.ean);

  expect(listProductRows()).toEqual(['Mixer grinder: 2']);
});

test('acceptance 9: with the camera denied, "Enter manually" opens the code field', async () => {
  const { app } = await renderCaseDetail();
  app.device.camera.getPermission.mockResolvedValue('denied');
  app.device.camera.requestPermission.mockResolvedValue('denied');
  await pressControl('Scan');
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await pressControl('Enter manually');

  expect(screen.getByLabelText('Barcode or SKU')).toBeVisible();
});

test('five scanner callbacks for one barcode send one request', async () => {
  const { app } = await renderCaseDetail();

  await scanBarcode(mixer.ean, 5);

  expect(app.network.listRequests('addCaseProduct')).toHaveLength(1);
  expect(listProductRows()).toEqual(['Mixer grinder: 1']);
});

test('closing the Scanner does not repeat the previous scan', async () => {
  await renderCaseDetail();
  await scanBarcode(mixer.ean);

  await pressControl('Scan');
  await pressControl('Close');

  expect(listProductRows()).toEqual(['Mixer grinder: 1']);
});

test('a UPC-A and its EAN-13 form share one row', async () => {
  await renderCaseDetail();

  await scanBarcode('012345678905');
  await scanBarcode('0012345678905');

  expect(listProductRows()).toEqual(['Steel jar: 2']);
});

test('an EAN and the same product’s SKU in lower case share one row', async () => {
  await renderCaseDetail();

  await scanBarcode(mixer.ean);
  await enterProductCode('mxg750');

  expect(listProductRows()).toEqual(['Mixer grinder: 2']);
});

test('scans made while an earlier one is being sent are all added', async () => {
  const { app } = await renderCaseDetail();
  const resumeRequests = app.network.pauseRequests('addCaseProduct');
  await scanBarcode(mixer.ean);
  await scanBarcode(jar.ean);
  await scanBarcode(mixer.ean);

  resumeRequests();
  await advanceTime();

  expect(listProductRows()).toEqual(['Mixer grinder: 2', 'Steel jar: 1']);
});

test('a code scanned as the connection drops is added after reconnecting', async () => {
  const { app } = await renderCaseDetail();
  await pressControl('Scan');
  await app.setOnline(false);
  fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', mixer.ean);
  await advanceTime();

  await app.setOnline(true);

  expect(listProductRows()).toEqual(['Mixer grinder: 1']);
});

test.each([
  [invalidBarcode, 'Invalid barcode'],
  ['LOT-2027/01', 'A code has up to 20 letters and digits'],
])('scanning %s shows "%s"', async (code, expectedMessage) => {
  await renderCaseDetail();

  await scanBarcode(code);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a scan above quantity 99 states the limit', async () => {
  await renderCaseDetail();
  await enterProductCode(mixer.sku, '99');

  await scanBarcode(mixer.ean);

  expect(screen.getByRole('alert')).toHaveTextContent(/You can add up to 99 of one product/);
});

describe('a scanned code that is not in the catalog', () => {
  test('is added with its code after confirmation', async () => {
    await renderCaseDetail();
    await scanBarcode(unknownBarcode);
    expect(screen.getByText('Add as unknown product?')).toBeVisible();

    await pressControl('Add anyway');

    expect(listProductRows()).toEqual([`Unknown product ${unknownBarcode}: 1`]);
  });

  test('can be discarded', async () => {
    await renderCaseDetail();
    await scanBarcode(unknownBarcode);

    await pressControl('Discard');

    expect(screen.queryByText(new RegExp(unknownBarcode))).toBeNull();
  });

  test('needs no confirmation when the case already has it', async () => {
    await renderCaseDetail();
    await scanBarcode(unknownBarcode);
    await pressControl('Add anyway');

    await scanBarcode(unknownBarcode);

    expect(listProductRows()).toEqual([`Unknown product ${unknownBarcode}: 2`]);
  });
});

describe('a failed addition', () => {
  test('is added once when it is retried after a lost response', async () => {
    const { app } = await renderCaseDetail();
    const restoreResponses = app.network.dropResponses('addCaseProduct');
    await scanBarcode(mixer.ean);
    restoreResponses();

    await pressControl('Retry');

    expect(listProductRows()).toEqual(['Mixer grinder: 1']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps its code while a later scan is added', async () => {
    await renderCaseDetail();
    await scanBarcode(invalidBarcode);

    await scanBarcode(jar.ean);

    expect(screen.getByText(`Couldn’t add ${invalidBarcode}`)).toBeVisible();
    expect(listProductRows()).toEqual(['Steel jar: 1']);
  });

  test('is still listed after leaving the case and returning', async () => {
    const { app } = await renderCaseDetail();
    app.network.failRequests('addCaseProduct', 'timeout');
    await scanBarcode(mixer.ean);

    await pressControl('Back');
    await openListedCase();

    expect(screen.getByText(`Couldn’t add ${mixer.ean}`)).toBeVisible();
  });

  test('is reported in a toast when the user has already left the case', async () => {
    const { app } = await renderCaseDetail();
    const resumeRequests = app.network.pauseRequests('addCaseProduct');
    await scanBarcode(invalidBarcode);
    await pressControl('Back');

    resumeRequests();
    await advanceTime();

    expect(screen.getByText('A product change on C-000001 wasn’t saved')).toBeOnTheScreen();
  });
});
