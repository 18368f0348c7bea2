import { test as baseTest, expect } from '@playwright/test';

import { DevServer } from './DevServer.mjs';
import { Phone } from './Phone.mjs';

export { LOGINS } from './logins.mjs';
export { expect };

const APP_START_TIMEOUT_MS = 60000;
const IGNORED_CONSOLE_MESSAGES = [
  // Chromium logs every error status and every dropped connection.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-web logs this for React Navigation's own views.
  /^props\.pointerEvents is deprecated/,
];

function recordConsoleProblems(page, problems) {
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem =
      ['warning', 'error'].includes(message.type()) &&
      !IGNORED_CONSOLE_MESSAGES.some(pattern => pattern.test(message.text()));
    if (isProblem) {
      problems.push(message.text());
    }
  });
}

/** Prints `html` with Chromium and returns the PDF in base64. */
async function renderPdf(context, html) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdf = await page.pdf({ format: 'A4', printBackground: true });
  await page.close();
  return pdf.toString('base64');
}

export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const server = new DevServer();
      await server.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 150000 },
  ],

  /** The server, with a fresh demo event at 10:42 on day 1. */
  async server({ workerServer }, provide) {
    await workerServer.reset();
    await provide(workerServer);
  },

  /**
   * `openPhone(email?, {device, beforeLoad})` opens the app, signed in if `email` is given.
   * `device` sets the phone's settings; `beforeLoad(phone)` runs before the app starts.
   * A console warning or error on any phone fails the test.
   */
  async openPhone({ browser, server }, provide) {
    const contexts = [];
    const problems = [];

    await provide(async (email, { device = {}, beforeLoad } = {}) => {
      const account = email ? await server.signIn(email) : null;
      const login = account && {
        token: account.token,
        userId: account.user.id,
      };
      const localStorage = Object.entries({ login, device }).map(
        ([name, value]) => ({ name, value: JSON.stringify(value) }),
      );
      const { origin } = new URL(process.env.PREVIEW_URL);
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      await context.exposeFunction('renderPdf', html =>
        renderPdf(context, html),
      );
      const phone = new Phone(await context.newPage(), server, account);
      recordConsoleProblems(phone.page, problems);
      await beforeLoad?.(phone);
      await phone.page.goto(`${origin}/app.html?apiUrl=${server.url}`);
      // Otherwise the app's start would count toward the first action's timeout.
      await phone.page.waitForFunction(
        () => window.preview?.navigationRef.isReady(),
        null,
        { timeout: APP_START_TIMEOUT_MS },
      );
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(problems, 'console output').toEqual([]);
  },
});
