/** The app asks for a calibration when the accuracy is worse than this. */
export const CALIBRATE_ABOVE_DEG = 30;

const SHOW_AFTER_SEC = 0.5;
const HIDE_AFTER_SEC = 2;

/**
 * Says whether to ask for a calibration. The answer changes only once the
 * accuracy has stayed across the limit for a while, so it cannot flicker.
 */
export function createCalibrationHint() {
  let shown = false;
  let crossedSec = Infinity;

  return (accuracyDeg: number, timeSec: number): boolean => {
    const poor = accuracyDeg > CALIBRATE_ABOVE_DEG;
    crossedSec = poor === shown ? Infinity : Math.min(crossedSec, timeSec);
    if (timeSec - crossedSec >= (shown ? HIDE_AFTER_SEC : SHOW_AFTER_SEC)) {
      shown = poor;
      crossedSec = Infinity;
    }
    return shown;
  };
}
