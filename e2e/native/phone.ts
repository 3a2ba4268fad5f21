import type { AddressInfo } from 'node:net';
import { chromium, devices, type Page } from '@playwright/test';
import { generate } from 'selfsigned';
import initSqlJs from 'sql.js';
import { preview } from 'vite';
import config from '../../capacitor.config';
import { expect, test as base } from '../support/fixtures';
import { Bridge, type Call } from './bridge';
import { Hardware } from './hardware';
import { bridgeScript, header, headerOf, type Platform } from './pluginSources';
import { startRadio } from './radio';

/** The origin from which Android serves the app's own files. */
const APP = 'https://localhost';
const FIREBASE_PLUGINS = ['@capacitor/push-notifications', '@capacitor-firebase/crashlytics'];

export interface Phone {
  page: Page;
  hardware: Hardware;
  bridge: Bridge;
  serverUrl: string;
  /** Starts the app afresh: memory and connections are gone, and storage is kept. */
  launch: () => Promise<void>;
  setConnected: (connected: boolean) => Promise<void>;
  /** Leaves the app for some minutes, and comes back. */
  leaveFor: (minutes: number) => Promise<void>;
  pressBack: () => Promise<void>;
}

function installedPlugins(platform: Platform, firebase: boolean) {
  const packages = new Set([
    ...(config[platform]?.includePlugins ?? []),
    ...(firebase ? FIREBASE_PLUGINS : []),
  ]);
  return [...[...packages].map((name) => headerOf(name, platform)), header('SystemBars', ['setStyle'])];
}

/** The built app in Chromium, believing that it is on a phone. */
export const test = base.extend<{ platform: Platform; firebase: boolean; phone: Phone }>({
  platform: ['android', { option: true }],
  firebase: [false, { option: true }],

  phone: async ({ demo, platform, firebase, launchOptions }, provide) => {
    const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
      keyType: 'ec',
    });
    const radio = await startRadio(demo.url, { key, cert });
    const files = await preview({
      configFile: false,
      build: { outDir: config.webDir },
      preview: { host: '127.0.0.1', port: 0, https: { key, cert } },
    });
    const filesPort = (files.httpServer.address() as AddressInfo).port;
    const browser = await chromium.launch({
      ...launchOptions,
      args: [`--host-resolver-rules=MAP localhost:443 127.0.0.1:${filesPort}`],
    });
    const { userAgent } = devices[platform === 'ios' ? 'iPhone 15' : 'Pixel 7'];
    const page = await (await browser.newContext({ userAgent, ignoreHTTPSErrors: true })).newPage();
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));

    const hardware = new Hardware(platform, await initSqlJs(), (...event) => void bridge.emit(...event));
    const bridge: Bridge = new Bridge(
      installedPlugins(platform, firebase),
      hardware.plugins(),
      async (result) => {
        // The page that asked may have gone by now, as it can on a phone.
        await Promise.allSettled([page.evaluate(`Capacitor.fromNative(${JSON.stringify(result)})`)]);
      },
    );
    await page.exposeFunction('toNative', (call: Call) => bridge.receive(call));
    await page.addInitScript(bridgeScript(platform, bridge.headers));
    page.on('request', (request) => {
      if (request.isNavigationRequest() && request.frame() === page.mainFrame()) bridge.forgetListeners();
    });

    const setActive = async (isActive: boolean): Promise<void> => {
      await bridge.emit('App', 'appStateChange', { isActive });
      await bridge.emit('App', isActive ? 'resume' : 'pause');
    };
    await provide({
      page,
      hardware,
      bridge,
      serverUrl: radio.url,
      async launch() {
        await page.goto('about:blank');
        hardware.sqlite.connections.clear();
        await page.goto(APP);
      },
      async setConnected(connected) {
        radio.setConnected(connected);
        hardware.connected = connected;
        await bridge.emit('Network', 'networkStatusChange', hardware.networkStatus());
      },
      async leaveFor(minutes) {
        await setActive(false);
        await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
        await setActive(true);
      },
      pressBack: () => bridge.emit('App', 'backButton', { canGoBack: true }),
    });

    await browser.close();
    await files.close();
    radio.close();
    expect(bridge.faults, 'calls that a phone would refuse').toEqual([]);
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});
