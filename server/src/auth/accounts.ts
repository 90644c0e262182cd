import type { EditorProfile } from '@park-guide/core';
import type { Sql } from '../db/database';

export interface Account extends EditorProfile {
  email: string;
  passwordHash: string;
  passwordVersion: number;
}

const ACCOUNTS = `
  SELECT id AS "userId", email, role, display_name AS "displayName",
    password_hash AS "passwordHash", password_version AS "passwordVersion"
  FROM users JOIN editor_profiles ON user_id = id`;

export const listAccounts = (sql: Sql) =>
  sql<Account>(`${ACCOUNTS} ORDER BY email`);

export async function findAccount(
  sql: Sql,
  by: 'id' | 'email',
  value: string,
): Promise<Account | undefined> {
  const [account] = await sql<Account>(`${ACCOUNTS} WHERE ${by} = $1`, [value]);
  return account;
}

/** False when the email already has an account. */
export async function addAccount(
  sql: Sql,
  account: Omit<Account, 'userId' | 'passwordVersion'>,
): Promise<boolean> {
  const added = await sql(
    `WITH added AS (
       INSERT INTO users (email, password_hash) VALUES ($1, $2)
       ON CONFLICT (email) DO NOTHING RETURNING id
     )
     INSERT INTO editor_profiles (user_id, role, display_name)
     SELECT id, $3, $4 FROM added RETURNING user_id`,
    [account.email, account.passwordHash, account.role, account.displayName],
  );
  return added.length > 0;
}

/** Also signs the account out everywhere. */
export async function setPassword(sql: Sql, userId: string, hash: string) {
  await sql(
    `UPDATE users SET password_hash = $2, password_version = password_version + 1
     WHERE id = $1`,
    [userId, hash],
  );
}

export async function removeAccount(sql: Sql, userId: string) {
  await sql('DELETE FROM users WHERE id = $1', [userId]);
}
