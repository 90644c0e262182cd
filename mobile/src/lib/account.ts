import { signedIn, type Credentials } from '@park-guide/core';
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod';
import { keychain } from '../device/keychain';
import { ApiError, exchange, succeeded, type Answer } from './http';
import { createStore, useStore } from './store';

// Each refresh token keeps one idempotency key. A refresh whose answer was lost can then
// be asked for again, even after a restart, without passing for a stolen token's reuse.
const heldTokens = signedIn.extend({
  refreshKey: z.string().default(() => nanoid(32)),
});

export type Tokens = z.output<typeof heldTokens>;

interface Account {
  tokens: Tokens | null;
  /** The server ended the sign-in, and the editor has not signed in since. */
  expired: boolean;
}

export const account = createStore<Account>({ tokens: null, expired: false });

export function useAccount() {
  const { tokens, expired } = useStore(account);
  return {
    profile: tokens?.profile ?? null,
    isEditor: tokens?.profile.role === 'editor',
    expired,
  };
}

/** Reads the keychain at launch. One that cannot be read means signed out. */
export async function restoreAccount(): Promise<void> {
  const tokens = await keychain
    .read()
    .then(saved => (saved ? heldTokens.parse(JSON.parse(saved)) : null))
    .catch(() => null);
  account.set({ tokens, expired: false });
}

async function adopt(answer: Answer): Promise<void> {
  if (!succeeded(answer)) {
    throw new ApiError(answer);
  }
  const tokens = heldTokens.parse(JSON.parse(answer.text));
  account.set({ tokens, expired: false });
  await keychain.write(JSON.stringify(tokens));
}

export const signIn = async (body: Credentials) =>
  adopt(await exchange('POST', '/auth/login', { body }));

export async function forgetAccount({
  expired,
}: {
  expired: boolean;
}): Promise<void> {
  account.set({ tokens: null, expired });
  await keychain.erase();
}

export async function signOut(): Promise<void> {
  const refreshToken = account.get().tokens?.refreshToken;
  await forgetAccount({ expired: false });
  await exchange('POST', '/auth/logout', { body: { refreshToken } });
}

async function refresh(stale: Tokens): Promise<void> {
  const answer = await exchange('POST', '/auth/refresh', {
    body: { refreshToken: stale.refreshToken },
    headers: { 'Idempotency-Key': stale.refreshKey },
  });
  if (account.get().tokens === stale) {
    await (answer.status === 401
      ? forgetAccount({ expired: true })
      : adopt(answer));
  }
}

let refreshing: Promise<void> | null = null;

/** Replaces tokens that got a 401, once, however many requests ask. */
export async function renew(stale: Tokens): Promise<void> {
  if (account.get().tokens === stale) {
    refreshing ??= refresh(stale).finally(() => (refreshing = null));
    await refreshing;
  }
}
