import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type BrowserContext, chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { findChromium } from './chromium';
import { createCameraVideo } from './qrImages';

/** One Chromium process. Each `Phone` is an isolated context in it, and they share its fake camera. */
export class PhoneBrowser {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'shola-pass-'));
  private readonly cameraFile = path.join(this.directory, 'camera.y4m');
  private readonly launchOptions = {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${this.cameraFile}`,
      '--enable-unsafe-swiftshader',
    ],
  };
  private browser;

  async start() {
    this.clearCamera();
    this.browser = await chromium.launch(this.launchOptions);
    return this;
  }

  async stop() {
    await this.browser.close();
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }

  /** With `profileName`, the context is a process of its own, and its storage is on disk. */
  createContext({ profileName, ...options }): Promise<BrowserContext> {
    if (!profileName) return this.browser.newContext(options);
    return chromium.launchPersistentContext(path.join(this.directory, profileName), {
      ...this.launchOptions,
      ...options,
    });
  }

  /** Takes effect when a page next starts the camera. */
  setCameraImage(pngBytes: Buffer) {
    // Renaming leaves the file of a running camera intact.
    writeFileSync(`${this.cameraFile}.tmp`, createCameraVideo(pngBytes));
    renameSync(`${this.cameraFile}.tmp`, this.cameraFile);
  }

  clearCamera() {
    this.setCameraImage(PNG.sync.write(new PNG({ width: 1, height: 1 })));
  }
}
