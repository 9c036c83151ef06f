import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { createServer } from 'vite';
import { PhonePage } from './PhonePage.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGS = ['--disable-gpu', '--disable-quic'];
const START_TIME = '2027-01-10T09:41:00+08:00';

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

/** Starts the preview server on a free loopback port, and Chromium. */
export async function startPreviewBrowser() {
  const executablePath = findChromium();
  const server = await createServer({
    configFile: path.join(import.meta.dirname, '../../vite.config.mjs'),
    logLevel: 'error',
    server: { port: 0, watch: null, forwardConsole: false },
  });
  await server.listen();
  const browser = await chromium.launch({
    executablePath,
    args: CHROMIUM_ARGS,
  });

  return {
    /** Opens the app on empty storage, or on the `backup` object when given. */
    async openPhone({
      backup,
      isPro = false,
      settings = {},
      width = 390,
      height = 844,
      colorScheme = 'light',
    } = {}) {
      const context = await browser.newContext({
        baseURL: server.resolvedUrls.local[0],
        viewport: { width, height },
        deviceScaleFactor: 2,
        timezoneId: 'Asia/Shanghai',
        colorScheme,
      });
      await context.clock.install({ time: START_TIME });
      const phone = new PhonePage(await context.newPage());
      await phone.open({ backup, isPro, settings });
      return phone;
    },

    async close() {
      await browser.close();
      await server.close();
    },
  };
}
