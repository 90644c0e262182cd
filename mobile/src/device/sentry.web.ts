import type { LoadSentry } from './sentry.types';

export const loadSentry: LoadSentry = async (options, onReady) => {
  const { addBreadcrumb, captureException, init } =
    await import('@sentry/browser');
  // Errors only: the default set would also report every visit.
  init({
    ...options,
    integrations: all => all.filter(({ name }) => name !== 'BrowserSession'),
  });
  onReady({ addBreadcrumb, captureException });
};
