import { EARTH_RADIUS_M, RAD_PER_DEG, type LatLng } from '../geo';
import { readLinks, UNITS_PER_DEG, type PathsFile } from './pathsFile';
import type { Sliced } from './sliced';

/** Further from a path than this, the way there is a guess. */
export const MAX_OFF_PATH_M = 75;

const M_PER_DEG_LAT = EARTH_RADIUS_M * RAD_PER_DEG;
const CELL_M = MAX_OFF_PATH_M / 3;
const CELLS_PER_ROW = 2 ** 14;
const POINTS_PER_SLICE = 200;

/** The spot on a path that is nearest to some place. */
export interface Foothold {
  link: number;
  /** The spot lies between this point and the next. */
  point: number;
  /** From the link's first junction. */
  alongM: number;
  offPathM: number;
  position: LatLng;
}

/**
 * The footpaths as a graph, flattened to metres. Link `n` has the ends `2n`
 * (its first point) and `2n + 1` (its last).
 */
export class Network {
  readonly junctionOfEnd: Int32Array;
  /** With `nextEnd`, a linked list of the ends at each junction, closed by -1. */
  readonly firstEnd: Int32Array;
  readonly nextEnd: Int32Array;
  readonly lengthM: Float64Array;
  readonly pointOfEnd: Int32Array;

  private readonly origin: LatLng;
  private readonly mPerDegLng: number;
  private readonly x: Float64Array;
  private readonly y: Float64Array;
  private readonly alongM: Float64Array;
  private readonly linkOfPoint: Int32Array;
  private readonly segmentsByCell = new Map<number, number[]>();

  constructor(paths: PathsFile) {
    const { junctionCount, linkCount, pointCount } = paths;
    const [, , lat = 0, lng = 0] = readLinks(paths).next().value ?? [];
    this.junctionOfEnd = new Int32Array(linkCount * 2);
    this.firstEnd = new Int32Array(junctionCount).fill(-1);
    this.nextEnd = new Int32Array(linkCount * 2);
    this.lengthM = new Float64Array(linkCount);
    this.pointOfEnd = new Int32Array(linkCount * 2);
    this.origin = { lat: lat / UNITS_PER_DEG, lng: lng / UNITS_PER_DEG };
    this.mPerDegLng = M_PER_DEG_LAT * Math.cos(this.origin.lat * RAD_PER_DEG);
    this.x = new Float64Array(pointCount);
    this.y = new Float64Array(pointCount);
    this.alongM = new Float64Array(pointCount);
    this.linkOfPoint = new Int32Array(pointCount);
  }

  /** Must have run to its end before anything else is used. */
  *load(paths: PathsFile): Sliced<void> {
    const { x, y, alongM, mPerDegLng } = this;
    let link = 0;
    let point = 0;
    for (const numbers of readLinks(paths)) {
      const first = point;
      for (let at = 2; at < numbers.length; at += 2, point++) {
        const north = (numbers[at] * M_PER_DEG_LAT) / UNITS_PER_DEG;
        const east = (numbers[at + 1] * mPerDegLng) / UNITS_PER_DEG;
        this.linkOfPoint[point] = link;
        if (point > 0) {
          x[point] = x[point - 1] + east;
          y[point] = y[point - 1] + north;
        }
        if (point > first) {
          alongM[point] = alongM[point - 1] + Math.hypot(east, north);
          this.fileSegment(point - 1);
        }
        if (point % POINTS_PER_SLICE === 0) {
          yield;
        }
      }
      this.lengthM[link] = alongM[point - 1];
      this.attach(link * 2, numbers[0], first);
      this.attach(link * 2 + 1, numbers[1], point - 1);
      link++;
    }
  }

  positionOf(point: number): LatLng {
    return this.toLatLng(this.x[point], this.y[point]);
  }

  footholdNear({ lat, lng }: LatLng): Foothold | null {
    const x = (lng - this.origin.lng) * this.mPerDegLng;
    const y = (lat - this.origin.lat) * M_PER_DEG_LAT;
    // Most places are beside a path, and the short look is far cheaper.
    return (
      this.footholdWithin(x, y, CELL_M / 2) ??
      this.footholdWithin(x, y, MAX_OFF_PATH_M)
    );
  }

  private footholdWithin(atX: number, atY: number, reachM: number) {
    const { x, y, alongM } = this;
    let best: Foothold | null = null;
    let bestM = reachM;
    const cells = cellsOf(
      atX - reachM,
      atY - reachM,
      atX + reachM,
      atY + reachM,
    );
    for (const cell of cells) {
      for (const point of this.segmentsByCell.get(cell) ?? []) {
        const dx = x[point + 1] - x[point];
        const dy = y[point + 1] - y[point];
        const dot = (atX - x[point]) * dx + (atY - y[point]) * dy;
        const share = Math.max(0, Math.min(1, dot / (dx * dx + dy * dy || 1)));
        const spotX = x[point] + share * dx;
        const spotY = y[point] + share * dy;
        const offPathM = Math.sqrt((atX - spotX) ** 2 + (atY - spotY) ** 2);
        if (offPathM <= bestM) {
          bestM = offPathM;
          best = {
            link: this.linkOfPoint[point],
            point,
            alongM: alongM[point] + share * (alongM[point + 1] - alongM[point]),
            offPathM,
            position: this.toLatLng(spotX, spotY),
          };
        }
      }
    }
    return best;
  }

  private toLatLng(x: number, y: number): LatLng {
    return {
      lat: this.origin.lat + y / M_PER_DEG_LAT,
      lng: this.origin.lng + x / this.mPerDegLng,
    };
  }

  private attach(end: number, junction: number, point: number) {
    this.junctionOfEnd[end] = junction;
    this.pointOfEnd[end] = point;
    this.nextEnd[end] = this.firstEnd[junction];
    this.firstEnd[junction] = end;
  }

  private fileSegment(point: number) {
    const { x, y } = this;
    const cells = cellsOf(x[point], y[point], x[point + 1], y[point + 1]);
    for (const cell of cells) {
      const segments = this.segmentsByCell.get(cell);
      if (segments) {
        segments.push(point);
      } else {
        this.segmentsByCell.set(cell, [point]);
      }
    }
  }
}

/** The grid cells that touch the box with these two corners. */
function cellsOf(x1: number, y1: number, x2: number, y2: number): number[] {
  const cells = [];
  const west = Math.floor(Math.min(x1, x2) / CELL_M);
  const east = Math.max(x1, x2) / CELL_M;
  const north = Math.max(y1, y2) / CELL_M;
  for (let row = Math.floor(Math.min(y1, y2) / CELL_M); row <= north; row++) {
    for (let column = west; column <= east; column++) {
      cells.push(row * CELLS_PER_ROW + column);
    }
  }
  return cells;
}
