import { resources, type RecordOf, type Resource } from '@park-guide/core';
import type { Sql } from './database';
import { issueMarkerCode } from './markerCodes';

type Fields<R extends Resource> = Partial<RecordOf<R>>;

const FIRST_ORDER: Partial<Record<Resource, string>> = {
  media: 'sort_order,',
  performances: 'starts_at,',
};

export const tableOf = (resource: Resource) => resource.replace('-', '_');

const columnOf = (field: string) =>
  field.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

const fieldsOf = (resource: Resource) =>
  Object.keys(resources[resource].record.shape);

const selection = (resource: Resource) =>
  fieldsOf(resource)
    .map(field => `${columnOf(field)} AS "${field}"`)
    .join(', ');

/** Column names come from the schema, never from the caller's keys. */
function toColumns(resource: Resource, fields: Record<string, unknown>) {
  const given = fieldsOf(resource).filter(field => fields[field] !== undefined);
  return {
    columns: given.map(columnOf),
    // pg would send a list as an SQL array, which a jsonb column refuses.
    values: given.map(field =>
      field === 'exceptions' ? JSON.stringify(fields[field]) : fields[field],
    ),
  };
}

/** All that the transaction's role may see. */
export const listRecords = <R extends Resource>(sql: Sql, resource: R) =>
  sql<RecordOf<R>>(
    `SELECT ${selection(resource)} FROM ${tableOf(resource)}
     ORDER BY ${FIRST_ORDER[resource] ?? ''} created_at, id`,
  );

export async function findRecord<R extends Resource>(
  sql: Sql,
  resource: R,
  id: string,
): Promise<RecordOf<R> | undefined> {
  const [record] = await sql<RecordOf<R>>(
    `SELECT ${selection(resource)} FROM ${tableOf(resource)} WHERE id = $1`,
    [id],
  );
  return record;
}

/** A post gets its marker code here. */
export async function insertRecord<R extends Resource>(
  sql: Sql,
  resource: R,
  fields: Fields<R>,
): Promise<RecordOf<R>> {
  const { columns, values } = toColumns(resource, {
    ...fields,
    markerCode: resource === 'posts' ? await issueMarkerCode(sql) : undefined,
  });
  const [record] = await sql<RecordOf<R>>(
    `INSERT INTO ${tableOf(resource)} (${columns.join(', ')})
     VALUES (${values.map((_, index) => `$${index + 1}`).join(', ')})
     RETURNING ${selection(resource)}`,
    values,
  );
  return record;
}

/**
 * Gives nothing when no row was touched. With `updatedAt`, touches the row only
 * if it has not changed since then.
 */
export async function updateRecord<R extends Resource>(
  sql: Sql,
  resource: R,
  id: string,
  { updatedAt, ...fields }: Fields<R>,
): Promise<RecordOf<R> | undefined> {
  const { columns, values } = toColumns(resource, fields);
  const changes = columns.map((column, index) => `${column} = $${index + 3}`);
  const [record] = await sql<RecordOf<R>>(
    `UPDATE ${tableOf(resource)} SET ${changes.join(', ') || 'id = id'}
     WHERE id = $1 AND updated_at = coalesce($2, updated_at)
     RETURNING ${selection(resource)}`,
    [id, updatedAt, ...values],
  );
  return record;
}

/** Whether a row was deleted. */
export async function deleteRecord(sql: Sql, resource: Resource, id: string) {
  const deleted = await sql(
    `DELETE FROM ${tableOf(resource)} WHERE id = $1 RETURNING id`,
    [id],
  );
  return deleted.length > 0;
}
