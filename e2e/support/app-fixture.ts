import path from 'node:path';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/create-i18n';

import { installSqlMonitor, waitForIdle } from './page-activity';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const DEFAULT_START_TIME = '2026-04-28T10:00';
const TIME_ZONE_OFFSET = '+05:30';
/** Lets a sheet finish its transition and a chart draw. */
const SETTLE_MILLISECONDS = 500;
/** A status bar and a gesture bar, so that content which ignores the safe area shows in screenshots. */
const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

interface OpenOptions {
  /** Without it, the app starts at first run. */
  sample?: 'farm' | 'stress';
  /** `YYYY-MM-DDTHH:mm` in India. The clock runs on from it. */
  startTime?: string;
  authentication?: 'success' | 'failure' | 'not-enrolled';
}

export interface AppOptions {
  /** Emulates `SAFE_AREA_INSETS`. */
  hasInsets: boolean;
}

export class AppDriver {
  constructor(
    readonly page: Page,
    /** Translates into the language of the Playwright project. */
    readonly t: TFunction,
    private readonly projectName: string,
    private readonly hasInsets: boolean,
  ) {}

  /** Loads the app at `url` and waits for its first screen. Data persists between calls within a test. */
  async open(url = '/', { startTime = DEFAULT_START_TIME, ...parameters }: OpenOptions = {}) {
    await this.page.clock.setSystemTime(`${startTime}${TIME_ZONE_OFFSET}`);
    const query = new URLSearchParams({ ...parameters, ...(this.hasInsets && { insets: '1' }) });
    await this.page.goto(`${url}${url.includes('?') ? '&' : '?'}${query}`);
    await this.page.getByRole('button').first().waitFor({ timeout: 120_000 });
  }

  /** The last visible control with the accessible name `name`: a sheet follows its screen in the document. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    const exactMatches = this.page.getByRole(role, { name, exact: true });
    return exactMatches.filter({ visible: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /**
   * An action stays bound to the element that its locator first matched. Before the previous action has
   * navigated, that can be a control of the same name on the screen that is about to be covered.
   */
  async click(control: Locator) {
    await waitForIdle(this.page);
    await control.click();
  }

  async press(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) {
    await this.click(this.getControl(name, role));
  }

  async goBack(screenCount = 1) {
    for (let index = 0; index < screenCount; index += 1) await this.press(this.t('common.back'));
  }

  async fill(label: string | RegExp, text: string) {
    await waitForIdle(this.page);
    await this.page.getByRole('textbox', { name: label }).filter({ visible: true }).last().fill(text);
  }

  /**
   * Waits first, because react-native-web reports a row's layout from a timer, and FlashList throws if a
   * search has removed the row by then.
   */
  async search(text: string) {
    await waitForIdle(this.page);
    await this.getControl(/./, 'searchbox').fill(text);
  }

  /** Answers the date picker that is open with a `YYYY-MM-DD` date. */
  async pickDate(date: string) {
    const input = this.page.locator('dialog input[type=date]');
    await input.fill(date);
    await this.page.locator('dialog button[value=confirm]').click();
    await input.waitFor({ state: 'detached' });
  }

  async answerConfirmation(isConfirmed: boolean) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button')
      .nth(isConfirmed ? 1 : 0)
      .click();
  }

  async scrollDown(distance: number) {
    await this.page.mouse.move(180, 400);
    await this.page.mouse.wheel(0, distance);
  }

  /** Writes `screenshots/PROJECT/name.png`. */
  async capture(name: string) {
    await this.page.waitForTimeout(SETTLE_MILLISECONDS);
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, this.projectName, `${name}.png`) });
  }
}

/** Each test also fails on an uncaught error in the page, and on a request to another origin. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  hasInsets: [false, { option: true }],
  app: async ({ page, locale, baseURL, hasInsets }, use, testInfo) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(`[browser] ${message.text()}`);
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`network request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await installSqlMonitor(page);
    if (hasInsets) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    }

    const { t } = createI18n(locale?.startsWith('hi') ? 'hi' : 'en');
    await use(new AppDriver(page, t, testInfo.project.name, hasInsets));
    expect(problems).toEqual([]);
  },
});
