import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { CENTRE } from '../../src/testing/fakeApi/fixtures';
import { launchOptions } from './browser';
import { frameOf, qrPicture, writeFilm } from './camera';
import { attachCompass } from './compass';
import { editorClient } from './editorClient';
import { signInThroughForm } from './screens';
import { startServer } from './server';
import { watchContext } from './watchdog';

export { CENTRE, expect };

const scratch = name => path.join(process.env.JOURNEY_SCRATCH, name);
const cameraFile = () => scratch(`camera-${process.pid}.mjpeg`);

export const test = base.extend({
  /** `test.use({ sample: true })` gives the sample park, which journeys must leave as it is. Otherwise the guide starts empty. */
  sample: [false, { option: true }],

  launchOptions: [
    ({ launchOptions: given }, provide) =>
      provide({ ...given, ...launchOptions(cameraFile()) }),
    { scope: 'worker' },
  ],

  serverFor: [
    async ({ browserName }, provide) => {
      const servers = new Map();
      await provide(async sample => {
        if (!servers.has(sample)) {
          const dataDir = scratch(
            `${browserName}-${process.pid}-${sample ? 'sample' : 'empty'}`,
          );
          await cp(scratch('template'), dataDir, { recursive: true });
          servers.set(sample, await startServer(dataDir, { sample }));
        }
        return servers.get(sample).url;
      });
      await Promise.all([...servers.values()].map(server => server.stop()));
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ serverFor, sample }, provide) =>
    provide(await serverFor(sample)),

  api: [
    async ({ baseURL, sample }, provide) => {
      const api = await editorClient(baseURL);
      if (!sample) {
        await api.deleteEverything();
      }
      await provide(api);
    },
    { auto: true },
  ],

  /** The visitor's phone, fed through the browser itself. */
  phone: [
    async ({ page, context, baseURL }, provide) => {
      const watchdog = watchContext(context, baseURL);
      let place = CENTRE;
      let turn;
      const phone = {
        expectFailure: watchdog.expectFailure,
        open: address => page.goto(`/app/${address}`),
        moveTo({ lat, lng }, accuracy = 5) {
          place = { lat, lng };
          return context.setGeolocation({
            latitude: lat,
            longitude: lng,
            accuracy,
          });
        },
        /** The first call must come before the page opens. */
        async face(trueDeg, elevationDeg = 0) {
          turn ??= await attachCompass(page);
          await turn(place, trueDeg, elevationDeg);
        },
        film: (...frames) => writeFilm(cameraFile(), frames),
        filmCode: async text =>
          phone.film(await frameOf({ input: await qrPicture(text) })),
        /** Waits until the app has stored itself, as it soon has on any visit. */
        async goOffline() {
          await page.waitForFunction(() => navigator.serviceWorker.controller);
          watchdog.expectFailure('net::ERR_');
          await context.setOffline(true);
        },
        tap: (name, role = 'button') =>
          page.getByRole(role, { name, exact: true }).click(),
        signIn: (role = 'editor') => signInThroughForm(page, role),
      };
      await phone.film(await frameOf());
      await provide(phone);
      expect(watchdog.faults()).toEqual([]);
    },
    { auto: true },
  ],
});
