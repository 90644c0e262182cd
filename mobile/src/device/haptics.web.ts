export function buzz(durationMs: number): void {
  // Chromium logs an error for a vibration before the first tap; Safari has none.
  if (navigator.userActivation?.hasBeenActive) {
    navigator.vibrate?.(durationMs);
  }
}
