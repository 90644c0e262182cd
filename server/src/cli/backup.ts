import { Command } from 'commander';
import type { Tables } from '../backup/format';
import { readConfig } from '../config';

const summary = ({ posts, exhibitions, media, users }: Tables) =>
  `posts: ${posts.length}, exhibitions: ${exhibitions.length}, media: ${media.length}, accounts: ${users.length}`;

export const backupCommand = new Command('backup')
  .description('write the database and its media to one file')
  .argument('<file>', 'a new file, such as park.tar')
  .action(async (file: string) => {
    const { backUp } = await import('../backup/backup');
    const tables = await backUp(readConfig(), file);
    console.log(`Backed up to ${file} (${summary(tables)}).`);
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into a new database')
  .argument('<file>', 'a file that "backup" wrote')
  .option('--replace', "delete the database's content, media and accounts")
  .action(async (file: string, options: { replace?: true }) => {
    const { restore } = await import('../backup/restore');
    const { createdAt, tables } = await restore(readConfig(), file, options);
    console.log(`Restored the backup of ${createdAt} (${summary(tables)}).`);
  });
