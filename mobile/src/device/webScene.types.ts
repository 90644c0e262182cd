import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A page's first message, which is not JSON, so that no other can pass for it. */
export const PAGE_READY = 'ready';

export interface WebSceneHandle<ToPage> {
  /** A message sent before `onReady` is lost. */
  send(message: ToPage): void;
}

export interface WebSceneProps<ToPage, FromPage> {
  /** A folder of `src/pages`. */
  page: 'map' | 'game';
  /** Names the page to a screen reader. */
  title: string;
  ref?: Ref<WebSceneHandle<ToPage>>;
  /** The page is blank and listening: at first, and again if the system ended it. */
  onReady(): void;
  onMessage(message: FromPage): void;
  transparent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function deliver<FromPage>(
  data: string,
  to: Pick<WebSceneProps<never, FromPage>, 'onReady' | 'onMessage'>,
): void {
  if (data === PAGE_READY) {
    to.onReady();
  } else {
    to.onMessage(JSON.parse(data) as FromPage);
  }
}
