import { emailOf, fixtures, PASSWORD } from '../testing/fakeApi';
import { api } from '../testing/freshDevice';
import { account, restoreAccount, signIn } from './account';
import { request } from './api';
import { shownToast } from './prompts';

const signInAs = role => signIn({ email: emailOf(role), password: PASSWORD });
const createPost = () => request('POST', '/posts', { body: fixtures.posts });
const readDrafts = () => request('GET', '/posts?include=drafts');
const count = call => api.calls.filter(made => made === call).length;

test('a silent server is given 15 s, twice', async () => {
  jest.useFakeTimers();
  api.switches.delayMs = 60_000;
  const failed = jest.fn();
  request('GET', '/posts').catch(failed);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(count('GET /posts')).toBe(1);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].message).toMatch(/Can't reach/);
  expect(count('GET /posts')).toBe(2);
  jest.useRealTimers();
});

test('the retry of a write whose answer was lost does not write twice', async () => {
  await signInAs('editor');
  api.switches.answersToLose = 1;
  expect(api.content.all('posts').concat(await createPost())).toEqual(
    api.content.all('posts'),
  );
  expect(count('POST /posts')).toBe(2);
});

test('five requests get 401 at once: one refresh, five successes', async () => {
  await signInAs('editor');
  api.accounts.expire();
  await Promise.all(Array.from({ length: 5 }, createPost));
  expect(count('POST /auth/refresh')).toBe(1);
  expect(api.content.all('posts')).toHaveLength(5);
});

test('a refresh whose answers are lost signs nobody out, even across a restart', async () => {
  await signInAs('editor');
  api.accounts.expire();
  api.switches.answersToLose = 2;
  await expect(readDrafts()).rejects.toThrow(/Can't reach/);
  await restoreAccount();
  await expect(readDrafts()).resolves.toEqual([]);
});

test('a refused refresh ends the sign-in, and reading goes on as a visitor', async () => {
  await signInAs('editor');
  api.accounts.expire({ refreshToo: true });
  await expect(request('GET', '/posts')).resolves.toEqual([]);
  expect(account.get()).toEqual({ tokens: null, expired: true });
});

test('a 403 shows an error toast', async () => {
  await signInAs('editor');
  api.switches.forbidden = true;
  await expect(createPost()).rejects.toMatchObject({ status: 403 });
  expect(shownToast.get()).toEqual({
    tone: 'error',
    message: expect.stringMatching(/only editors/),
  });
});
