import type {
  PermissionAnswer,
  PermissionName,
  Permissions,
} from './permissions.types';
import { simulation } from './simulation.web';

const BROWSER_NAMES = { camera: 'camera', location: 'geolocation' } as const;
const ANSWERS = {
  prompt: 'unasked',
  granted: 'granted',
  denied: 'blocked',
} as const;

// Firefox before 132 refuses to be asked about the camera.
const query = (name: PermissionName) =>
  navigator.permissions.query({ name: BROWSER_NAMES[name] }).catch(() => null);

async function check(name: PermissionName): Promise<PermissionAnswer> {
  if (simulation.get()) {
    return 'granted';
  }
  if (!window.isSecureContext) {
    return 'unavailable';
  }
  return ANSWERS[(await query(name))?.state ?? 'prompt'];
}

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

export const permissions: Permissions = {
  check,
  async request(name) {
    const before = await check(name);
    if (before !== 'unasked') {
      return before;
    }
    const answer = await tryToUse[name]();
    const after = await check(name);
    return answer === 'denied' && after !== 'unasked' ? after : answer;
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
