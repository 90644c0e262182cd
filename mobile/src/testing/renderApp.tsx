import { getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { keychain } from '../device/keychain';
import { queryClient } from '../lib/queryClient';
import { linking } from '../navigation/linking';
import { api } from './freshDevice';

export { api };

// Friday 25 June 2027, 12:00 in the test park. Time passes only through `settle`, `findBy` and `waitFor`.
beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-06-25T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

/** Lets requests, storage and timers run for a while. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app, against the fake API, at a browser address such as `street/shops`. */
export async function renderApp(path, { signedInAs } = {}) {
  if (signedInAs) {
    await keychain.write(JSON.stringify(api.accounts.issue(signedInAs)));
  }
  render(
    <App initialState={getStateFromPath(`/app/${path}`, linking.config)} />,
  );
  // First the keychain is read, and only then the lists.
  await settle();
  await settle();
}

/** Closes the app and launches it again: only what it stored survives. */
export async function restartApp(path) {
  screen.unmount();
  queryClient.clear();
  await renderApp(path);
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const typeInto = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
