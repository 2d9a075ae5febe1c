import assert from 'node:assert/strict';
import { join } from 'node:path';

import axe from 'axe-core';
import { chromium } from 'playwright-core';

import { PORTS, urlOf } from '../../dev/addresses.js';
import { findChromium } from '../../dev/stack/prerequisites.js';

const SCREENSHOT_DIRECTORY = join(import.meta.dirname, '../../.cache/screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const REVIEW_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
const ACTION_TIMEOUT_MS = 45_000;
const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

// Logged by Chromium or the Firebase SDK for refused requests, lost connections and software WebGL.
const EXPECTED_CONSOLE_OUTPUT =
  /Failed to load resource|@firebase\/firestore|GL Driver Message|software WebGL/;

export const launchChromium = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--no-first-run',
      '--enable-unsafe-swiftshader',
      // Only the map needs WebGL. Drawing the whole page on a software GPU takes far more CPU time.
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
    ],
  });

const isBackendUrl = (url) => BACKEND_PORTS.includes(url.port);

/** Runs in the page. Resolves after 3 frames with no DOM change and no finite CSS animation. */
async function waitForStableDom() {
  const deadlineMs = performance.now() + 2000;
  const isFiniteAnimation = ({ playState, effect }) =>
    playState === 'running' && effect.getTiming().iterations !== Infinity;

  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < 3 && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    stableFrameCount = document.getAnimations().some(isFiniteAnimation) ? 0 : stableFrameCount + 1;
  }
  observer.disconnect();
}

/**
 * Runs in the page, so that a slow machine cannot delay a tap past a double tap's duration. Taps
 * `element`, then whatever is at that position every 20 ms for 400 ms.
 */
async function tapRepeatedly(element, xFraction) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const position = { clientX: x + width * xFraction, clientY: y + height / 2 };
  const deadlineMs = performance.now() + 400;
  do {
    document
      .elementFromPoint(position.clientX, position.clientY)
      .dispatchEvent(new MouseEvent('click', { ...position, bubbles: true }));
    await new Promise((resolve) => setTimeout(resolve, 20));
  } while (performance.now() < deadlineMs);
}

/** Drives the app in one page as a user would. `window.cobblehop` is defined in dev/index.js. */
class AppPage {
  consoleProblems = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !EXPECTED_CONSOLE_OUTPUT.test(message.text()))
        this.consoleProblems.push(message.text());
    });
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The last match is used, because a dialog or sheet renders after the screen below it. */
  pressButton(name) {
    return this.getByRole('button', name).last().click();
  }

  /** `xFraction` is the horizontal position within the button, from 0 to 1. */
  async doubleTapButton(name, { xFraction = 0.5 } = {}) {
    const button = this.getByRole('button', name).last();
    await button.click({ trial: true });
    await this.page.getByTestId('double-tap-guard').first().waitFor({ state: 'detached' });
    await button.evaluate(tapRepeatedly, xFraction);
  }

  openTab(name) {
    return this.getByRole('tab', new RegExp(name)).click();
  }

  /** Opens a screen of the root stack, as a notification does. */
  navigateTo(screen, params) {
    return this.page.evaluate(
      (route) => window.cobblehop.services.uiEvents.requestNavigation(route),
      { screen, params },
    );
  }

  fillField(label, value) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .fill(value);
  }

  waitForText(text) {
    return this.getByText(text).first().waitFor();
  }

  waitForRole(role, name) {
    return this.getByRole(role, name).first().waitFor();
  }

  async signIn({ email, password }) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.waitForRole('button', 'Walk');
  }

  /** Waits until the places around the user and their stories are cached. */
  waitForPlaces() {
    return this.page.waitForFunction(() => {
      const { markers, cachedFractions } = window.cobblehop.services.places.store.getState();
      return markers.length > 0 && Object.values(cachedFractions).includes(1);
    });
  }

  /** Changes the simulated phone. The fields are in dev/simulator/device.js. */
  setDevice(fields) {
    return this.page.evaluate((patch) => window.cobblehop.device.setState(patch), fields);
  }

  /** Airplane mode: also blocks every backend request, while the page itself can still reload. */
  async setOnline(isOnline) {
    if (isOnline) await this.page.unroute(isBackendUrl);
    await this.setDevice({ isOnline });
    if (!isOnline) await this.page.route(isBackendUrl, (route) => route.abort());
  }

  /** Responds to the next request that matches `urlPattern` with the JSON body `{ error }`. */
  failNextRequest(urlPattern, status, error) {
    const response = { status, json: { error }, headers: { 'Access-Control-Allow-Origin': '*' } };
    return this.page.route(urlPattern, (route) => route.fulfill(response), { times: 1 });
  }

  /** `buttonName` is 'Walk' or 'Bike'. */
  async startActivity(buttonName) {
    await this.pressButton(buttonName);
    await this.waitForRole('button', 'Finish');
  }

  /** Moves along `legs`, each `{ path, kmh }` or `{ waitSeconds }`, advancing the dev clock. */
  travelLegs(legs) {
    return this.page.evaluate((input) => window.cobblehop.routePlayer.fastForwardLegs(input), legs);
  }

  /** `kind` is 'notification', 'speech', 'haptic', 'clipboard', 'share' or 'system'. */
  async listOutputs(kind) {
    const entries = await this.page.evaluate(
      () => window.cobblehop.outputLog.store.getState().entries,
    );
    return entries.filter((entry) => entry.kind === kind);
  }

  /** Resolves to the first output entry of `kind` whose text contains `text`. */
  async waitForOutput(kind, text) {
    const findEntry = (expected) =>
      window.cobblehop.outputLog.store
        .getState()
        .entries.find(
          (entry) => entry.kind === expected.kind && entry.text.includes(expected.text),
        );
    return (await this.page.waitForFunction(findEntry, { kind, text })).jsonValue();
  }

  tapNotification(notification) {
    return this.page.evaluate(
      (entry) => window.cobblehop.drivers.notifications.tapNotification(entry),
      notification,
    );
  }

  scanQrCode(text) {
    return this.page.evaluate(
      (content) => window.cobblehop.drivers.camera.presentQrCode(content),
      text,
    );
  }

  /** `closedMs` passes with no fix before the app starts again. */
  async restartApp({ closedMs = 0 } = {}) {
    if (closedMs) await this.passSilence(closedMs);
    // Lets pending IndexedDB writes finish.
    await this.page.waitForTimeout(700);
    await this.page.reload();
    await this.page.waitForFunction(() => window.cobblehop);
    if (closedMs) await this.setDevice({ hasGpsFixes: true });
  }

  /** Stops the fixes, and advances the clock by `durationMs`. */
  async passSilence(durationMs) {
    await this.setDevice({ hasGpsFixes: false });
    await this.page.evaluate((skipMs) => {
      const { clock } = window.cobblehop;
      clock.advanceTo(clock.getTimeMs() + skipMs);
    }, durationMs);
  }

  saveScreenshot(name) {
    return this.page.screenshot({
      path: join(SCREENSHOT_DIRECTORY, `${name.replace(/\W+/g, '-').slice(0, 80)}.png`),
    });
  }

  async saveLocalizedScreenshot(name, locale) {
    const previousLocale = await this.page.evaluate(
      () => window.cobblehop.device.getState().locale,
    );
    await this.setDevice({ locale });
    await this.page.setViewportSize({ ...DEFAULT_VIEWPORT, width: REVIEW_VIEWPORTS[0].width });
    await this.page.waitForTimeout(700);
    await this.saveScreenshot(`${locale} ${name}`);
    await this.page.setViewportSize(DEFAULT_VIEWPORT);
    await this.setDevice({ locale: previousLocale });
  }

  /**
   * Asserts that axe finds nothing serious. With SCREENSHOTS=1, also saves it at 320 and 430 pt, and
   * with a locale, such as SCREENSHOTS=de-DE, at 320 pt in that locale.
   */
  async checkScreen(name) {
    // Entrance animations must finish, because axe measures contrast from computed opacity.
    await this.page.evaluate(waitForStableDom);
    if (await this.page.evaluate(() => !window.axe)) await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'] }),
    );

    if (process.env.SCREENSHOTS?.includes('-')) {
      await this.saveLocalizedScreenshot(name, process.env.SCREENSHOTS);
    } else if (process.env.SCREENSHOTS) {
      for (const viewport of REVIEW_VIEWPORTS) {
        await this.page.setViewportSize(viewport);
        await this.page.waitForTimeout(700);
        await this.saveScreenshot(`${name} ${viewport.width}`);
      }
      await this.page.setViewportSize(DEFAULT_VIEWPORT);
    }

    const seriousViolations = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 300)}`);
    assert.deepEqual(seriousViolations, []);
  }
}

function presetLocalStores(stores) {
  for (const [name, state] of Object.entries(stores)) {
    if (state && !localStorage.getItem(`dev/${name}`))
      localStorage.setItem(`dev/${name}`, JSON.stringify({ state, version: 0 }));
  }
}

/** `device` presets dev/simulator/device.js, and `position` replaces the city's start position. */
export async function openAppPage(
  browser,
  { device, position, hasPanel = false, ...contextOptions } = {},
) {
  const viewport = hasPanel ? { width: 1280, height: 900 } : DEFAULT_VIEWPORT;
  const context = await browser.newContext({
    viewport,
    // Layout is the same at any scale, and the software renderer's cost is per pixel.
    deviceScaleFactor: process.env.SCREENSHOTS ? 1 : 0.5,
    timezoneId: 'Europe/Berlin',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(presetLocalStores, {
    device: { isAutoplayEnabled: false, ...device },
    position,
  });

  const app = new AppPage(await context.newPage());
  await app.page.goto(`${urlOf('web')}/${hasPanel ? '' : '?panel=off'}`);
  await app.page.waitForFunction(() => window.cobblehop);
  return app;
}
