import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { UnusableExtract, type Findings, type OsmElement } from './elements';

interface Header {
  type?: undefined;
  /** In billionths of a degree. */
  bbox: { left: number; bottom: number; right: number; top: number } | null;
  required_features: string[];
}

/** The library throws from inside the stream, where nothing could catch it. */
class Decoder extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    next: TransformCallback,
  ) {
    try {
      super._transform(chunk, encoding, next);
    } catch (error) {
      next(error as Error);
    }
  }
}

function boundsIn({ bbox, required_features: features }: Header) {
  if (features.includes('HistoricalInformation')) {
    throw new UnusableExtract(
      'holds the history of edits. Export the current map instead.',
    );
  }
  if (!bbox) {
    return [];
  }
  const bounds = {
    west: bbox.left / 1e9,
    south: bbox.bottom / 1e9,
    east: bbox.right / 1e9,
    north: bbox.top / 1e9,
  };
  return [{ type: 'bounds', bounds } as const];
}

export async function* readPbf(file: string): Findings {
  const blocks: AsyncIterable<[Header] | OsmElement[]> = pipeline(
    createReadStream(file),
    new Decoder(),
    () => {},
  );
  let hasWays = false;
  for await (const block of blocks) {
    const [first] = block;
    hasWays ||= block.some(({ type }) => type === 'way');
    yield first && !first.type ? boundsIn(first) : (block as OsmElement[]);
  }
  // The format has no end mark, and ways come after nodes.
  if (!hasWays) {
    throw new Error('it ends before its first way');
  }
}
