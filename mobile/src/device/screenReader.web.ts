import type { WatchScreenReader } from './screenReader.types';

// Browsers keep screen readers secret. Focus that came without a pointer is the nearest sign.
export const watchScreenReader: WatchScreenReader = listener => {
  const report = () =>
    listener(document.querySelector(':focus-visible') !== null);
  report();
  document.addEventListener('focusin', report);
  return () => document.removeEventListener('focusin', report);
};
