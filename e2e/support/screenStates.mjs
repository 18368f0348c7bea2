import { expect, test } from './fixtures.mjs';

const ERROR_TITLE = 'That didn’t load';
const OFFLINE_BODY = 'This will load as soon as you are connected again.';

/**
 * Declares one test per entry of `screens`. It opens the screen as `email` and captures
 * `name`-loading, -error and -offline-empty, and -large-text once the connection is back.
 *
 * An entry is `{name, path, tab | route, getParams?, prepare?}`:
 * - `path`: a glob of the request that the screen cannot do without
 * - `getParams(server)`: returns the params of `route`
 * - `prepare(phone)`: runs on the open screen, for content behind a control
 */
export function testScreenStates(email, screens) {
  for (const screen of screens) {
    test(`states of ${screen.name}`, async ({ openPhone }) => {
      const { name, path } = screen;
      const phone = await openPhone(email, {
        beforeLoad: newPhone => newPhone.stallRequests(path),
      });
      const skeleton = phone.getByRole('progressbar', 'Loading');
      await showScreen(phone, screen);
      await skeleton.first().waitFor();
      await phone.captureScreen(`${name}-loading`);

      await phone.failRequests(path);
      await phone.getText(ERROR_TITLE).last().waitFor();
      await phone.captureScreen(`${name}-error`);

      await phone.setOnline(false);
      await phone.getButton('Retry').last().click();
      await phone.getText(OFFLINE_BODY).last().waitFor();
      await phone.captureScreen(`${name}-offline-empty`);

      await phone.restoreRequests();
      await phone.setOnline(true);
      await expect(phone.getText(OFFLINE_BODY)).toHaveCount(0);
      await expect(skeleton).toHaveCount(0);
      await expect(phone.getText(ERROR_TITLE)).toHaveCount(0);
      await phone.captureWithLargeText(name);
    });
  }
}

async function showScreen(phone, { tab, route, getParams, prepare }) {
  if (tab) {
    await phone.openTab(tab);
  } else {
    await phone.openScreen(route, await getParams?.(phone.server));
  }
  await prepare?.(phone);
}
