import type { Resource } from '@park-guide/core';
import { hashKey } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { request } from './api';
import { wasRefused } from './failures';
import { createRecord, noteWrite, updateRecord } from './writes';

export type Values = Record<string, unknown>;
export type Saved = Values & { id: string; updatedAt: string };

export const isSame = (a: unknown, b: unknown) => hashKey([a]) === hashKey([b]);

/** Another editor has given other values to fields that this save changes. */
export class Clash extends Error {
  readonly theirs: Saved;
  readonly keys: string[];

  constructor(theirs: Saved, keys: string[]) {
    super('Another editor has changed the same fields.');
    this.theirs = theirs;
    this.keys = keys;
  }
}

export interface Edit {
  /** The record as the form showed it, and the newest version known. */
  base: Saved;
  latest: Saved;
  changedKeys: string[];
}

/**
 * Saves one form. It remembers each try that got no answer, since the server
 * may have taken it: that is neither a second record nor someone else's change.
 */
export function createSaver(resource: Resource) {
  let key = nanoid(32);
  let tries: Values[] = [];

  async function update(
    values: Values,
    { base, latest, changedKeys }: Edit,
  ): Promise<Saved> {
    const keys = Object.keys(values).filter(
      name => changedKeys.includes(name) || tries.some(tried => name in tried),
    );
    const contested = keys.filter(name =>
      [base, values, ...tries].every(
        ours => !(name in ours && isSame(ours[name], latest[name])),
      ),
    );
    if (contested.length > 0) {
      throw new Clash(latest, contested);
    }
    if (keys.length === 0) {
      return latest;
    }

    const changes = Object.fromEntries(keys.map(name => [name, values[name]]));
    tries.push(changes);
    try {
      return await updateRecord(resource, base.id, {
        ...changes,
        updatedAt: latest.updatedAt,
      });
    } catch (error) {
      const rows = wasRefused(error, 409)
        ? await request<Saved[]>('GET', `/${resource}?include=drafts`)
        : [];
      const fresh = rows.find(row => row.id === base.id);
      if (!fresh || fresh.updatedAt === latest.updatedAt) {
        throw error;
      }
      noteWrite(resource, fresh.id, fresh);
      return keys.every(name => isSame(fresh[name], values[name]))
        ? fresh
        : update(values, { base, latest: fresh, changedKeys });
    }
  }

  /** The server answers a used key only for the body that used it. */
  const createFrom = ([body, ...earlier]: Values[]): Promise<Saved> =>
    createRecord(resource, body, key).catch(error => {
      if (wasRefused(error, 409) && earlier.length > 0) {
        return createFrom(earlier);
      }
      throw error;
    });

  async function create(values: Values): Promise<Saved> {
    tries.unshift(values);
    const record = await createFrom(tries);
    const changedKeys = Object.keys(values).filter(
      name => !isSame(values[name], record[name]),
    );
    return tries.length > 1 && changedKeys.length > 0
      ? update(values, { base: record, latest: record, changedKeys })
      : record;
  }

  return async function save(values: Values, edit?: Edit): Promise<Saved> {
    const record = await (edit ? update(values, edit) : create(values));
    key = nanoid(32);
    tries = [];
    return record;
  };
}
