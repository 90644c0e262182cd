/** A linear Kalman filter that takes one number at a time. Its states start at zero. */
export function createKalman(variances: number[]) {
  const size = variances.length;
  const state = variances.map(() => 0);
  const covariance = variances.map((variance, row) =>
    variances.map((_, column) => (row === column ? variance : 0)),
  );
  const links = [...state];

  function dot(a: number[], b: number[]) {
    let sum = 0;
    for (let at = 0; at < size; at++) {
      sum += a[at] * b[at];
    }
    return sum;
  }

  return {
    state,
    varianceOf: (at: number) => covariance[at][at],
    /** The reading that the states, weighted so, add up to. */
    expected: (weights: number[]) => dot(weights, state),

    /** Moves one state on at the rate that another holds. */
    advance(at: number, rateAt: number, stepSec: number) {
      state[at] += state[rateAt] * stepSec;
      for (let other = 0; other < size; other++) {
        covariance[at][other] += covariance[rateAt][other] * stepSec;
      }
      for (let other = 0; other < size; other++) {
        covariance[other][at] += covariance[other][rateAt] * stepSec;
      }
    },

    loosen(at: number, variance: number) {
      covariance[at][at] += variance;
    },

    /** Frees a state from the others, and makes it at least this uncertain. */
    reopen(at: number, variance: number) {
      const own = Math.max(covariance[at][at], variance);
      for (let other = 0; other < size; other++) {
        covariance[at][other] = covariance[other][at] = 0;
      }
      covariance[at][at] = own;
    },

    /** Gives the share of the surprise that was taken up. */
    observe(weights: number[], surprise: number, noise: number): number {
      for (let row = 0; row < size; row++) {
        links[row] = dot(covariance[row], weights);
      }
      const spread = dot(links, weights);
      for (let row = 0; row < size; row++) {
        const gain = links[row] / (spread + noise);
        state[row] += gain * surprise;
        for (let column = row; column < size; column++) {
          covariance[row][column] -= gain * links[column];
          covariance[column][row] = covariance[row][column];
        }
      }
      return spread / (spread + noise);
    },
  };
}
