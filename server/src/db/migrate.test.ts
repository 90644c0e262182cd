import { readConfig } from '../config';
import { sitePerTest } from '../testing/site';
import { migrate } from './migrate';
import { withDatabase } from './open';

const site = sitePerTest();

test('migrating again changes nothing, and a newer database is refused', () =>
  withDatabase(readConfig(site.env), async db => {
    const run = text => db.transaction('owner', sql => sql(text));
    const applied = await run('TABLE schema_migrations');
    await migrate(db);
    expect(await run('TABLE schema_migrations')).toEqual(applied);

    await run(`INSERT INTO schema_migrations VALUES ('999_future.sql')`);
    await expect(migrate(db)).rejects.toThrow('from a newer release');
  }));
