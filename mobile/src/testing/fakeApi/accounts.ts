import { randomUUID } from 'node:crypto';
import { credentials, readInput, ROLES } from '@park-guide/core';
import { Refusal } from './content';

export const PASSWORD = 'a password for tests';
export const emailOf = role => `${role}@park.test`;

export function createAccounts() {
  const accessRoles = new Map();
  const refreshRoles = new Map();

  function issue(role) {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    accessRoles.set(accessToken, role);
    refreshRoles.set(refreshToken, role);
    return {
      accessToken,
      refreshToken,
      profile: { userId: role, role, displayName: role },
    };
  }

  function demand(role, refusal) {
    if (!role) {
      throw new Refusal(401, refusal);
    }
    return role;
  }

  return {
    issue,
    roleOf: header =>
      header
        ? demand(
            accessRoles.get(header.replace('Bearer ', '')),
            'The token has expired.',
          )
        : null,
    login(body) {
      const { email, password } = readInput(credentials, body);
      return issue(
        demand(
          ROLES.find(role => emailOf(role) === email && password === PASSWORD),
          'Wrong email or password.',
        ),
      );
    },
    refresh({ refreshToken }) {
      const role = demand(refreshRoles.get(refreshToken), 'Sign in again.');
      refreshRoles.delete(refreshToken);
      return issue(role);
    },
    logout({ refreshToken }) {
      refreshRoles.delete(refreshToken);
    },
    expire({ refreshToo = false } = {}) {
      accessRoles.clear();
      if (refreshToo) {
        refreshRoles.clear();
      }
    },
  };
}
