import type { FileChooser, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  COMPLETED_WELCOME_VALUES,
  pendingReinstall,
} from '../../../dev/browser/state/reinstall.state';
import {
  createClockOverride,
  DEFAULT_PREVIEW_SETTINGS,
  type PreviewSettings,
  previewSettings,
} from '../../../dev/browser/state/settings.state';
import type { SharedState } from '../../../dev/browser/state/shared.state';
import { widgetSnapshot } from '../../../dev/browser/state/widget.state';

interface PhoneSettings extends Partial<Omit<PreviewSettings, 'clockOverride'>> {
  /** Local time, such as `2027-01-07T12:30`. The clock keeps advancing from it. */
  dateTime?: string;
}

interface InstallOptions {
  /** Defaults to `true`. */
  hasCompletedWelcome?: boolean;
  /** Defaults to 0, an empty diary. */
  sampleDayCount?: number;
  /** Initial entries of the app's key-value store. */
  storedValues?: Record<string, string>;
}

/** A Thursday. */
const DEFAULT_DATE_TIME = '2027-01-07T12:30';

const READY_TIMEOUT_MS = 60_000;

/** Controls the app and its simulated phone in a phone-sized page that has a `baseURL`. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Installs and starts the app on a phone with default settings, apart from those given. */
  async open(options: PhoneSettings & InstallOptions = {}) {
    const { hasCompletedWelcome, sampleDayCount, storedValues, ...settings } = options;
    await this.openBlankPage();
    await this.writeState(previewSettings, DEFAULT_PREVIEW_SETTINGS);
    await this.changeSettings({ dateTime: DEFAULT_DATE_TIME, ...settings });
    await this.reinstall({ hasCompletedWelcome, sampleDayCount, storedValues });
  }

  /** Changes the phone while the app runs. The app then receives `AppState` `active`. */
  async changeSettings({ dateTime, ...changes }: PhoneSettings) {
    const settings = await this.readSettings();
    const clockOverride = dateTime ? createClockOverride(dateTime) : settings.clockOverride;
    await this.writeState(previewSettings, { ...settings, ...changes, clockOverride });
  }

  /** Restarts the app, keeping its data. An offline phone stays offline. */
  async reload() {
    const isOnline = await this.page.evaluate(() => navigator.onLine);
    await (isOnline ? this.startApp() : this.startAppOffline());
  }

  /** Erases all app data and restarts. The phone's settings and the store account remain. */
  async reinstall({
    hasCompletedWelcome = true,
    sampleDayCount = 0,
    storedValues,
  }: InstallOptions = {}) {
    await this.writeState(pendingReinstall, {
      sampleDayCount,
      storedValues: { ...(hasCompletedWelcome && COMPLETED_WELCOME_VALUES), ...storedValues },
    });
    await this.reload();
  }

  /** Disconnects the network, which also makes the store unreachable. */
  goOffline() {
    return this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  waitUntilReady() {
    const firstScreen = this.page.getByTestId(/^(today|welcome|diary-recovery)-screen$/).first();
    // The screen is hidden while another one is stacked over it.
    return firstScreen.waitFor({ state: 'attached', timeout: READY_TIMEOUT_MS });
  }

  readWidgetSnapshot() {
    return this.readState(widgetSnapshot);
  }

  /** Returns the file that the app shares as a result of `action`. */
  async captureSharedFile(action: () => Promise<unknown>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    const filePath = await download.path();
    return { fileName: download.suggestedFilename(), filePath, buffer: await readFile(filePath) };
  }

  /** Selects `file` in the document or photo picker that `action` opens. */
  async pickFile(action: () => Promise<unknown>, file: Parameters<FileChooser['setFiles']>[0]) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), action()]);
    await fileChooser.setFiles(file);
  }

  private async startApp() {
    await this.page.goto('/');
    await this.waitUntilReady();
  }

  /** The preview's files need the network, so only the store is unreachable while they load. */
  private async startAppOffline() {
    const { purchaseBehavior } = await this.readSettings();
    await this.changeSettings({ purchaseBehavior: 'offline' });
    await this.goOnline();
    await this.startApp();
    await this.goOffline();
    await this.changeSettings({ purchaseBehavior });
  }

  /** Gives access to the origin's storage without starting the app. */
  private async openBlankPage() {
    const body = '<link rel="icon" href="data:,">';
    await this.page.route('/blank', route => route.fulfill({ contentType: 'text/html', body }));
    await this.page.goto('/blank');
    await this.page.unroute('/blank');
  }

  private async readSettings() {
    return (await this.readState(previewSettings)) ?? DEFAULT_PREVIEW_SETTINGS;
  }

  private readState<Value>(state: SharedState<Value>): Promise<Value | null> {
    return this.page.evaluate(key => JSON.parse(localStorage.getItem(key) ?? 'null'), state.key);
  }

  private writeState<Value>(state: SharedState<Value>, value: Value) {
    return this.page.evaluate(
      ({ key, json }) => {
        localStorage.setItem(key, json);
        // The browser sends this event only to other windows.
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: state.key, json: JSON.stringify(value) },
    );
  }
}
