import type {
  PermissionAnswer,
  PermissionName,
  Permissions,
} from './permissions.types';
import { atDesk, simulation } from './simulation.web';

const BROWSER_NAMES = { camera: 'camera', location: 'geolocation' } as const;
const ANSWERS = {
  prompt: 'unasked',
  granted: 'granted',
  denied: 'blocked',
} as const;

// Firefox before 132 refuses to be asked about the camera.
const query = (name: PermissionName) =>
  navigator.permissions.query({ name: BROWSER_NAMES[name] }).catch(() => null);

// A browser asks only when the thing is used.
const tryToUse: Record<PermissionName, () => Promise<PermissionAnswer>> = {
  camera: () =>
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment' } })
      .then(
        stream => {
          stream.getTracks().forEach(track => track.stop());
          return 'granted';
        },
        (error: DOMException) =>
          error.name === 'NotAllowedError' ? 'denied' : 'unavailable',
      ),
  location: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
          ),
        { maximumAge: Infinity, timeout: 1000 },
      ),
    ),
};

/** Safari and Firefox go on saying "prompt" after a yes that is for this visit only. */
const allowedOnce = new Set<PermissionName>();

async function realAnswer(name: PermissionName): Promise<PermissionAnswer> {
  if (!window.isSecureContext) {
    return 'unavailable';
  }
  const answer = ANSWERS[(await query(name))?.state ?? 'prompt'];
  if (answer === 'unasked') {
    return allowedOnce.has(name) ? 'granted' : answer;
  }
  allowedOnce.delete(name);
  // Chromium can be started so that it hands over a camera that it says is refused.
  const works =
    answer === 'blocked' &&
    name === 'camera' &&
    (await tryToUse.camera()) === 'granted';
  return works ? 'granted' : answer;
}

/** A simulated visit needs no leave, and may have begun while the browser was asking. */
const unlessSimulated = (answer: PermissionAnswer) =>
  simulation.get() ? 'granted' : answer;

const check = (name: PermissionName) => realAnswer(name).then(unlessSimulated);

export const permissions: Permissions = {
  asksAtOnce: !atDesk,
  check,
  async request(name) {
    const before = await check(name);
    if (before !== 'unasked') {
      return before;
    }
    const answer = await tryToUse[name]();
    if (answer === 'granted') {
      allowedOnce.add(name);
    }
    const after = await check(name);
    return after === 'unasked' ? answer : after;
  },
  onChange(listener) {
    const stopping = new AbortController();
    for (const name of ['camera', 'location'] as const) {
      void query(name).then(status =>
        status?.addEventListener('change', listener, {
          signal: stopping.signal,
        }),
      );
    }
    let simulated = simulation.get() !== null;
    const unsubscribe = simulation.subscribe(() => {
      if (simulated !== (simulation.get() !== null)) {
        simulated = !simulated;
        listener();
      }
    });
    return () => {
      stopping.abort();
      unsubscribe();
    };
  },
};
