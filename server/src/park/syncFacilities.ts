import { isDeepStrictEqual } from 'node:util';
import type { Sql } from '../db/database';
import type { ParkFacility } from './folder';

interface Earlier {
  imported: ParkFacility;
  /** Null once an editor has deleted it. */
  current: (ParkFacility & { published: boolean }) | null;
}

// A position is one fact: half of an editor's and half of an import's is nowhere.
const FACTS = [['kind'], ['name'], ['lat', 'lng'], ['capacity']] as const;

const editsOf = (current: ParkFacility, imported: ParkFacility) =>
  FACTS.filter(fields => fields.some(key => current[key] !== imported[key]))
    .flat()
    .map(key => [key, current[key]]);

const isUntouched = ({ current, imported }: Earlier) =>
  current?.published && editsOf(current, imported).length === 0;

/**
 * Brings the park folder's facilities into the database, by a three-way merge
 * against the last import: whatever editors added, changed, hid or deleted stays so.
 */
export async function syncFacilities(sql: Sql, facilities: ParkFacility[]) {
  await sql('LOCK TABLE facilities IN SHARE ROW EXCLUSIVE MODE');
  const rows = await sql<Earlier>(
    `SELECT imported, to_jsonb(facilities) AS current
     FROM facility_imports LEFT JOIN facilities USING (id)`,
  );
  const earlier = new Map(rows.map(row => [row.imported.id, row]));
  const ids = new Set(facilities.map(({ id }) => id));

  const gone = rows
    .filter(row => !ids.has(row.imported.id) && isUntouched(row))
    .map(row => row.imported.id);
  const changed = facilities.filter(
    facility =>
      !isDeepStrictEqual(facility, { ...earlier.get(facility.id)?.imported }),
  );
  // Even a write that touches no row would make every phone fetch the list again.
  if (gone.length + changed.length === 0) {
    return;
  }

  const merged = changed.flatMap(facility => {
    const before = earlier.get(facility.id);
    if (!before) {
      return [facility];
    }
    const { current, imported } = before;
    return current
      ? [{ ...facility, ...Object.fromEntries(editsOf(current, imported)) }]
      : [];
  });

  await sql('DELETE FROM facilities WHERE id = ANY($1)', [gone]);
  await sql('DELETE FROM facility_imports WHERE id = ANY($1)', [gone]);
  await sql(
    `INSERT INTO facilities (id, kind, name, lat, lng, source, capacity, published)
     SELECT id, kind, name, lat, lng, source, capacity, true
     FROM jsonb_populate_recordset(NULL::facilities, $1)
     ON CONFLICT (id) DO UPDATE SET (kind, name, lat, lng, capacity) =
       (excluded.kind, excluded.name, excluded.lat, excluded.lng, excluded.capacity)`,
    [JSON.stringify(merged)],
  );
  await sql(
    `INSERT INTO facility_imports SELECT value->>'id', value FROM jsonb_array_elements($1)
     ON CONFLICT (id) DO UPDATE SET imported = excluded.imported`,
    [JSON.stringify(changed)],
  );
}
