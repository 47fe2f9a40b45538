/* eslint-env browser */
import {serializeSession} from '../../../dev/fakes/device/storedSession';
import {
  AIRPLANE_MODE_KEY,
  KEYCHAIN_KEY,
  VALUE_KEY_PREFIX,
} from '../../../dev/preview/storageKeys';

async function storeSession(page, account) {
  const {secret, values} = serializeSession(account);
  const entries = [
    [KEYCHAIN_KEY, secret],
    ...Object.entries(values).map(([key, value]) => [
      VALUE_KEY_PREFIX + key,
      value,
    ]),
  ];
  await page.addInitScript(initialEntries => {
    const isFirstLaunch =
      location.protocol === 'http:' && sessionStorage.length === 0;
    if (isFirstLaunch) {
      initialEntries.forEach(([key, value]) =>
        sessionStorage.setItem(key, value),
      );
    }
  }, entries);
}

function waitForApp(page) {
  return page.waitForFunction(() => 'runtime' in window);
}

/** Opens the app in a new browser context, signed in if `account` is given, and returns its page. */
export async function launchPhone(
  {browser, stack, onError},
  account,
  {
    link,
    viewport = {width: 390, height: 844},
    insets = {top: 44, bottom: 24},
    ...contextOptions
  } = {},
) {
  const context = await browser.newContext({
    viewport,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    ...contextOptions,
  });
  const page = await context.newPage();
  page.on('pageerror', onError);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
  if (account) {
    await storeSession(page, account);
  }
  await page.goto(
    `${stack.previewUrl}/phone.html?${new URLSearchParams(link && {link})}`,
  );
  await waitForApp(page);
  return page;
}

/** Switches the preview's airplane mode, in which the app can still restart. */
export function setOnline(page, isOnline) {
  return page.evaluate(
    ([key, value]) => {
      sessionStorage.setItem(key, value);
      dispatchEvent(new StorageEvent('storage'));
    },
    [AIRPLANE_MODE_KEY, String(!isOnline)],
  );
}

export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** Opens a link in the running app. */
export function openLink(page, link) {
  return page.evaluate(url => window.device.links.receiveUrl(url), link);
}

export function listDisplayedNotifications(page) {
  return page.evaluate(() =>
    window.device.notificationTray.listDisplayedNotifications(),
  );
}

/** Waits for a notification of `type` in the tray, and taps it. */
export async function pressNotification(page, type) {
  const message = await page.waitForFunction(
    expectedType =>
      window.device.notificationTray.displayed.find(
        entry => entry.message.type === expectedType,
      )?.message,
    type,
  );
  await message.evaluate(value =>
    window.device.notificationTray.pressNotification(value),
  );
}

/** Taps `button`, and answers the picker that it opens with paths or `{name, mimeType, buffer}` objects. */
export async function chooseFiles(button, files) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Taps `button`, and chooses the identity named `name` on the provider's page that it opens. */
export async function chooseIdentity(button, name) {
  const [popup] = await Promise.all([
    button.page().waitForEvent('popup'),
    button.click(),
  ]);
  await popup.getByRole('link', {name}).click({noWaitAfter: true});
}
