import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { simulatedFailureHeader } from './pageProblems';
import {
  deviceStateKeys,
  parseDeviceEvents,
  type DeviceEvent,
} from '../../../dev/browser/deviceState';
import { systemClassName } from '../../../dev/browser/pageStyles';
import type { Login } from '../../../dev/server/records';
import type { CameraPermission } from '../../src/services/device/camera';

/** Controls what surrounds the app in one browser context: its network, camera and dialer. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly apiUrl: string,
  ) {}

  /** Discards everything in memory, as when the system kills the app. It also works offline. */
  async restartApp(): Promise<void> {
    await this.page.goto(`${this.appUrl}/?apiUrl=${this.apiUrl}`);
    await expect(this.page.getByRole('button').first()).toBeVisible();
  }

  async submitLogin({ email, password }: Login): Promise<void> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in' }).click();
  }

  async signIn(login: Login): Promise<void> {
    await this.submitLogin(login);
    await expect(this.page.getByRole('tab', { name: 'Store Cases' })).toBeVisible();
  }

  async signOut(): Promise<void> {
    await this.page.getByRole('tab', { name: 'Settings' }).click();
    await this.page.getByRole('button', { name: 'Sign out' }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(this.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    const context = this.page.context();
    if (!isOnline) {
      // A phone has the app's code and assets installed, so they still load.
      await context.route(`${this.appUrl}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      // Chromium does not count such a page as local, so it needs this to call a loopback API.
      await context.grantPermissions(['local-network-access'], { origin: this.appUrl });
    }
    await context.setOffline(!isOnline);
  }

  /** Answers matching requests with 503 until the returned function is called. */
  failRequests(requestPattern: RegExp): Promise<() => void> {
    return this.interceptRequests(requestPattern, (route) =>
      route.fulfill({
        status: 503,
        headers: { [simulatedFailureHeader]: 'true' },
        json: { code: 'unavailable', message: 'simulated failure' },
      }),
    );
  }

  /** Keeps matching requests from the server until the returned function is called. */
  async suspendRequests(requestPattern: RegExp): Promise<() => Promise<void>> {
    const suspendedRoutes: Route[] = [];
    const stopIntercepting = await this.interceptRequests(requestPattern, (route) =>
      suspendedRoutes.push(route),
    );
    return async () => {
      stopIntercepting();
      await Promise.all(suspendedRoutes.map((route) => route.fallback()));
    };
  }

  /** `requestPattern` is matched against text such as `GET /cases?scope=store`. */
  private async interceptRequests(requestPattern: RegExp, handleRoute: (route: Route) => unknown) {
    let isIntercepting = true;
    await this.page.route(`${this.apiUrl}/**`, (route, request) => {
      const requestLine = `${request.method()} ${request.url().slice(this.apiUrl.length)}`;
      const isMatch = isIntercepting && requestPattern.test(requestLine);
      return isMatch ? handleRoute(route) : route.fallback();
    });
    return () => {
      isIntercepting = false;
    };
  }

  setCameraPermission(permission: CameraPermission): Promise<void> {
    return this.setDeviceState(deviceStateKeys.cameraPermission, permission);
  }

  /** Applies when the camera next starts. */
  setCameraFailure(isFailing: boolean): Promise<void> {
    return this.setDeviceState(deviceStateKeys.cameraFailure, String(isFailing));
  }

  private setDeviceState(key: string, value: string) {
    return this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  /** Answers the permission prompt, leaves the system settings, or ends a call. */
  async pressSystemButton(name: 'Allow' | 'Deny' | 'End call'): Promise<void> {
    const dialog = this.page.locator(`dialog.${systemClassName}`);
    await dialog.getByRole('button', { name }).click();
    await dialog.waitFor({ state: 'detached' });
  }

  /** Waits until the camera is scanning, and shows it `code`. */
  async scanBarcode(code: string): Promise<void> {
    const input = this.page.locator(`input.${systemClassName}`);
    await input.fill(code);
    await input.press('Enter');
  }

  /** Presses `button`, and chooses `files` in the picker that it opens. */
  async pickFiles(
    button: Locator,
    files: { name: string; mimeType: string; buffer: Buffer }[],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files);
  }

  /** Returns the dialed numbers, shared texts or shared file names, oldest first. */
  async getDeviceEvents(type: DeviceEvent['type']): Promise<string[]> {
    const json = await this.page.evaluate(
      (key) => localStorage.getItem(key),
      deviceStateKeys.events,
    );
    return parseDeviceEvents(json)
      .filter((event) => event.type === type)
      .map((event) => event.value);
  }
}
