export const TARGET_GRID = { columns: 5, rows: 6 };

export interface TargetCell {
  column: number;
  row: number;
}

// The middle six cells stay clear for the model, which leaves four spare with 20 targets.
const CELLS: TargetCell[] = Array.from(
  { length: TARGET_GRID.columns * TARGET_GRID.rows },
  (_, index) => ({
    column: index % TARGET_GRID.columns,
    row: Math.floor(index / TARGET_GRID.columns),
  }),
).filter(({ column, row }) => column < 1 || column > 3 || row < 2 || row > 3);

function freeCell(
  taken: readonly TargetCell[],
  random: () => number,
): TargetCell {
  const free = CELLS.filter(cell => !taken.includes(cell));
  return free[Math.floor(random() * free.length)];
}

export function dealTargets(count: number, random: () => number): TargetCell[] {
  const targets: TargetCell[] = [];
  while (targets.length < count) {
    targets.push(freeCell(targets, random));
  }
  return targets;
}

/** A target that was hit comes back somewhere else. */
export const moveTarget = (
  targets: readonly TargetCell[],
  hit: number,
  random: () => number,
) =>
  targets.map((cell, index) =>
    index === hit ? freeCell(targets, random) : cell,
  );
