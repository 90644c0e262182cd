import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addAccounts } from './server';

/** Makes one data folder with both accounts, which each worker's servers copy. */
export default async function makeTemplate() {
  const scratch = await mkdtemp(path.join(tmpdir(), 'park-guide-journeys-'));
  process.env.JOURNEY_SCRATCH = scratch;
  addAccounts(path.join(scratch, 'template'));
  return () => rm(scratch, { recursive: true });
}
