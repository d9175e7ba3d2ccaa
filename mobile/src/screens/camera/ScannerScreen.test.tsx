import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  jar,
  listProductRows,
  mixer,
  renderCaseDetail,
  scanBarcode,
} from '../../../../dev/testing/caseDetailActions';
import { advanceTime, pressControl } from '../../../../dev/testing/testApp';
import { createTestCase } from '../../../../dev/testing/testData';
import type { CameraPermission } from '../../services/device/camera';

async function renderScanner(permission: CameraPermission = 'granted') {
  const { app } = await renderCaseDetail();
  app.device.camera.getPermission.mockResolvedValue(permission);
  await pressControl('Scan');
  return app;
}

async function renderPermissionPrompt(answer: Promise<CameraPermission>) {
  const { app } = await renderCaseDetail();
  app.device.camera.getPermission.mockResolvedValue('requestable');
  app.device.camera.requestPermission.mockReturnValue(answer);
  await pressControl('Scan');
  return app;
}

describe('scanning', () => {
  test('five callbacks for one barcode vibrate once', async () => {
    const { app } = await renderCaseDetail();

    await scanBarcode(mixer.ean, 5);

    expect(app.device.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  test('the camera stops before the vibration', async () => {
    const app = await renderScanner();

    fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', mixer.ean);

    expect(screen.queryByTestId('viewfinder')).toBeNull();
    expect(app.device.haptics.signalSuccess).not.toHaveBeenCalled();
  });

  test('of two barcodes in view, only the first is returned', async () => {
    await renderScanner();
    const viewfinder = screen.getByTestId('viewfinder');

    act(() => {
      fireEvent(viewfinder, 'barcodeScanned', mixer.ean);
      fireEvent(viewfinder, 'barcodeScanned', jar.ean);
    });
    await advanceTime();

    expect(listProductRows()).toEqual(['Mixer grinder: 1']);
  });

  test('the torch can be turned on and off', async () => {
    await renderScanner();

    await pressControl('Turn torch on');
    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);

    await pressControl('Turn torch off');
    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', false);
  });

  test('the camera is released while another screen covers the Scanner', async () => {
    const { manager, agent } = await renderScanner();
    await act(async () => {
      const { id, updated_at } = await createTestCase(manager.api, { title: 'Kettle leaks' });
      await manager.api.updateCase(id, { updated_at, assignee_id: agent.profile.id });
    });
    await advanceTime();

    await pressControl('Open');

    expect(screen.getByText('Scan product', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByTestId('viewfinder', { includeHiddenElements: true })).toBeNull();
  });
});

describe('permission', () => {
  test('the reason is shown behind the system prompt', async () => {
    await renderPermissionPrompt(new Promise(() => undefined));

    expect(screen.getByText('Tillside uses the camera to read product barcodes.')).toBeVisible();
  });

  test('accepting the prompt starts the camera', async () => {
    await renderPermissionPrompt(Promise.resolve('granted'));

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  test('a declined prompt is not repeated on return to the foreground', async () => {
    const app = await renderPermissionPrompt(Promise.resolve('requestable'));

    await app.setAppState('background');
    await app.setAppState('active');

    expect(screen.getByText('Camera access is off')).toBeVisible();
    expect(app.device.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('"Open settings" opens the system settings', async () => {
    const app = await renderScanner('denied');

    await pressControl('Open settings');

    expect(app.device.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  test('when the settings cannot be opened, the user is told what to do', async () => {
    const app = await renderScanner('denied');
    app.device.camera.openSettings.mockRejectedValue(new Error('no activity'));

    await pressControl('Open settings');

    expect(screen.getByText(/allow the camera for Tillside/)).toBeOnTheScreen();
  });

  test('a permission granted in the settings starts the camera on return', async () => {
    const app = await renderScanner('denied');
    await app.setAppState('background');
    app.device.camera.getPermission.mockResolvedValue('granted');

    await app.setAppState('active');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });
});

describe('camera failure', () => {
  test('it is explained, and manual entry stays available', async () => {
    await renderScanner();

    fireEvent(screen.getByTestId('viewfinder'), 'error');

    expect(screen.getByText('The camera didn’t start')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeEnabled();
  });

  test('Retry starts the camera again', async () => {
    await renderScanner();
    fireEvent(screen.getByTestId('viewfinder'), 'error');

    await pressControl('Retry');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });
});
