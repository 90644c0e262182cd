import { useEffect, useState } from 'react';

let queue: Array<(mine: boolean) => void> = [];

/**
 * Hands the camera to one view at a time. On Android, setting up or tearing down
 * any session unbinds every other, so the last must be gone before the next mounts.
 */
export function useCameraTurn(wanted: boolean): boolean {
  const [mine, setMine] = useState(false);
  useEffect(() => {
    if (!wanted) {
      return;
    }
    queue.push(setMine);
    queue[0](true);
    return () => {
      queue = queue.filter(waiting => waiting !== setMine);
      setMine(false);
      queue[0]?.(true);
    };
  }, [wanted]);
  return wanted && mine;
}
