import { act } from '@testing-library/react-native';

export interface OpenPage {
  testID?: string;
  received: unknown[];
  post(data: string): void;
}

export const openPages = new Set<OpenPage>();

/** Stands in for the newest web view that shows the page. */
export function webPage(name: 'map' | 'game') {
  const page = [...openPages]
    .filter(({ testID }) => testID === `${name}-page`)
    .pop();
  if (!page) {
    throw new Error(`No web view shows the ${name} page`);
  }
  return {
    received: page.received,
    emit: (message: unknown) => act(() => page.post(JSON.stringify(message))),
  };
}
