import { text } from 'node:stream/consumers';
import { credentials, readInput, ROLES, type Role } from '@park-guide/core';
import { Command, Option } from 'commander';
import {
  addAccount,
  findAccount,
  listAccounts,
  removeAccount,
  setPassword,
} from '../auth/accounts';
import { hashPassword } from '../auth/passwords';
import { readConfig } from '../config';
import type { Sql } from '../db/database';
import { withDatabase } from '../db/open';

const asOwner = <T>(work: (sql: Sql) => Promise<T>) =>
  withDatabase(readConfig(), db => db.transaction('owner', work));

const readEmail = (email: string) =>
  readInput(credentials.pick({ email: true }), { email }).email;

async function askPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    const piped = (await text(process.stdin)).replace(/[\r\n]+$/, '');
    if (/[\r\n]/.test(piped)) {
      throw new Error('The password must be one line.');
    }
    return piped;
  }
  const { default: prompt } = await import('@inquirer/password');
  const password = await prompt({ message: 'Password:', mask: true });
  if (password !== (await prompt({ message: 'Again:', mask: true }))) {
    throw new Error('The two passwords differ.');
  }
  return password;
}

async function userIdFor(sql: Sql, email: string): Promise<string> {
  const account = await findAccount(sql, 'email', email);
  if (!account) {
    throw new Error(`${email} has no account. "user list" shows who has.`);
  }
  return account.userId;
}

export const userCommand = new Command('user').description(
  'manage the accounts that can sign in',
);

const aboutUser = (name: string, description: string) =>
  userCommand
    .command(name)
    .description(description)
    .argument('<email>', "the account's email address", readEmail);

aboutUser(
  'add',
  'add an account; the password comes from a prompt or standard input',
)
  .addOption(
    new Option('--role <role>', 'what it may do')
      .choices(ROLES)
      .makeOptionMandatory(),
  )
  .option('--name <name>', 'the name shown in the app')
  .action(
    async (email: string, { role, name }: { role: Role; name?: string }) => {
      const passwordHash = await hashPassword(await askPassword());
      const displayName = name?.trim() || email.split('@')[0];
      const account = { email, role, displayName, passwordHash };
      if (!(await asOwner(sql => addAccount(sql, account)))) {
        throw new Error(`${email} already has an account.`);
      }
      console.log(`Added ${email} as ${role}.`);
    },
  );

userCommand
  .command('list')
  .description('print the email, role and name of each account')
  .action(async () => {
    for (const { email, role, displayName } of await asOwner(listAccounts)) {
      console.log([email, role, displayName].join('\t'));
    }
  });

aboutUser(
  'password',
  'set a new password, and sign the account out everywhere',
).action(async (email: string) => {
  const hash = await hashPassword(await askPassword());
  await asOwner(async sql =>
    setPassword(sql, await userIdFor(sql, email), hash),
  );
  console.log(`Changed the password of ${email}.`);
});

aboutUser('remove', 'remove an account; what it wrote stays').action(
  async (email: string) => {
    await asOwner(async sql => removeAccount(sql, await userIdFor(sql, email)));
    console.log(`Removed ${email}.`);
  },
);
