import { API_VERSION_HEADER } from '@deskleaf/api-client';
import { type Browser, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import type { Credentials } from '../../dev/stack/api';
import { type ApiProxy, startApiProxy } from './apiProxy';
import { getStack } from './stack';
import {
  installStatementFaults,
  STATEMENT_FAULT_KEY,
  type StatementFault,
} from './statementFaults';
import { reportUnexpectedTextNodes } from './textNodes';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

const OFFLINE_KEY = 'e2e.offline';
// With E2E_REUSE_DEV, the first launch also waits for Metro to bundle the app.
const LAUNCH_TIMEOUT_MS = 100_000;

/** One phone or tablet: a browser profile with its own databases, files and network connection. */
export class Device {
  readonly pageErrors: Error[] = [];

  constructor(
    readonly page: Page,
    /** `proxy.disconnect()` makes the server unreachable while the device reports a network. */
    readonly proxy: ApiProxy,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Ends the app without warning and opens it again. Device data and `page` stay valid. */
  async restart(): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.goto(getStack().previewUrl);
    await this.page
      .locator('#root > *')
      .first()
      .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Turns the network off until `goOnline`, across restarts. */
  async goOffline(): Promise<void> {
    this.proxy.disconnect();
    await this.reportNetworkState(false);
  }

  async goOnline(): Promise<void> {
    this.proxy.reconnect();
    await this.reportNetworkState(true);
  }

  /** Makes the first matching SQL statement wait, and with it every later one, until `clearFaults`. */
  async holdStatements(pattern: RegExp): Promise<void> {
    await this.setStatementFault({ effect: 'hold', pattern: pattern.source });
  }

  /** Makes matching SQL statements fail until `clearFaults`. */
  async failStatements(pattern: RegExp): Promise<void> {
    await this.setStatementFault({ effect: 'fail', pattern: pattern.source });
  }

  /** Leaves matching API requests unanswered. After `clearFaults`, new ones reach the server. */
  async holdRequests(urlPattern: RegExp): Promise<void> {
    await this.page.route(urlPattern, () => undefined);
  }

  /** Answers matching API requests with an error until `clearFaults`. */
  async failRequests(urlPattern: RegExp, statusCode = 500): Promise<void> {
    // Without the API's error body, the app treats a response as a lost connection.
    const json = {
      statusCode,
      code: 'internal_error',
      reason: 'internal_error',
      message: 'Something went wrong. Try again.',
    };
    await this.page.route(urlPattern, (route) => route.fulfill({ status: statusCode, json }));
  }

  /** Replaces the API version of each HTTP request until `clearFaults`. */
  async sendApiVersion(version: number): Promise<void> {
    await this.page.route(`${this.proxy.url}/**`, (route) => {
      const versionHeader = { [API_VERSION_HEADER.toLowerCase()]: String(version) };
      return route.continue({ headers: { ...route.request().headers(), ...versionHeader } });
    });
  }

  async clearFaults(): Promise<void> {
    await this.setStatementFault(null);
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Signs in on the sign-in screen and waits for the tabs. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(this.page.getByRole('tab', { name: 'Desk' })).toBeVisible();
  }

  async openTab(name: 'Desk' | 'Library' | 'Classroom' | 'Diary' | 'Agenda' | 'Profile') {
    await this.page.getByRole('tab', { name }).click();
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.proxy.close();
  }

  private async setStatementFault(fault: StatementFault | null): Promise<void> {
    await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      STATEMENT_FAULT_KEY,
      JSON.stringify(fault),
    ] as const);
  }

  // Playwright's offline mode would also block the app's own code, which a phone has installed.
  private async reportNetworkState(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        // NetInfo reads navigator.onLine again on this event.
        (Reflect.get(navigator, 'connection') as EventTarget).dispatchEvent(new Event('change'));
      },
      [OFFLINE_KEY, String(!isOnline)] as const,
    );
  }
}

export async function installDevice(browser: Browser, options: BrowserContextOptions) {
  const { apiUrl, previewUrl } = getStack();
  const proxy = await startApiProxy(apiUrl);
  const preferences = JSON.stringify({ state: { serverUrl: proxy.url }, version: 0 });
  const localStorageItems = [{ name: 'deskleaf.preferences', value: preferences }];
  const context = await browser.newContext({
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: localStorageItems }],
    },
    ...options,
  });
  await context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', {
      configurable: true,
      get: () => localStorage.getItem(key) !== 'true',
    });
  }, OFFLINE_KEY);
  await context.addInitScript(installStatementFaults, STATEMENT_FAULT_KEY);
  await context.addInitScript(reportUnexpectedTextNodes);
  return new Device(await context.newPage(), proxy);
}
