import { execFileSync } from 'node:child_process';

/** Without these the compass event carries no angles. */
export const SENSORS = ['accelerometer', 'gyroscope', 'magnetometer'];

export const phoneWindow = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Helsinki',
  permissions: ['camera', 'geolocation', ...SENSORS],
};

/** Chromium, with a camera that plays `cameraFile`. */
export const launchOptions = cameraFile => ({
  executablePath:
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ],
});
