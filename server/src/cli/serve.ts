import { existsSync } from 'node:fs';
import path from 'node:path';
import { Command, Option } from 'commander';
import { readConfig } from '../config';

// The handlers stay: npm passes on a Ctrl-C that the terminal has already sent.
const stopSignal = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

export const serveCommand = new Command('serve')
  .description('serve the API and the browser app')
  .option('--empty', "start a new database with only the park's facilities")
  .addOption(
    new Option(
      '--sample',
      'start a new DATABASE_URL with the sample content',
    ).conflicts('empty'),
  )
  .action(async (asked: { empty?: true; sample?: true }) => {
    const config = readConfig();
    const hasSample = existsSync(path.join(config.parkDir, 'content'));
    if (asked.sample && !hasSample) {
      throw new Error(`${config.parkDir} has no sample content.`);
    }
    const sample =
      asked.sample ?? (hasSample && !asked.empty && !config.databaseUrl);

    // Loaded late, so that the other commands start quickly.
    const { startServer } = await import('../server');
    const server = await startServer(config, { sample, say: console.log });
    const stopped = stopSignal();
    console.log(`The guide to ${server.park.name} is at ${server.url}`);
    await stopped;
    await server.stop();
  });
