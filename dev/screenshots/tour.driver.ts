import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { ParseKeys } from 'i18next';
import { i18n } from '../../src/locales/i18n';
import type { Language } from '../../src/types/language.type';
import type { ThemeName } from '../../src/types/theme.type';
import type { AppDriver } from '../../test/e2e/support/app.driver';
import { waitUntilStable } from './page.helper';

export const PHONE_LOCALES: Record<Language, string> = {
  en: 'en-US',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  it: 'it-IT',
  pt: 'pt-BR',
};

export interface TourOptions {
  language: Language;
  theme: ThemeName;
  fontScale: number;
  /** Runs at each checkpoint. It must leave the app on the same screen and in the same language. */
  onCheckpoint: (checkpointName: string) => Promise<void>;
}

type Role = Parameters<Page['getByRole']>[0];
type PickedFile = Parameters<AppDriver['pickFile']>[1];

/** Operates the app by locale keys, so that one tour runs in every language. */
export class TourDriver {
  readonly page: Page;

  constructor(
    readonly app: AppDriver,
    readonly options: TourOptions,
  ) {
    this.page = app.page;
  }

  openApp(installOptions: Parameters<AppDriver['open']>[0] = {}) {
    const { language, theme, fontScale } = this.options;
    const { hasCompletedWelcome = true } = installOptions;
    return this.app.open({
      locale: PHONE_LOCALES[language],
      fontScale,
      storedValues: { settings: JSON.stringify({ hasCompletedWelcome, theme }) },
      ...installOptions,
    });
  }

  /** Waits until a text or a control's name starts with the message `expectedKey`. */
  async visitCheckpoint(checkpointName: string, expectedKey: ParseKeys) {
    const pattern = this.createPattern(expectedKey, { isPrefix: true });
    const matches = this.page.getByText(pattern).or(this.page.getByLabel(pattern));
    await matches.filter({ visible: true }).first().waitFor();
    await waitUntilStable(this.page);
    await this.options.onCheckpoint(checkpointName);
  }

  pressButton(key: ParseKeys) {
    return this.pressControl(this.getControl('button', this.createPattern(key)));
  }

  /** A row's name is its title followed by its caption. */
  pressRow(titleKey: ParseKeys) {
    const name = this.createPattern(titleKey, { isPrefix: true });
    return this.pressControl(this.getControl('button', name));
  }

  selectOption(titleKey: ParseKeys) {
    const name = this.createPattern(titleKey, { isPrefix: true });
    return this.pressControl(this.getControl('radio', name));
  }

  openTab(tab: 'today' | 'week' | 'saved' | 'settings') {
    return this.pressControl(this.getControl('tab', this.createPattern(`common.tabs.${tab}`)));
  }

  fillField(labelKey: ParseKeys, text: string) {
    return this.getControl('textbox', this.createPattern(labelKey)).fill(text);
  }

  pickFile(titleKey: ParseKeys, file: PickedFile) {
    return this.app.pickFile(() => this.pressRow(titleKey), file);
  }

  /** Presses a button of the open sheet or dialog, and waits until that one has hidden. */
  async closeSheet(buttonKey: ParseKeys = 'common.close') {
    const dialog = await this.page.getByRole('dialog').elementHandle();
    await this.pressButton(buttonKey);
    await dialog?.waitForElementState('hidden');
  }

  /** Dispatches the click directly, because a toast may cover the control for 20 seconds. */
  pressControl(control: Locator) {
    return control.dispatchEvent('click');
  }

  /** Sheets are last in the document, so the last match is the one on top. */
  private getControl(role: Role, name: RegExp) {
    return this.page.getByRole(role, { name }).last();
  }

  /** Each placeholder of the message matches any text. */
  private createPattern(key: ParseKeys, { isPrefix = false } = {}) {
    const message: string = i18n.getResource(this.options.language, 'translation', key);
    const source = message
      .split(/{{\w+}}/)
      .map(escapeRegExp)
      .join('.+')
      .replace(/\s/g, '\\s');
    return new RegExp(isPrefix ? `^${source}` : `^${source}$`);
  }
}
