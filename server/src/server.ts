import { createApp } from './app';
import { loadSigningKey } from './auth/signingKey';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { deleteExpired } from './db/upkeep';
import { listen } from './listen';
import { createLog } from './log';
import { sweepFiles } from './media/sweep';
import { ensureAtlas } from './park/atlas';
import { readPark } from './park/folder';
import { setUp } from './setUp';

const UPKEEP_EVERY_MS = 5 * 60_000;

async function upkeep(context: Context): Promise<void> {
  try {
    await deleteExpired(context.db);
    await sweepFiles(context);
  } catch (error) {
    context.log.warn({ err: error }, 'upkeep failed');
  }
}

/** Brings the map and the database up to date, and starts answering. */
export async function startServer(
  config: Config,
  { sample, say }: { sample: boolean; say: (line: string) => void },
) {
  const { park, facilities } = await readPark(config.parkDir);
  const atlasDir = await ensureAtlas(config.parkDir, say);
  const secret = await loadSigningKey(config);
  say('Opening the database…');
  const db = await openDatabase(config, { alone: true });

  try {
    const context = { config, db, park, secret, log: createLog(config) };
    const editor = await setUp(context, facilities, sample);
    if (editor) {
      say(
        'Loaded the sample. Keep this editor sign-in; it is shown only once:',
      );
      say(`  Email: ${editor.email}`);
      say(`  Password: ${editor.password}`);
    }
    const { url, drain } = await listen(createApp(context, atlasDir), config);

    let tidying = upkeep(context);
    const timer = setInterval(
      () => (tidying = upkeep(context)),
      UPKEEP_EVERY_MS,
    );
    const stop = async () => {
      clearInterval(timer);
      await Promise.all([drain(), tidying]);
      await db.close();
    };
    return { url, park, stop };
  } catch (error) {
    await db.close();
    throw error;
  }
}
