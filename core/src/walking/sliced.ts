/** Work that pauses often, so that its caller can spread it over frames. */
export type Sliced<Result> = Generator<void, Result, void>;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}
