#!/usr/bin/env node
import { Command } from 'commander';
import dotenv from 'dotenv';
import { readManifest } from '../paths';
import { backupCommand, restoreCommand } from './backup';
import { parkCommand } from './park';
import { serveCommand } from './serve';
import { userCommand } from './user';

dotenv.config({ quiet: true });

const { description, version } = readManifest();

new Command('park-guide')
  .description(description)
  .version(version)
  .addCommand(serveCommand)
  .addCommand(userCommand)
  .addCommand(parkCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .parseAsync()
  .catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  });
