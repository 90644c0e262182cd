/** A phone app gets no say in being closed. Gives the function that lets go. */
export const holdPageOpen = (): (() => void) => () => {};
