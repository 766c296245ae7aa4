import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type BrowserContext, chromium, type Locator, type Page } from '@playwright/test';
import type { Stack } from '../../dev/stack/startStack';
import { findChromium } from './chromium';
import { NetworkProxy } from './NetworkProxy';
import { createCameraVideo } from './qrImages';

// The browser and the Firestore SDK log every failed request. Tests cause those on purpose.
const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore|Failed to fetch/;

/** A Chromium profile with a phone's viewport. Its storage survives `restart`. */
export class Phone {
  readonly proxy = new NetworkProxy();
  readonly consoleErrors: string[] = [];
  private readonly profileDirectory = mkdtempSync(path.join(tmpdir(), 'shola-pass-'));
  private readonly cameraFile = path.join(this.profileDirectory, 'camera.y4m');
  private isOffline = false;
  context: BrowserContext;
  page: Page;

  constructor(
    private readonly stack: Stack,
    private readonly contextOptions = {},
  ) {}

  async start() {
    await this.proxy.start();
    await this.launchBrowser();
    return this;
  }

  async stop() {
    await this.context.close();
    this.proxy.stop();
    rmSync(this.profileDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  async restart(urlPath = '/') {
    await this.context.close();
    await this.launchBrowser();
    await this.openPath(urlPath);
  }

  async restartWithCameraImage(pngBytes: Buffer, urlPath = '/') {
    await this.context.close();
    writeFileSync(this.cameraFile, createCameraVideo(pngBytes));
    await this.restart(urlPath);
  }

  openPath(urlPath: string) {
    return this.page.goto(this.stack.webUrl + urlPath);
  }

  async waitForOfflineCache() {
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

  async signIn(contact: string) {
    await this.openPath('/sign-in');
    await this.submitSignIn(contact);
  }

  private async launchBrowser() {
    const cameraArguments = existsSync(this.cameraFile)
      ? [`--use-file-for-fake-video-capture=${this.cameraFile}`]
      : [];
    this.context = await chromium.launchPersistentContext(this.profileDirectory, {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--enable-unsafe-swiftshader', ...cameraArguments],
      proxy: { server: this.proxy.url, bypass: '<-loopback>' },
      viewport: { width: 390, height: 844 },
      // A zone far from IST exposes any use of the device's zone.
      timezoneId: 'America/Los_Angeles',
      offline: this.isOffline,
      ...this.contextOptions,
    });
    this.context.setDefaultTimeout(40_000);
    [this.page] = this.context.pages();
    this.page.on('pageerror', (error) => this.consoleErrors.push(error.stack || error.message));
    this.page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        this.consoleErrors.push(message.text());
    });
  }
}
