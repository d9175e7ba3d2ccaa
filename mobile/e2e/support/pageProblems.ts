import type { Page } from '@playwright/test';

/** Marks a 5xx response that a test asked for. */
export const simulatedFailureHeader = 'x-simulated-failure';

/** The empty hostname is that of `blob:` and `data:` URLs. */
const localHostnames = ['', 'localhost', '127.0.0.1'];

/** Returns a list that grows with each problem of `page`. */
export function collectPageProblems(page: Page): string[] {
  const problems: string[] = [];

  page.on('pageerror', (error) => problems.push(`page error: ${error.stack ?? error.message}`));

  page.on('console', (message) => {
    // Chromium itself logs each refused or offline request, which the app handles.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) {
      problems.push(`console error: ${message.text()}`);
    }
  });

  page.on('request', (request) => {
    if (!localHostnames.includes(new URL(request.url()).hostname)) {
      problems.push(`request outside loopback: ${request.url()}`);
    }
  });

  page.on('response', (response) => {
    if (response.status() >= 500 && !(simulatedFailureHeader in response.headers())) {
      problems.push(`status ${response.status()}: ${response.url()}`);
    }
  });

  return problems;
}
