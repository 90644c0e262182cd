import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    const own = state => listener(state);
    listeners.add(own);
    return { remove: () => listeners.delete(own) };
  });
});

/** Sends the app to the background, or brings it back. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach(listener => listener(state)));
}
