import { randomBytes } from 'node:crypto';
import { addAccount } from './auth/accounts';
import { hashPassword } from './auth/passwords';
import type { Context } from './context';
import type { Sql } from './db/database';
import { lockSetUp } from './db/migrate';
import { withStaging } from './media/staging';
import type { ParkFacility } from './park/folder';
import { syncFacilities } from './park/syncFacilities';
import { loadSample } from './sample/loadSample';

async function addSampleEditor(sql: Sql) {
  const email = 'editor@example.org';
  const password = randomBytes(10).toString('hex');
  const passwordHash = await hashPassword(password);
  const displayName = 'Sample editor';
  const added = await addAccount(sql, {
    email,
    passwordHash,
    displayName,
    role: 'editor',
  });
  return added ? { email, password } : null;
}

/**
 * Takes in the park's facilities. Only a database's first start loads the sample,
 * so that it never gets into a park that began empty. Gives the sample's editor.
 */
export const setUp = (
  context: Context,
  facilities: ParkFacility[],
  sample: boolean,
) =>
  withStaging(context, staging =>
    context.db.transaction('owner', async sql => {
      await lockSetUp(sql);
      await syncFacilities(sql, facilities);
      const [firstStart] = await sql(
        'INSERT INTO park_settings DEFAULT VALUES ON CONFLICT DO NOTHING RETURNING only_row',
      );
      if (!firstStart || !sample) {
        return null;
      }
      await loadSample(context, sql, staging);
      return addSampleEditor(sql);
    }),
  );
