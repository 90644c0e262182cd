import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { forgetAccount } from '../lib/account';
import { openQuestion, shownToast } from '../lib/prompts';
import { queryClient } from '../lib/queryClient';
import { createFakeApi } from './fakeApi';

/** The server as the app under test sees it; empty again before each test. */
export let api = createFakeApi();

notifyManager.setNotifyFunction(notify =>
  globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify(),
);

beforeEach(async () => {
  api = createFakeApi();
  globalThis.fetch = api.fetch;
  shownToast.set(null);
  openQuestion.set(null);
  await forgetAccount({ expired: false });
  await Promise.all(
    ['lists', 'preferences'].map(name => createAsyncStorage(name).clear()),
  );
});

afterEach(() => queryClient.clear());
