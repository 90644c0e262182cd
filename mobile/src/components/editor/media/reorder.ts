import type { Media } from '@park-guide/core';

type Placed = Pick<Media, 'id' | 'sortOrder'>;

/** The fewest changes that swap two files of a list, even where some share a `sortOrder`. */
export function swapOrders(
  files: readonly Placed[],
  from: number,
  to: number,
): Placed[] {
  const moved = [...files];
  [moved[from], moved[to]] = [files[to], files[from]];
  let sortOrder = -1;
  return moved.flatMap((file, index) => {
    sortOrder = Math.max(sortOrder + 1, files[index].sortOrder);
    return file.sortOrder === sortOrder ? [] : { id: file.id, sortOrder };
  });
}
