import type { BrowserContext, Locator, Page } from '@playwright/test';
import { createActor } from '../../dev/sample/Actor';
import type { Stack } from '../../dev/stack/startStack';
import { NetworkProxy } from './NetworkProxy';
import type { PhoneBrowser } from './PhoneBrowser';
import { createStoredCredentials } from './storedCredentials';

// The browser and the Firestore SDK log every failed request. Tests cause those on purpose.
const NETWORK_ERROR_PATTERN =
  /Failed to load resource|Could not reach Cloud Firestore|Failed to fetch|when fetching the script/;

/** A Chromium profile with a phone's viewport. Its storage survives `restart`. */
export class Phone {
  readonly proxy = new NetworkProxy();
  readonly consoleErrors: string[] = [];
  private isOffline = false;
  context: BrowserContext;
  page: Page;

  constructor(
    private readonly stack: Stack & { browser: PhoneBrowser },
    private readonly contextOptions = {},
  ) {}

  async start() {
    await this.proxy.start();
    await this.createContext();
    await this.createPage();
    return this;
  }

  async stop() {
    await this.context.close();
    this.proxy.stop();
  }

  /** Closes the app and opens it again. A phone with a `profileName` also restarts its browser process. */
  async restart(urlPath = '/') {
    if (this.contextOptions.profileName) await this.context.close().then(() => this.createContext());
    else await this.page.close();
    await this.createPage();
    await this.openPath(urlPath);
  }

  async restartWithCameraImage(pngBytes: Buffer, urlPath = '/') {
    await this.page.goto('about:blank');
    this.stack.browser.setCameraImage(pngBytes);
    await this.restart(urlPath);
  }

  openPath(urlPath: string) {
    return this.page.goto(this.stack.webUrl + urlPath);
  }

  async waitForOfflineCache() {
    this.proxy.releaseServiceWorker();
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  async setOffline(isOffline: boolean) {
    if (isOffline) await this.waitForOfflineCache();
    this.isOffline = isOffline;
    this.proxy.setMode(isOffline ? 'offline' : 'online');
    await this.context.setOffline(isOffline);
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** A string name must match exactly. An open sheet is last in the document, so it takes precedence. */
  findRole(role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  tapButton(name: string | RegExp) {
    return this.findRole('button', name).click();
  }

  tapTab(name: string) {
    return this.findRole('tab', new RegExp(`^${name}`)).click();
  }

  selectOption(name: string | RegExp) {
    return this.findRole('radio', name).click();
  }

  fillField(label: string, text: string) {
    return this.findRole('textbox', label).fill(text);
  }

  async submitSignIn(contact: string, typedContact = contact) {
    await this.fillField('Mobile number or e-mail', typedContact);
    await this.tapButton('Send code');
    await this.findText('Enter your code').waitFor();
    await this.fillField('6-digit code', this.stack.fakes.inbox.findLatestCode(contact));
    await this.tapButton('Sign in');
    await this.findText('Enter your code').waitFor({ state: 'hidden' });
  }

  /** Stores the session that a sign-in leaves, without going through the screens. */
  async signIn(contact: string, urlPath = '/') {
    const { userId, role } = await createActor(this.stack, contact);
    const entries = {
      'firebase:authUser:local:[DEFAULT]': await createStoredCredentials(this.stack, userId, role),
      'sholaPass/session': { version: 2, data: { session: { userId, contact, role } } },
      'sholaPass/clock': { version: 2, data: { offsetMs: this.stack.clock.getTime() - Date.now() } },
    };
    // Any file of the origin gives access to its storage without starting the app.
    await this.openPath('/metadata.json');
    await this.page.evaluate(
      (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
      Object.entries(entries),
    );
    await this.openPath(urlPath);
  }

  private async createContext() {
    this.context = await this.stack.browser.createContext({
      proxy: { server: this.proxy.url, bypass: '<-loopback>' },
      viewport: { width: 390, height: 844 },
      // A zone far from IST exposes any use of the device's zone.
      timezoneId: 'America/Los_Angeles',
      offline: this.isOffline,
      ...this.contextOptions,
    });
    this.context.setDefaultTimeout(40_000);
  }

  private async createPage() {
    this.page = await this.context.newPage();
    this.page.on('pageerror', (error) => this.consoleErrors.push(error.stack || error.message));
    this.page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        this.consoleErrors.push(message.text());
    });
  }
}
