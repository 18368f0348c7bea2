import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { createLargeTextCss } from './largeText.mjs';

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];
const SETTLE_TIME_MS = 350;

/** One user's phone: the preview in its own browser context. */
export class Phone {
  constructor(page, server, account) {
    this.page = page;
    this.server = server;
    /** `{user, token, call}`, if the phone was opened signed in. */
    this.account = account;
    this.stalledRoutes = [];
  }

  /** Finds a visible control. Screens below the top of the stack are ignored. */
  getByRole(role, name) {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  /** Finds visible text: a whole string, or a RegExp for part of one. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** Confirms the open dialog with its button `name`. */
  confirmDialog(name) {
    return this.page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name, exact: true })
      .click();
  }

  openTab(name) {
    return this.getByRole('tab', new RegExp(`^${name}(,|$)`))
      .last()
      .click();
  }

  /** Pushes the route `name`, once the navigator has it. */
  async openScreen(name, params) {
    await this.page.waitForFunction(routeName => {
      const ref = window.preview?.navigationRef;
      return (
        ref?.isReady() && ref.getRootState()?.routeNames.includes(routeName)
      );
    }, name);
    await this.page.evaluate(
      route => window.preview.navigationRef.navigate(...route),
      [name, params],
    );
  }

  /** Signs in through the screens, with the code that the server mailed. */
  async signInWithCode(email) {
    await this.getField('E-mail').fill(email);
    await this.pressButton('Send me a code');
    await this.getField('6-digit code').waitFor();
    const query = new URLSearchParams({ email });
    const { code } = await this.server.call(`GET /dev/code?${query}`);
    await this.getField('6-digit code').fill(code);
  }

  /** Changes the simulated phone's settings, such as `isOnline` or `deniedPermissions`. */
  updateDevice(changes) {
    return this.page.evaluate(
      state => window.preview.updateDeviceState(state),
      changes,
    );
  }

  setOnline(isOnline) {
    return this.updateDevice({ isOnline });
  }

  /** Shows the QR code `text` to the camera, once the scanner is active. */
  scanCode(text) {
    return this.page.waitForFunction(
      code => window.preview.scanCode(code),
      text,
    );
  }

  /** Sets the open picker to `value` ("HH:mm" or "YYYY-MM-DD") and confirms it. */
  async pickDateTime(value) {
    await this.page.getByTestId('date-time-input').fill(value);
    await this.confirmDialog('Done');
  }

  /** Presses `buttonName` and picks `file` (`{name, mimeType, buffer}`) in the picker it opens. */
  async chooseFile(buttonName, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  /** Runs `action` and returns the `{name, content}` that it shares or saves to the gallery. */
  async waitForSharedFile(action) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      action(),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path()),
    };
  }

  /** Gives the phone a passkey provider that approves every request. */
  async addAuthenticator() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
  }

  /** Waits until the stored cache contains `text`; writes to it are throttled. */
  waitUntilCached(text) {
    return this.page.waitForFunction(
      expected =>
        Object.values(localStorage).some(value => value.includes(expected)),
      text,
    );
  }

  /** Restarts the app with what it has stored. */
  restart() {
    return this.page.reload();
  }

  /** Leaves requests to `path` (a glob) unanswered, for a loading state. */
  stallRequests(path) {
    return this.page.route(this.server.url + path, route => {
      this.stalledRoutes.push(route);
    });
  }

  /** Drops requests to `path` (a glob) and every stalled request, for an error state. */
  async failRequests(path) {
    await this.page.route(this.server.url + path, route => route.abort());
    await Promise.all(this.stalledRoutes.splice(0).map(route => route.abort()));
  }

  /** Answers requests to `path` with an empty list, for a list that the demo always fills. */
  respondWithEmptyList(path) {
    return this.page.route(this.server.url + path, async route =>
      route.fulfill({ response: await route.fetch(), json: [] }),
    );
  }

  /** Ends `stallRequests` and `failRequests` for later requests. */
  restoreRequests() {
    return this.page.unrouteAll();
  }

  /** Captures `name`-large-text with every text and input at 150%, as with the phone's text size. */
  async captureWithLargeText(name) {
    // Text that is rendered after the stylesheet keeps its size.
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    const stylesheet = await this.page.addStyleTag({
      content: await this.page.evaluate(createLargeTextCss),
    });
    await this.captureScreen(`${name}-large-text`);
    await stylesheet.evaluate(element => element.remove());
  }

  /** Saves screenshots/<width>/`name`.png and checks the screen's labels and contrast. */
  async captureScreen(name) {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    const { width } = this.page.viewportSize();
    const { rootDir } = test.info().config;
    await this.page.screenshot({
      path: `${rootDir}/../screenshots/${width}/${name}.png`,
    });
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .withRules(ACCESSIBILITY_RULES)
      .analyze();
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(problems, `accessibility of ${name}`).toEqual([]);
  }
}
