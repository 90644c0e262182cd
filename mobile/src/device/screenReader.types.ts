/** Reports whether the screen is being read item by item. Returns the way to stop. */
export type WatchScreenReader = (
  listener: (reading: boolean) => void,
) => () => void;
