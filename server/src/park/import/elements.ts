import type { Bounds } from '@park-guide/core';
import type { Tags } from '../features';

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** What a reader finds in an extract, in batches. */
export type Findings = AsyncGenerator<
  (OsmElement | { type: 'bounds'; bounds: Bounds })[]
>;

/** Its message finishes a sentence that starts with the file's name. */
export class UnusableExtract extends Error {}
